import { randomBytes } from 'node:crypto';

import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { setNeedsCleanup } from '@/features/import/fileCleanup';
import { createEpubFile, importTestBook } from '@/features/import/testing/importTestBook';
import {
  addTestBook,
  createPositionFields,
  createSessionFields,
} from '@/storage/testing/testRecords';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { createFakeClock } from '@dev/fakes/createFakeClock';
import { createMemoryFile } from '@dev/fakes/createMemoryFile';

const EMPTY_MESSAGE = 'Your library is empty. Import an EPUB or browse free classics.';
const REJECTION_MESSAGE = "This file can't be opened (protected or damaged).";

const createPdfFile = () => createMemoryFile('ticket.pdf', Buffer.from('%PDF-1.7'));

function getTileTitles() {
  const tiles = screen.getAllByLabelText(/, (\d+% read|finished)/);
  return tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

async function importFiles(app, ...files) {
  app.services.files.setPickedFiles(files);
  await pressButton('Import');
}

async function addBookInProgress(account) {
  const book = await addTestBook(account, { title: 'Persuasion', status: 'reading' });
  const location = { chapterIndex: 1, chapterFraction: 0.25, percentBook: 41 };
  await account.storage.positions.put(createPositionFields(book.id, location));
  return book;
}

async function addThreeBooks(account) {
  await addTestBook(account, { title: 'The Warden', author: 'Anthony Trollope', addedAt: 2 });
  await addTestBook(account, { title: 'Emma', addedAt: 1 });
  return addBookInProgress(account);
}

describe('an empty library', () => {
  test('acceptance check 1: shows the empty-state message and the Import button', async () => {
    await renderApp();
    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  test('shows skeletons while the first sync may still deliver books', async () => {
    await renderApp({ handlers: { syncRecords: () => new Promise(() => {}) } });
    expect(await screen.findByLabelText('Loading your books')).toBeOnTheScreen();
  });

  test('explains the Read tab button', async () => {
    await renderApp();
    await pressButton('Read');
    expect(screen.getByText('Add a book to start reading.')).toBeOnTheScreen();
  });
});

describe('the header', () => {
  test('greets by the hour in the timezone of the device', async () => {
    await renderApp({ clock: createFakeClock('2026-03-11T21:00:00Z', 'Australia/Sydney') });
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('shows the current streak', async () => {
    await renderApp({
      async seed(account) {
        await account.storage.sessions.put(createSessionFields((await addTestBook(account)).id));
      },
    });
    expect(screen.getByRole('button', { name: 'Reading streak: 1 day' })).toBeOnTheScreen();
  });
});

describe('importing', () => {
  test('acceptance check 2: a 2 MB EPUB appears with its cover, title, 0% and chapters', async () => {
    const entries = { 'OEBPS/padding.bin': randomBytes(2 * 1024 * 1024) };
    const file = await createEpubFile({ title: 'Emma', cover: true, entries });
    const app = await renderApp();

    await importFiles(app, file);

    const tile = await screen.findByRole('button', { name: 'Emma, Test Author, 0% read' });
    expect(tile.findAll((node) => /cover\.png$/.test(node.props.source?.uri))).not.toEqual([]);
    await act(async () => fireEvent(tile, 'longPress'));
    expect(await screen.findByText('Chapter 3')).toBeOnTheScreen();
  });

  test.each([
    ['a PDF', createPdfFile],
    ['a DRM EPUB', () => createEpubFile({ entries: { 'META-INF/license.lcpl': '{}' } })],
  ])('acceptance check 3: %s is rejected and no book is added', async (_name, createFile) => {
    const file = await createFile();
    const app = await renderApp();
    await importFiles(app, file);
    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
    expect(app.account.storage.books.getAll()).toEqual([]);
    expect(app.services.bookStore.getKeys()).toEqual([]);
  });

  test('offers to open a duplicate', async () => {
    const file = await createEpubFile();
    const app = await renderApp({ seed: importTestBook });
    await importFiles(app, file);
    expect(await screen.findByText('Already in library')).toBeOnTheScreen();
    await pressButton('Open book');
    expect(screen).toHavePathname(`/book/${app.seeded.id}/read`);
  });

  test('reports the outcome of each of several files', async () => {
    const files = [createPdfFile(), await createEpubFile(), await createEpubFile()];
    const app = await renderApp();
    await importFiles(app, ...files);
    await screen.findByText('Added 1 of 3 books');
    for (const outcome of [REJECTION_MESSAGE, 'Added', 'Already in library']) {
      expect(screen.getByText(outcome)).toBeOnTheScreen();
    }
  });

  test('explains a BookStore that refuses to write', async () => {
    const file = await createEpubFile();
    const app = await renderApp();
    app.services.bookStore.setMode('refusing');
    await importFiles(app, file);
    expect(await screen.findByText(/^Couldn’t save this book/)).toBeOnTheScreen();
  });

  test('explains a picker that fails', async () => {
    const app = await renderApp();
    app.services.files.pickEpubFiles = () => Promise.reject(new Error('The copy failed.'));
    await pressButton('Import');
    expect(await screen.findByText(/^Couldn’t read this file/)).toBeOnTheScreen();
  });

  test('adds nothing after Cancel', async () => {
    const file = await createEpubFile();
    const app = await renderApp();
    app.services.bookStore.setMode('slow');
    await importFiles(app, file);
    await pressButton('Cancel');
    await waitFor(() => expect(file.isDiscarded).toBe(true));
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(app.services.bookStore.getKeys()).toEqual([]);
  });

  test('removes the files of an import that was killed', async () => {
    const app = await renderApp({
      async seed(account) {
        await setNeedsCleanup(account, 'killed', true);
        await account.services.bookStore.put(
          `${account.user.id}/killed/book.epub`,
          Buffer.alloc(1),
        );
      },
    });
    await waitFor(() => expect(app.services.bookStore.getKeys()).toEqual([]));
  });
});

describe('the grid', () => {
  test('remembers the sort order after a restart', async () => {
    const app = await renderApp({ seed: addThreeBooks });
    expect(getTileTitles()).toEqual(['Persuasion', 'The Warden', 'Emma']);
    await pressButton('Sort by: Recent');
    fireEvent.press(await screen.findByRole('radio', { name: 'Title' }));
    await app.restart();
    expect(getTileTitles()).toEqual(['Emma', 'Persuasion', 'The Warden']);
  });

  test('filters books by author', async () => {
    await renderApp({ seed: addThreeBooks });
    await pressButton('Search library');
    fireEvent.changeText(screen.getByLabelText('Title or author'), 'trollope');
    await waitFor(() => expect(getTileTitles()).toEqual(['The Warden']));
  });

  test('explains a search without matches', async () => {
    await renderApp({ seed: addThreeBooks });
    await pressButton('Search library');
    fireEvent.changeText(screen.getByLabelText('Title or author'), 'whale');
    expect(await screen.findByText('No books match “whale”')).toBeOnTheScreen();
  });

  test('opens the Reader when a book is tapped', async () => {
    const app = await renderApp({ seed: importTestBook });
    await pressButton(/^Test Book,/);
    expect(screen).toHavePathname(`/book/${app.seeded.id}/read`);
  });

  test('opens Book details without a long press', async () => {
    const app = await renderApp({ seed: addTestBook });
    await pressButton('Details of Emma');
    expect(screen).toHavePathname(`/book/${app.seeded.id}`);
  });
});

describe('the current book', () => {
  test('shows its chapter and the minutes left in it', async () => {
    await renderApp({ seed: addBookInProgress });
    expect(await screen.findByText('Chapter 2')).toBeOnTheScreen();
    expect(screen.getByText(/3 min left/)).toBeOnTheScreen();
  });

  test('is the newest unread book while none is in progress', async () => {
    await renderApp({ seed: addTestBook });
    expect(screen.getByText('Up next')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Read Emma' })).toBeOnTheScreen();
  });

  test('starts Story so far', async () => {
    const app = await renderApp({ seed: addBookInProgress });
    await pressButton('Story so far');
    expect(screen).toHavePathnameWithParams(`/book/${app.seeded.id}/summaries?story=1`);
  });

  test('opens from the Read tab button', async () => {
    const app = await renderApp({ seed: addThreeBooks });
    await act(async () => fireEvent.press(screen.getByLabelText('Read')));
    expect(screen).toHavePathname(`/book/${app.seeded.id}/read`);
  });
});

describe('behind another screen', () => {
  const HIDDEN = { includeHiddenElements: true };

  async function movePositionBehindScreen() {
    const app = await renderApp({ seed: addBookInProgress });
    await act(async () => router.push('/licences'));
    await act(() => app.account.storage.positions.update(app.seeded.id, { percentBook: 58 }));
  }

  test('does not render a change of position', async () => {
    await movePositionBehindScreen();
    expect(screen.getByLabelText(/^Persuasion, .*41% read/, HIDDEN)).toBeOnTheScreen();
  });

  test('shows the new position when it has the focus again', async () => {
    await movePositionBehindScreen();
    await act(async () => router.back());
    expect(screen.getByLabelText(/^Persuasion, .*58% read/)).toBeOnTheScreen();
  });
});
