import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildEpub } from '@/epub/testing/buildEpub';
import { setChaptersRead } from '@/features/books/bookStatus';
import {
  createCatalogueResponse,
  getEpubUrl,
} from '@/features/catalogue/testing/catalogueResponse';
import {
  createEpubFile,
  importTestBook,
  importWithoutFile,
} from '@/features/import/testing/importTestBook';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
} from '@/storage/testing/testRecords';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';

const findTick = (title) => screen.findByRole('checkbox', { name: `${title} read` });

async function toggleTick(title) {
  const tick = await findTick(title);
  await act(async () => fireEvent.press(tick));
}

function renderDetails(seed, options = {}) {
  return renderApp({ seed, url: (book) => `/book/${book.id}`, ...options });
}

function importBookWithPreface(account) {
  const chapters = [
    { title: 'Preface', type: 'preface' },
    { title: 'Arrival' },
    { title: 'Departure' },
  ];
  return importTestBook(account, { chapters });
}

describe('read state', () => {
  test('shows the chapters read and the time left', async () => {
    await renderDetails(async (account) => {
      const book = await addTestBook(account, { chapterCount: 25 });
      await setChaptersRead(account, book.id, [0], true);
      const location = { chapterIndex: 1, chapterFraction: 0 };
      await account.storage.positions.put(createPositionFields(book.id, location));
      return book;
    });
    expect(await screen.findByText('1 of 25 chapters · 1 h 40 min left')).toBeOnTheScreen();
  });

  test('toggles a read tick', async () => {
    await renderDetails(addTestBook);
    await toggleTick('Chapter 2');
    expect(await findTick('Chapter 2')).toBeChecked();
    await toggleTick('Chapter 2');
    expect(await findTick('Chapter 2')).not.toBeChecked();
  });

  test('marks every chapter up to the chosen one as read', async () => {
    await renderDetails(importTestBook);
    await pressButton('Options for Chapter 2');
    await pressButton('Mark read up to here');
    expect(await screen.findByText(/^2 of 3 chapters/)).toBeOnTheScreen();
  });

  test('acceptance check 11: marking the last of 10 chapters read finishes the book', async () => {
    const app = await renderDetails(async (account) => {
      const book = await addTestBook(account, { chapterCount: 10 });
      await setChaptersRead(account, book.id, [...Array(9).keys()], true);
      return book;
    });
    await toggleTick('Chapter 10');
    expect(await screen.findByText('10 of 10 chapters · Finished')).toBeOnTheScreen();
    expect(app.account.storage.books.get(app.seeded.id).status).toBe('finished');
  });

  test('finishes a book by hand', async () => {
    await renderDetails(addTestBook);
    await pressButton('Mark finished');
    expect(await screen.findByText('0 of 3 chapters · Finished')).toBeOnTheScreen();
  });

  test('keeps a fully read book un-finished after a restart', async () => {
    const app = await renderDetails(async (account) => {
      const book = await addTestBook(account);
      await setChaptersRead(account, book.id, [0, 1, 2], true);
      return book;
    });
    await pressButton('Mark unfinished');
    await app.restart(`/book/${app.seeded.id}`);
    expect(await screen.findByRole('button', { name: 'Mark finished' })).toBeOnTheScreen();
  });
});

describe('the chapter list', () => {
  test('opens near the current one of 365 chapters', async () => {
    await renderDetails(async (account) => {
      const book = await addTestBook(account, { chapterCount: 365 });
      await account.storage.positions.put(createPositionFields(book.id, { chapterIndex: 199 }));
      return book;
    });
    expect(await screen.findByText('Chapter 200')).toBeOnTheScreen();
    expect(screen.getByText('Show 197 earlier chapters')).toBeOnTheScreen();
  });

  test('opens the Reader at a chapter', async () => {
    const app = await renderDetails(importTestBook);
    await pressButton(/^Chapter 3/);
    expect(screen).toHavePathnameWithParams(`/book/${app.seeded.id}/read?chapterIndex=2`);
  });

  test('counts front matter as a chapter', async () => {
    await renderDetails(importBookWithPreface);
    await pressButton('Show front matter');
    await pressButton('Options for Preface');
    await pressButton('Count as a chapter');
    expect(await screen.findByText(/^0 of 3 chapters/)).toBeOnTheScreen();
  });

  test('sets a chapter apart as back matter', async () => {
    await renderDetails(importBookWithPreface);
    await pressButton('Options for Departure');
    await pressButton('Don’t count as a chapter');
    expect(await screen.findByText('Back matter')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  async function importAnnotatedBook(account) {
    const book = await importTestBook(account, { cover: true });
    await account.storage.annotations.put(createAnnotationFields(book.id));
    return book;
  }

  test('removes the files and annotations and returns to the Library', async () => {
    const app = await renderDetails(importAnnotatedBook);
    await pressButton('Delete book');
    await pressButton('Delete');
    await screen.findByText(/^Your library is empty/);
    await waitFor(() => expect(app.services.bookStore.getKeys()).toEqual([]));
    expect(app.account.storage.annotations.getAll()).toEqual([]);
  });

  test('keeps the book when the confirmation is cancelled', async () => {
    const app = await renderDetails(importAnnotatedBook);
    await pressButton('Delete book');
    await pressButton('Cancel');
    expect(app.account.storage.books.getAll()).toHaveLength(1);
  });
});

describe('a book without its file', () => {
  async function addCatalogueBookWithoutFile(account) {
    const book = await importWithoutFile(account);
    await account.storage.books.update(book.id, { source: 'catalogue', sourceId: '7' });
    return book;
  }

  test('becomes readable once the same file is chosen', async () => {
    const file = await createEpubFile();
    const app = await renderDetails(importWithoutFile);
    app.services.files.setPickedFiles([file]);
    await pressButton('Choose file');
    expect(await screen.findByRole('button', { name: 'Start reading' })).toBeOnTheScreen();
  });

  test('rejects another file', async () => {
    const file = await createEpubFile({ title: 'Another book' });
    const app = await renderDetails(importWithoutFile);
    app.services.files.setPickedFiles([file]);
    await pressButton('Choose file');
    expect(await screen.findByText(/^That isn’t the same file/)).toBeOnTheScreen();
  });

  test('is downloaded again when it came from the catalogue', async () => {
    const bytes = await buildEpub();
    const catalogue = ({ ids }) => createCatalogueResponse([{ id: Number(ids) }]);
    const app = await renderDetails(addCatalogueBookWithoutFile, { handlers: { catalogue } });
    app.services.files.setDownload(getEpubUrl(7), bytes);
    await pressButton('Download again');
    expect(await screen.findByRole('button', { name: 'Start reading' })).toBeOnTheScreen();
  });

  test('shows its progress and notes in place of the Reader', async () => {
    await renderApp({
      async seed(account) {
        const book = await importWithoutFile(account);
        await setChaptersRead(account, book.id, [0], true);
        await account.storage.annotations.put(createAnnotationFields(book.id));
        return book;
      },
      url: (book) => `/book/${book.id}/read`,
    });
    expect(await screen.findByText(/^1 of 3 chapters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Highlights & notes (1)' })).toBeOnTheScreen();
  });
});
