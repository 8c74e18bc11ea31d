import { buildEpub } from '../../src/epub/testing/buildEpub';
import { createUpload } from '../support/createUpload';
import type { Preview } from '../support/openPreview';
import { tapControl } from '../support/readerActions';
import type { Scene } from '../support/scene';
import { failFunction, findBookPath } from '../support/summaryActions';
import { tapButton } from '../support/tapButton';

const MYSTERY_TITLE = 'The Drowned Bell';

function waitForText({ page }: Preview, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls until `text` is at the top of its list. */
async function scrollToText({ page }: Preview, text: string | RegExp): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}

export const scenes: Scene[] = [
  {
    name: 'story',
    login: 'seeded',
    async run(app, capture) {
      await app.navigate(`${await findBookPath(app, MYSTERY_TITLE)}/summaries`);
      await waitForText(app, 'Catch me up');
      await capture('summaries-start', { isMain: true });
      await tapButton(app, 'Catch me up');
      await capture('summaries-permission', { isMain: true });
      await tapButton(app, "Don't allow");
      await capture('summaries-declined');

      await app.page.route('**/summariseChapter', (route) => {
        if (route.request().postDataJSON().chapterIndex > 4) return route.fallback();
      });
      await tapButton(app, 'Switch on AI');
      await tapButton(app, 'Allow');
      await waitForText(app, 'Summarising 3 of 6');
      await capture('summaries-progress', { isMain: true });
      await tapButton(app, 'Cancel');

      await failFunction(
        app,
        'summariseChapter',
        'generationFailed',
        (request) => request.chapterIndex === 3,
      );
      await app.page.route('**/summariseChapter', (route) =>
        route.request().postDataJSON().chapterIndex === 3 ? route.fallback() : route.continue(),
      );
      await tapButton(app, 'Catch me up');
      await waitForText(app, 'Continue without it');
      await capture('summaries-chapter-failed', { isMain: true });
      await tapButton(app, 'Continue without it');
      await waitForText(app, 'Open threads');
      await scrollToText(app, 'Open threads');
      await capture('summaries-story-gap');

      await app.page.unrouteAll();
      await tapButton(app, 'Retry missing chapters');
      await waitForText(app, "From the 6 chapters you've read");
      await scrollToText(app, 'Story so far');
      await app.page.mouse.move(200, 400);
      await app.page.mouse.wheel(0, -2_000);
      await capture('summaries-story', { isMain: true });
      await tapButton(app, 'Read the full recap');
      await capture('summaries-story-full');
      await tapButton(app, 'Summary of Fire on the Wall');
      await scrollToText(app, 'Open threads');
      await capture('summaries-chapter', { isMain: true });

      await tapButton(app, 'Chapter 8, locked. Read to unlock');
      await capture('summaries-locked-actions');
      await app.setOffline(true);
      await tapButton(app, 'Mark read up to here');
      await app.page.mouse.wheel(0, -2_000);
      await tapButton(app, 'Bring up to date');
      await capture('summaries-offline');
    },
  },
  {
    name: 'chapter-errors',
    login: 'seeded',
    async run(app, capture) {
      const unreadBookPath = await findBookPath(app, 'The Night Orchard');
      const bookPath = await findBookPath(app, 'The Long Way Round');
      await app.navigate(`${unreadBookPath}/summaries`);
      await capture('summaries-nothing-read');
      await tapButton(app, 'Back');

      await app.navigate(`${bookPath}/summaries?chapterIndex=0`);
      await tapButton(app, 'Summarise The Closed Bridge');
      await tapButton(app, 'Allow');
      for (const count of [3, 2, 1]) {
        await tapButton(app, `Regenerate The Closed Bridge. ${count} left today`);
      }
      await waitForText(app, 'None left today');
      await failFunction(app, 'summariseChapter', 'timeout');
      await tapButton(app, 'Summarise Learning to Notice');
      await waitForText(app, 'That took too long.');
      await failFunction(app, 'summariseChapter', 'generationFailed');
      await tapButton(app, 'Summarise In Defence of Boredom');
      await waitForText(app, "Couldn't summarise this chapter.");
      await scrollToText(app, 'Chapters');
      await capture('summaries-chapter-errors', { isMain: true });

      await failFunction(app, 'summariseChapter', 'dailyLimitReached');
      await tapButton(app, 'Catch me up');
      await waitForText(app, 'Dismiss');
      await capture('summaries-daily-limit');
      await app.page.unrouteAll();
      await tapButton(app, 'Dismiss');
      await tapButton(app, 'Catch me up');
      await waitForText(app, 'Where you left off');
      await capture('summaries-non-fiction');

      await app.withAccount(({ storage }) =>
        storage.deviceValues.remove({ name: 'bookIdsWithFile' }),
      );
      await app.reload();
      await app.navigate(`${unreadBookPath}/summaries`);
      await waitForText(app, /file isn’t on this device/);
      await capture('summaries-missing-file');
    },
  },
  {
    name: 'reader',
    login: 'seeded',
    async run(app, capture) {
      const bookPath = await findBookPath(app, MYSTERY_TITLE);
      await app.page.clock.setFixedTime(Date.now() + 5 * 24 * 60 * 60 * 1_000);
      await app.navigate(`${bookPath}/read`);
      await waitForText(app, 'Catch up with Story so far');
      await capture('recap-offer', { isMain: true });
      await app.page.clock.setSystemTime(Date.now());
      await tapButton(app, 'Catch up with Story so far');
      await capture('story-sheet-permission');
      const heldRoutes = [];
      await app.page.route('**/storySoFar', (route) => heldRoutes.push(route));
      await Promise.all([app.page.waitForRequest('**/storySoFar'), tapButton(app, 'Allow')]);
      await capture('story-sheet-progress');
      await Promise.all(heldRoutes.map((route) => route.continue()));
      await waitForText(app, 'Where you left off');
      await capture('story-sheet-sepia', { isMain: true });

      for (const theme of ['Light', 'Dark']) {
        await tapButton(app, 'Close');
        await tapControl(app, 'Appearance');
        await app.page.getByLabel(theme).first().tap();
        await tapButton(app, 'Close');
        await tapControl(app, 'Story so far');
        await capture(`story-sheet-${theme.toLowerCase()}`);
      }
    },
  },
  {
    name: 'insights',
    login: 'seeded',
    async run(app, capture) {
      const essaysPath = await findBookPath(app, 'The Long Way Round');
      const unreadBookPath = await findBookPath(app, 'The Night Orchard');
      await app.navigate(`${await findBookPath(app, MYSTERY_TITLE)}/insights`);
      await capture('insights-start');
      await tapButton(app, 'Show insights');
      await tapButton(app, 'Allow');
      await capture('insights-progress');
      await waitForText(app, 'Drives the story');
      await capture('insights-characters', { isMain: true });
      await app.page.getByRole('tab', { name: 'Vibes' }).tap();
      await app.page.getByRole('slider').tap();
      await capture('insights-vibes', { isMain: true });
      await tapButton(app, /^Read summary/);
      await capture('summaries-from-vibes');

      await app.navigate(`${unreadBookPath}/insights`);
      await capture('insights-nothing-read');
      await app.navigate(`${essaysPath}/insights`);
      await tapButton(app, 'Show insights');
      await waitForText(app, /^Through/);
      await capture('insights-non-fiction');
    },
  },
  {
    name: 'one-chapter',
    async run(app, capture) {
      const paragraphs = Array(900).fill(
        'A habit is a fence that we put up in a clear moment, and things are calm.',
      );
      const chapters = [{ title: 'On Habit', paragraphs }, { title: 'On Rest' }];
      const bytes = await buildEpub({ title: 'Essays', chapters });
      await app.importFiles(createUpload('essays.epub', bytes));
      await waitForText(app, 'Added to your library');
      const bookPath = await findBookPath(app, 'Essays');
      await app.navigate(`${bookPath}/summaries`);
      await tapButton(app, 'Chapter 1, locked. Read to unlock');
      await tapButton(app, 'Mark read up to here');

      await app.navigate(`${bookPath}/insights`);
      await tapButton(app, 'Show insights');
      await tapButton(app, 'Allow');
      await waitForText(app, 'No characters so far');
      await capture('insights-no-characters');
      await app.page.getByRole('tab', { name: 'Vibes' }).tap();
      await capture('insights-vibes-one-chapter');
      await tapButton(app, /^Read summary/);
      await capture('summaries-trimmed');
    },
  },
];
