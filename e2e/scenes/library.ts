import { buildEpub } from '../../src/epub/testing/buildEpub';
import { buildSampleEpub } from '../../dev/samples/buildSampleEpub';
import { SAMPLE_BOOKS } from '../../dev/samples/sampleBooks';
import { createUpload } from '../support/createUpload';
import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'import',
    async run(app, capture) {
      const { page } = app;
      const mystery = createUpload(
        'drowned-bell.epub',
        await buildSampleEpub(SAMPLE_BOOKS.mystery),
      );
      const pdf = createUpload('Boarding pass.pdf', '%PDF-1.7');
      await page.getByText('Your library is empty.').waitFor();
      await capture('library-empty', { isMain: true });

      await app.setBookStoreMode('slow');
      await app.importFiles(mystery);
      await capture('library-importing');
      await app.setBookStoreMode('normal');
      await page.getByText('Added to your library').waitFor();
      await capture('library-one-book');

      await app.importFiles(mystery);
      await page.getByText('Already in library').waitFor();
      await capture('library-duplicate');
      await page.getByRole('button', { name: 'Not now' }).tap();

      await app.importFiles(pdf);
      await page.getByRole('alertdialog').waitFor();
      await capture('library-rejected');
      await page.getByRole('button', { name: 'OK', exact: true }).tap();

      await app.importFiles([
        createUpload('night-orchard.epub', await buildSampleEpub(SAMPLE_BOOKS.fable)),
        createUpload(
          'letters.epub',
          await buildEpub({ title: 'Letters Home', author: 'Ann Reed' }),
        ),
        mystery,
        pdf,
      ]);
      await page.getByText('Added 2 of 4 books').waitFor();
      await capture('library-import-results', { isMain: true });
    },
  },
  {
    name: 'seeded',
    login: 'seeded',
    async run({ page }, capture) {
      await page.getByText('Continue reading').waitFor();
      await capture('library', { isMain: true });

      await page.getByRole('button', { name: /^Sort by/ }).tap();
      await capture('library-sort');
      await page.getByRole('radio', { name: 'Title' }).tap();

      await page.getByRole('button', { name: 'Search library' }).tap();
      await page.getByRole('textbox').fill('night');
      await capture('library-search');
      await page.getByRole('textbox').fill('whaling');
      await capture('library-search-empty');
    },
  },
  {
    name: 'details',
    login: 'seeded',
    async run({ page }, capture) {
      await page.getByRole('button', { name: 'Details of The Drowned Bell' }).tap();
      await page.getByRole('heading', { name: 'Chapters' }).waitFor();
      await capture('book-details', { isMain: true });

      await page.getByRole('button', { name: 'Options for The Causeway' }).tap();
      await capture('book-details-chapter-options');
      await page.getByRole('button', { name: 'Close', exact: true }).last().tap();

      await page.getByRole('button', { name: /earlier chapters/ }).tap();
      await capture('book-details-front-matter');

      await page.getByRole('button', { name: 'Delete book' }).tap();
      await capture('book-details-delete');
      await page.getByRole('button', { name: 'Cancel' }).tap();

      await page.getByRole('button', { name: 'Back', exact: true }).tap();
      await page.getByRole('button', { name: 'Details of The Long Way Round' }).tap();
      await capture('book-details-finished');
    },
  },
  {
    name: 'missing-file',
    login: 'seeded',
    async run(app, capture) {
      const { page } = app;
      await app.withAccount(({ storage }) => {
        const schema = { parse: (value) => value };
        return storage.deviceValues.set({ name: 'bookIdsWithFile', schema }, []);
      });
      await app.reload();
      await page.getByText('Continue reading').waitFor();
      await capture('library-missing-files');

      await page.getByRole('button', { name: 'Details of The Drowned Bell' }).tap();
      await app.importFiles(createUpload('other.epub', await buildEpub()), 'Choose file');
      await page.getByText(/isn’t the same file/).waitFor();
      await capture('book-details-missing-file');

      await page.getByRole('button', { name: 'Back', exact: true }).tap();
      await page.getByRole('button', { name: /^The Long Way Round,/ }).tap();
      await capture('reader-missing-file', { isMain: true });
    },
  },
];
