import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { setChaptersRead } from '@/features/books/bookStatus';
import { addTestBook } from '@/storage/testing/testRecords';
import { renderApp } from '@/testing/renderApp';

import { createSessionOn } from '../testing/testSessions';

function renderDashboard(sessions = []) {
  return renderApp({
    url: '/dashboard',
    async seed(account) {
      const book = await addTestBook(account, { chapterCount: 10, addedAt: 0 });
      for (const session of sessions) {
        await account.storage.sessions.put({ ...session, bookId: book.id });
      }
      return book;
    },
  });
}

it('invites a new reader to choose a book', async () => {
  await renderApp({ url: '/dashboard' });
  expect(screen.getByText('10 min to start a streak')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Choose a book' }));
  expect(screen).toHavePathname('/');
});

it('acceptance check 11: finishing the last chapter adds one to books finished', async () => {
  const { account, seeded: book } = await renderDashboard();
  await act(() => setChaptersRead(account, book.id, [0, 1, 2, 3, 4, 5, 6, 7, 8], true));
  expect(screen.getByLabelText('Books finished: 0')).toBeOnTheScreen();
  await act(() => setChaptersRead(account, book.id, [9], true));
  expect(screen.getByLabelText('Books finished: 1')).toBeOnTheScreen();
});

it('shows a streak as 0 when it lapses with the screen open', async () => {
  const app = await renderDashboard([createSessionOn('2026-03-10')]);
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  app.services.clock.setTime('2026-03-12T00:00:30Z');
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

it('describes the goal ring and the week in text', async () => {
  await renderDashboard([createSessionOn('2026-03-09', 25), createSessionOn('2026-03-11', 7)]);
  expect(screen.getByLabelText('Today’s goal: 7 of 10 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText(/this week: Monday 25, Tuesday 0, Wednesday 7,/)).toBeOnTheScreen();
});

it('shows the reading days of an earlier month', async () => {
  await renderDashboard([createSessionOn('2026-02-03'), createSessionOn('2026-02-28', 4)]);
  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(
    screen.getByLabelText('February 2026. Goal reached on: 3. Some reading on: 28.'),
  ).toBeOnTheScreen();
});

it('lets a screen reader step through a book’s progress', async () => {
  await renderDashboard([
    createSessionOn('2026-03-09', 10, { percentBook: 12 }),
    createSessionOn('2026-03-10', 10, { percentBook: 30 }),
  ]);
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByText('12% on 9 March 2026')).toBeOnTheScreen();
});

it('labels the progress chart’s axis with dates', async () => {
  await renderDashboard([createSessionOn('2026-02-03'), createSessionOn('2026-03-10')]);
  const chart = screen.getByRole('slider');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 316 } } });
  const labels = chart.findAllByType(ChartLabel).map(({ props }) => props.text);
  expect(labels).toEqual(expect.arrayContaining(['2 Feb', '10 Mar']));
});
