import {
  openBookByTitle,
  selectParagraphStart,
  tapControl,
  turnPage,
  turnToChapterEnd,
  waitForReader,
} from '../support/readerActions';
import type { Scene } from '../support/scene';
import { tapButton } from '../support/tapButton';

const TITLE = 'The Drowned Bell';
const FIRST_WORDS = 'By morning the kitchen';
const LAST_TITLE = 'High Water';

async function openChapter(app, title: string) {
  await tapControl(app, 'Contents');
  await app.page.getByRole('dialog').getByRole('button', { name: title }).tap();
  await app.page.getByRole('button', { name: new RegExp(`${title}, \\d+% read$`) }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'page',
    login: 'seeded',
    async run(app, capture) {
      await openBookByTitle(app, TITLE);
      await capture('reader', { isMain: true });
      await tapControl(app, 'Contents');
      await capture('reader-contents', { isMain: true });
      await tapButton(app, 'Close');
      await tapControl(app, 'Search');
      await capture('reader-search-empty');
      await app.page.getByLabel('Word or phrase').fill('tide');
      await app.page.getByText(/matches up to your page/).waitFor();
      await capture('reader-search', { isMain: true });
      await app.page.getByRole('dialog').getByRole('button', { name: /tide/ }).nth(2).tap();
      await capture('reader-visit', { isMain: true });
      await tapButton(app, 'Back to my place');
      await tapControl(app, 'Appearance');
      await capture('reader-appearance-sepia');
      await app.page.getByRole('radio', { name: 'Light' }).tap();
      await capture('reader-appearance-light');
      await app.page.getByRole('radio', { name: 'Dark' }).tap();
      await capture('reader-appearance', { isMain: true });
    },
  },
  {
    name: 'annotating',
    login: 'seeded',
    async run(app, capture) {
      await openBookByTitle(app, TITLE);
      await selectParagraphStart(app, FIRST_WORDS, 90);
      await capture('reader-selection', { isMain: true });
      await tapButton(app, 'Highlight yellow');
      await app.bookPage
        .locator('p', { hasText: FIRST_WORDS })
        .first()
        .tap({ position: { x: 150, y: 14 } });
      await tapButton(app, 'Note');
      await app.page.getByLabel('Your note').fill('She already knows who rang it. '.repeat(170));
      await capture('note-too-long', { isMain: true });
      await app.page.getByLabel('Your note').fill('She already knows who rang it.');
      await capture('note', { isMain: true });
      await tapButton(app, 'Save');
      await app.bookPage
        .locator('p', { hasText: FIRST_WORDS })
        .first()
        .tap({ position: { x: 150, y: 14 } });
      await capture('reader-highlight-menu');
      await tapButton(app, 'Delete');
      await capture('reader-highlight-undo');
    },
  },
  {
    name: 'reflection',
    login: 'seeded',
    async run(app, capture) {
      await openBookByTitle(app, TITLE);
      await turnToChapterEnd(app);
      await capture('reader-question');
      await app.bookPage.getByText('Write a thought').tap();
      await capture('reader-question-answer');
      await tapButton(app, 'Close');
      await openChapter(app, LAST_TITLE);
      await turnToChapterEnd(app);
      await turnPage(app);
      await app.page.getByText('You finished').waitFor();
      await capture('reader-closing', { isMain: true });
    },
  },
  {
    name: 'links',
    login: 'seeded',
    async run(app, capture) {
      await openBookByTitle(app, TITLE);
      await openChapter(app, 'Eleven Inches');
      await app.bookPage.locator('[data-noteref]').dispatchEvent('click');
      await app.page.getByRole('dialog', { name: 'Footnote' }).waitFor();
      await capture('reader-footnote');
    },
  },
  {
    name: 'states',
    login: 'seeded',
    async run(app, capture) {
      const bookButton = app.page.getByRole('button', { name: `Read ${TITLE}` });
      await bookButton.waitFor();
      await app.setBookStoreMode('unreachable');
      await bookButton.tap();
      await app.page.getByText('This page couldn’t be opened').waitFor();
      await capture('reader-error');
      await app.setBookStoreMode('slow');
      await tapButton(app, 'Try again');
      await capture('reader-loading');
      await app.setBookStoreMode('normal');
      await waitForReader(app);
    },
  },
];
