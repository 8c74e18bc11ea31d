import {
  openBookByTitle,
  selectParagraphStart,
  tapControl,
  turnPage,
  waitForReader,
} from './support/readerActions';
import { setUpPreview } from './support/setUpPreview';
import { waitUntil } from './support/waitUntil';

const openApp = setUpPreview();

async function openSampleBook() {
  const app = await openApp({ login: 'seeded' });
  await openBookByTitle(app, 'The Drowned Bell');
  return app;
}

/** The x coordinate of the chapter's heading, which is one page width less for each page turned. */
function getHeadingX({ bookPage }) {
  const heading = bookPage.getByRole('heading', { name: 'What the Bell Said' });
  return heading.evaluate((element) => Math.round(element.getBoundingClientRect().x));
}

function getStoredChapterFraction(app) {
  return app.withAccount(({ storage }) => {
    const book = storage.books.getAll().find(({ title }) => title === 'The Drowned Bell');
    return storage.positions.get(book.id).chapterFraction;
  });
}

test('shows the same page after an offline page turn and a restart', async () => {
  const app = await openSampleBook();
  const firstPageX = await getHeadingX(app);
  const firstPageFraction = await getStoredChapterFraction(app);
  await app.setOffline(true);
  await turnPage(app);
  await waitUntil(async () => (await getStoredChapterFraction(app)) > firstPageFraction);
  await app.setOffline(false);

  await app.reload();
  await waitForReader(app);

  expect(await getHeadingX(app)).toBe(firstPageX - app.page.viewportSize().width);
});

test('lists the selected text in Highlights & notes and draws it on the page', async () => {
  const app = await openSampleBook();
  const selectedText = await selectParagraphStart(app, 'By morning the kitchen', 60);
  await app.page.getByRole('button', { name: 'Highlight pink' }).tap();
  await tapControl(app, 'Notes');

  await app.page.getByText(selectedText, { exact: true }).tap();

  const visitedPage = app.page.locator('iframe[title="Book page"]').last().contentFrame();
  await app.page.getByRole('button', { name: 'Back to my place' }).waitFor();
  const highlight = visitedPage.locator('[data-color="pink"] > *').first();
  await highlight.waitFor();
  expect(await highlight.isVisible()).toBe(true);
});
