import { randomUUID } from 'node:crypto';

import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { getBookId, removeBookRecords } from '@/storage/books';
import { updateChapters } from '@/storage/chapters';
import { openTestAccount, restartAccount } from '@/storage/testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
} from '@/storage/testing/testRecords';

import { synchronizeRecords } from '../../../functions/src/sync/synchronizeRecords';
import { syncAccount } from './syncAccount';
import { createRandom } from './testing/createRandom';
import { readState } from './testing/runSimulation';
import { SIMULATION_SEEDS } from './testing/simulationSeeds';

const FILE_HASHES = ['first', 'second', 'third', 'fourth'];
const CLOCK_OFFSETS_MS = [0, -600_000, 600_000];
const STEP_COUNT = 150;

const LOST_RESPONSE = new Error('Response lost');

function changeBook(device, random) {
  const fileHash = random.pickItem(FILE_HASHES);
  const bookId = getBookId(device.user.id, fileHash);
  const { books, annotations, positions } = device.storage;
  if (!books.get(bookId))
    return addTestBook(device, { fileHash, chapterCount: 1 + random.getInteger(5) });
  return random.pickItem([
    () => removeBookRecords(device, bookId),
    () => books.update(bookId, { status: random.pickItem(['reading', 'finished']) }),
    () => annotations.put(createAnnotationFields(bookId)),
    () => positions.put(createPositionFields(bookId, { percentBook: random.getInteger(100) })),
    () => updateChapters(device, bookId, [0], { isRead: random.getBoolean(0.5) }),
  ])();
}

it.each(SIMULATION_SEEDS)(
  'devices that delete and import the same files converge (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const user = { ...TEST_USER, id: randomUUID() };
    const devices = [];
    let now = Date.parse('2026-03-11T19:00:00Z');
    let hasFaults = true;

    async function addDevice(clockOffsetMs) {
      const deviceIndex = devices.length;
      async function callFunction(_name, request) {
        const response = await synchronizeRecords(request, { userId: user.id, now: (now += 100) });
        if (hasFaults && random.getBoolean(0.3)) await changeBook(devices[deviceIndex], random);
        if (hasFaults && random.getBoolean(0.2)) throw LOST_RESPONSE;
        return response;
      }
      const clock = { getTime: () => now + clockOffsetMs, getTimezone: () => 'UTC' };
      devices.push(await openTestAccount({ user, clock, callFunction }));
    }

    for (const clockOffsetMs of CLOCK_OFFSETS_MS) await addDevice(clockOffsetMs);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const deviceIndex = random.getInteger(devices.length);
      now += 60_000;
      await changeBook(devices[deviceIndex], random);
      if (random.getBoolean(0.05))
        devices[deviceIndex] = await restartAccount(devices[deviceIndex]);
      if (!random.getBoolean(0.2)) continue;
      await syncAccount(devices[deviceIndex]).catch((error) => expect(error).toBe(LOST_RESPONSE));
    }
    hasFaults = false;
    // A new device holds exactly what the server holds.
    await addDevice(0);
    for (const device of [...devices, ...devices]) await syncAccount(device);

    const bookIds = FILE_HASHES.map((fileHash) => getBookId(user.id, fileHash));
    const states = await Promise.all(devices.map((device) => readState(device, bookIds)));
    for (const state of states) expect(state).toEqual(states.at(-1));
  },
  300_000,
);
