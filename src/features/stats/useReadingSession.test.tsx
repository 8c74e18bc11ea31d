import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { playLightHaptic } from '@/components/haptics';
import { renderReader } from '@/features/reader/testing/renderReader';
import { restartAccount } from '@/storage/testing/openTestAccount';

import { createSessionOn } from './testing/testSessions';

jest.mock('@/components/haptics');

const appStateListeners = new Set();

beforeEach(() => {
  playLightHaptic.mockClear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const setAppState = (state) => act(() => appStateListeners.forEach((listener) => listener(state)));

/** Opens the Reader on 11 March, after the goal was met on each of `marchDays`. */
async function openReader(marchDays = []) {
  const { app, emitMessage } = await renderReader({
    seed: ({ storage }) =>
      Promise.all(marchDays.map((day) => storage.sessions.put(createSessionOn(`2026-03-${day}`)))),
  });

  async function waitMinutes(minutes: number) {
    app.services.clock.advanceTime(minutes * 60_000);
    await act(async () => jest.advanceTimersByTime(10_000));
  }

  return {
    app,
    waitMinutes,
    async readMinutes(minutes: number) {
      for (let minute = 0; minute < minutes; minute += 1) {
        await emitMessage({ type: 'touched' });
        await waitMinutes(1);
      }
    },
  };
}

async function openDashboard() {
  await act(async () => router.dismissTo('/dashboard'));
  await act(async () => jest.runOnlyPendingTimers());
}

const getDurations = ({ storage }) => storage.sessions.getAll().map(({ seconds }) => seconds);

it('acceptance check 8: reading 10 minutes extends a streak of 4 to 5', async () => {
  const reader = await openReader(['07', '08', '09', '10']);
  await reader.readMinutes(10);
  await openDashboard();
  expect(screen.getByLabelText('5 day streak')).toBeOnTheScreen();
  expect(screen.getByText('Longest streak 5 days')).toBeOnTheScreen();
});

it('acceptance check 9: meeting the goal 3 days after the last time gives a streak of 1', async () => {
  const reader = await openReader(['06', '07', '08']);
  await reader.readMinutes(10);
  await openDashboard();
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  expect(screen.getByText('Longest streak 3 days')).toBeOnTheScreen();
});

it('acknowledges the goal once', async () => {
  const reader = await openReader(['10']);
  await reader.readMinutes(10);
  expect(screen.getByText('Goal reached · 2 day streak')).toBeOnTheScreen();
  await reader.readMinutes(2);
  expect(playLightHaptic).toHaveBeenCalledTimes(1);
});

it('does not count time in the background', async () => {
  const reader = await openReader();
  await reader.readMinutes(1);
  setAppState('background');
  await reader.waitMinutes(1);
  setAppState('active');
  await reader.readMinutes(2);
  expect(getDurations(reader.app.account)).toEqual([60, 120]);
});

it('keeps the open session when the app is killed', async () => {
  const reader = await openReader();
  await reader.readMinutes(3);
  expect(getDurations(await restartAccount(reader.app.account))).toEqual([180]);
});
