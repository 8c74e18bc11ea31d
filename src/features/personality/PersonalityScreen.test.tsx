import { act, fireEvent, screen } from 'expo-router/testing-library';

import { PERSONALITY_REFRESH_INTERVAL_MS } from '@contracts/personality';

import { setChaptersRead } from '@/features/books/bookStatus';
import { AI_PERMISSION } from '@/storage/deviceSettings';
import { addTestBook } from '@/storage/testing/testRecords';
import { renderApp } from '@/testing/renderApp';
import { failWith } from '@/testing/stubHttpRequests';
import { TEST_USER } from '@dev/fakes/createFakeAuth';
import { createFakeClock } from '@dev/fakes/createFakeClock';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';

import { createPersonality } from '../../../functions/src/personality/createPersonality';
import { EMPTY_EVIDENCE } from '../../../functions/src/personality/testing/evidenceByType';

const NOW = createFakeClock().getTime();
const NIGHT_PERSONALITY = createPersonality(
  TEST_USER.id,
  { ...EMPTY_EVIDENCE, nightPercent: 72 },
  NOW,
);
const OUTDATED_PERSONALITY = createPersonality(
  TEST_USER.id,
  { ...EMPTY_EVIDENCE, morningPercent: 80 },
  NOW - PERSONALITY_REFRESH_INTERVAL_MS,
);

function renderPersonality({
  readIndexes = [0, 1, 2],
  permission = 'granted',
  stored = null,
  respond = () => NIGHT_PERSONALITY,
  ...services
} = {}) {
  return renderApp({
    url: '/personality',
    handlers: { personality: respond },
    async seed(account) {
      const book = await addTestBook(account, { title: 'Emma', chapterCount: 5 });
      await setChaptersRead(account, book.id, readIndexes, true);
      await account.storage.deviceValues.set(AI_PERMISSION, permission);
      if (stored) await account.storage.personality.putFromServer(stored);
    },
    ...services,
  });
}

const findButton = (name) => screen.findByRole('button', { name });
const findNightResult = () => screen.findByText('The Night Philosopher');

it('is locked, with progress, until 3 chapters are read', async () => {
  const app = await renderPersonality({ readIndexes: [0, 1] });
  expect(await screen.findByText('2 of 3 chapters read')).toBeOnTheScreen();
  expect(app.getRequests('personality')).toEqual([]);
});

it('sends titles only after the reader allows AI', async () => {
  const app = await renderPersonality({ permission: 'unasked' });
  fireEvent.press(await findButton('Reveal my type'));
  const allowButton = await findButton('Allow');
  expect(app.getRequests('personality')).toEqual([]);
  fireEvent.press(allowButton);
  await findNightResult();
  expect(app.getRequests('personality')).toMatchObject([{ titles: ['Emma'] }]);
});

it('says why the reader got the type', async () => {
  await renderPersonality();
  expect(
    await screen.findByText('72% of your reading began between 9pm and 5am.'),
  ).toBeOnTheScreen();
});

it('makes no request within a week of the result', async () => {
  const app = await renderPersonality();
  await findNightResult();
  await app.restart('/personality');
  await findNightResult();
  expect(app.getRequests('personality')).toHaveLength(1);
});

it('replaces a result that is a week old', async () => {
  await renderPersonality({ stored: OUTDATED_PERSONALITY });
  expect(await findNightResult()).toBeOnTheScreen();
});

it('keeps the old result when an update fails', async () => {
  await renderPersonality({ stored: OUTDATED_PERSONALITY, respond: failWith('timeout') });
  await findButton('Try again');
  expect(screen.getByText('The Morning Lark')).toBeOnTheScreen();
});

it('waits for a connection', async () => {
  const network = createFakeNetwork();
  network.setOnline(false);
  await renderPersonality({ network });
  await screen.findByText('Your reading personality needs a connection.');
  act(() => network.setOnline(true));
  expect(await findNightResult()).toBeOnTheScreen();
});

it('offers a retry after a timeout', async () => {
  const app = await renderPersonality({ respond: failWith('timeout') });
  const retryButton = await findButton('Try again');
  app.handlers.personality = () => NIGHT_PERSONALITY;
  fireEvent.press(retryButton);
  expect(await findNightResult()).toBeOnTheScreen();
});

it('says so when sharing fails', async () => {
  const sharing = { shareViewImage: () => Promise.reject(new Error('Capture failed.')) };
  await renderPersonality({ stored: NIGHT_PERSONALITY, sharing });
  fireEvent.press(await findButton('Share'));
  expect(await screen.findByText('Couldn’t share the card. Try again.')).toBeOnTheScreen();
});
