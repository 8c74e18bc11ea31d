import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildEpub } from '@/epub/testing/buildEpub';
import { importTestBook } from '@/features/import/testing/importTestBook';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';

import { createCatalogueResponse, getEpubUrl } from './testing/catalogueResponse';

const getSearchField = () => screen.getByLabelText('Search by title or author');

function renderCatalogue(catalogue, options = {}) {
  return renderApp({ url: '/catalogue', handlers: { catalogue }, ...options });
}

/** Download states outlive a screen, so each test that adds a book uses its own `id`. */
function renderBook(id, options) {
  return renderCatalogue(() => createCatalogueResponse([{ id }]), options);
}

describe('browsing', () => {
  test('lists popular books with names in natural order', async () => {
    await renderBook(1);

    await screen.findByText('Popular now');
    expect(screen.getByText('Jane Austen')).toBeOnTheScreen();
  });

  test('omits the summary of a book', async () => {
    await renderCatalogue(() => createCatalogueResponse([{ id: 1, summaries: ['They marry.'] }]));

    await screen.findByText('Popular now');
    expect(screen.queryByText(/They marry/)).toBeNull();
  });

  test('shows skeletons while the first page loads', async () => {
    await renderCatalogue(() => new Promise(() => {}));
    expect(await screen.findByLabelText('Loading books')).toBeOnTheScreen();
  });

  test('sends one request for a burst of keystrokes', async () => {
    const app = await renderBook(1);
    for (const text of ['e', 'em', 'emma']) fireEvent.changeText(getSearchField(), text);
    await screen.findByText('1 result');
    expect(app.getRequests('catalogue').map(({ search }) => search)).toEqual([undefined, 'emma']);
  });

  test('loads the next page at the end of the list', async () => {
    await renderCatalogue(({ page }) =>
      createCatalogueResponse([{ id: Number(page) }], { hasNextPage: page === '1' }),
    );
    expect(await screen.findByText('Book 2')).toBeOnTheScreen();
  });

  test('keeps the first page when the next one fails', async () => {
    await renderCatalogue(({ page }) => {
      if (page !== '1') throw { code: 'internal' };
      return createCatalogueResponse([{ id: 1 }], { hasNextPage: true });
    });
    await screen.findByText('Couldn’t load more books.');
    expect(screen.getByText('Book 1')).toBeOnTheScreen();
  });

  test('explains a search without results', async () => {
    await renderCatalogue(({ search }) => createCatalogueResponse(search ? [] : [{ id: 1 }]));
    fireEvent.changeText(getSearchField(), 'submarines');
    expect(await screen.findByText('No books match “submarines”')).toBeOnTheScreen();
  });

  test('retries after a failed request', async () => {
    const app = await renderCatalogue(undefined);
    await screen.findByText('Couldn’t load the catalogue');
    app.handlers.catalogue = () => createCatalogueResponse([{ id: 1 }]);
    await pressButton('Try again');
    expect(await screen.findByText('Book 1')).toBeOnTheScreen();
  });

  test('shows a banner and disables search while offline', async () => {
    await renderBook(1, { network: createFakeNetwork(false) });
    expect(await screen.findByText('You’re offline. Reconnect to search.')).toBeOnTheScreen();
    expect(getSearchField()).toBeDisabled();
  });

  test('loads books when the connection returns', async () => {
    const app = await renderBook(1, { network: createFakeNetwork(false) });
    act(() => app.services.network.setOnline(true));
    expect(await screen.findByText('Book 1')).toBeOnTheScreen();
  });
});

describe('Add', () => {
  test('imports the download as a catalogue book', async () => {
    const bytes = await buildEpub();
    const app = await renderBook(11);
    app.services.files.setDownload(getEpubUrl(11), bytes);
    await pressButton('Add: Book 11');
    await screen.findByText('In library');
    expect(app.account.storage.books.getAll()).toMatchObject([
      { source: 'catalogue', sourceId: '11' },
    ]);
  });

  test('recognises a file that was imported from the picker', async () => {
    const bytes = await buildEpub();
    const app = await renderBook(12, { seed: importTestBook });
    app.services.files.setDownload(getEpubUrl(12), bytes);
    await pressButton('Add: Book 12');
    await screen.findByText('In library');
    expect(app.account.storage.books.getAll()).toHaveLength(1);
  });

  test('shows download progress until Cancel aborts the download', async () => {
    const app = await renderBook(13);
    const downloadFile = jest.spyOn(app.services.files, 'downloadFile');
    downloadFile.mockImplementation((_url, { onProgress }) => {
      onProgress({ receivedByteCount: 40, totalByteCount: 100 });
      return new Promise(() => {});
    });
    await pressButton('Add: Book 13');
    await screen.findByText('40%');
    await pressButton('Cancel');
    expect(downloadFile.mock.calls[0][1].signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Add: Book 13' })).toBeOnTheScreen();
  });

  test('offers a retry after a failed download', async () => {
    await renderBook(14);
    await pressButton('Add: Book 14');
    expect(await screen.findByText(/^Couldn’t download this book/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again: Book 14' })).toBeEnabled();
  });
});
