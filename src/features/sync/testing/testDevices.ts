import { createFakeAuth, TEST_USER } from '@dev/fakes/createFakeAuth';
import { createFakeClock } from '@dev/fakes/createFakeClock';

import { openTestAccount } from '@/storage/testing/openTestAccount';

import { createTestUser, functionsBaseUrl } from '../../../../functions/testing/emulators';
import { syncAccount } from '../syncAccount';

/** A clock that advances a second on every `getTime` call, so that no two edits tie. */
function createTickingClock() {
  const clock = createFakeClock();
  return {
    ...clock,
    getTime() {
      clock.advanceTime(1_000);
      return clock.getTime();
    },
  };
}

/** A new user on the emulators, and a function that signs it in on a new device. */
export async function createUserWithDevices() {
  const serverUser = await createTestUser();
  const user = { ...TEST_USER, id: serverUser.id };
  const clock = createTickingClock();

  function openDevice(overrides = {}) {
    const auth = { ...createFakeAuth(user), getIdToken: async () => serverUser.idToken };
    return openTestAccount({ user, auth, clock, functionsBaseUrl, ...overrides });
  }

  return { serverUser, openDevice, phone: await openDevice(), tablet: await openDevice() };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await syncAccount(device);
}

/** Runs `action` after the server has handled the next request, before the device sees the response. */
export function runDuringNextRequest(device, action) {
  const { callFunction } = device;
  device.callFunction = async (...parameters) => {
    device.callFunction = callFunction;
    const response = await callFunction(...parameters);
    await action();
    return response;
  };
}

export async function syncWithLostResponse(device) {
  runDuringNextRequest(device, () => Promise.reject(new Error('Response lost')));
  await expect(syncAccount(device)).rejects.toThrow('Response lost');
}

export function requestSummary(device, bookId) {
  const text = 'Emma walked to the village. She met Harriet there, and they talked all morning.';
  return device.callFunction('summariseChapter', { bookId, chapterIndex: 0, uptoChapter: 0, text });
}
