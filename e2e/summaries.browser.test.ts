import { randomUUID } from 'node:crypto';

import { buildEpub } from '@/epub/testing/buildEpub';

import { createUpload } from './support/createUpload';
import { setUpPreview } from './support/setUpPreview';
import { findBookPath } from './support/summaryActions';
import { tapButton } from './support/tapButton';

const openApp = setUpPreview();

/** Imports 8 chapters whose sentences hold `<tag>x<number>`, and marks the first 6 read. */
async function openSummaries() {
  const tag = `tag${randomUUID().slice(0, 8)}`;
  const chapters = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => ({
    title: `Chapter ${number}`,
    paragraphs: ['harbour', 'orchard', 'chapel', 'market', 'station'].map(
      (destination) =>
        `Emma said she had carried the ${tag}x${number} lantern to her ${destination}.`,
    ),
  }));
  const upload = createUpload('lanterns.epub', await buildEpub({ title: 'Lanterns', chapters }));

  const app = await openApp();
  await app.importFiles(upload);
  await app.page.getByText('Added to your library').waitFor();
  const bookPath = await findBookPath(app, 'Lanterns');
  await app.navigate(`${bookPath}/summaries`);
  await tapButton(app, 'Chapter 6, locked. Read to unlock');
  await tapButton(app, 'Mark read up to here');

  async function listSentChapterNumbers() {
    const requests = await app.llm.getRequests(tag);
    return requests
      .filter(({ data }) => data.includes('<chapter_text'))
      .map(({ data }) => Number(data.split(`${tag}x`)[1][0]))
      .sort();
  }
  return { app, tag, bookPath, listSentChapterNumbers };
}

test('Story so far survives a restart mid-way and sends each read chapter once', async () => {
  const { app, tag, bookPath, listSentChapterNumbers } = await openSummaries();
  await app.llm.setRule({ match: `${tag}x1`, isHeld: true });
  await tapButton(app, 'Catch me up');
  await tapButton(app, 'Allow');
  await app.page.getByText('Summarising 6 of 6').waitFor();

  await app.reload();
  await app.llm.removeRule(`${tag}x1`);
  await app.navigate(`${bookPath}/summaries`);

  await app.page.getByText("From the 6 chapters you've read").waitFor();
  expect(await listSentChapterNumbers()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('Story so far that was requested offline completes on reconnection', async () => {
  const { app, listSentChapterNumbers } = await openSummaries();
  await app.setOffline(true);
  await tapButton(app, 'Catch me up');
  await tapButton(app, 'Allow');
  await app.page.getByText('Summaries need a connection.').waitFor();

  await app.setOffline(false);

  await app.page.getByText('Through Chapter 6').waitFor();
  expect(await listSentChapterNumbers()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('dragging across Vibes selects a chapter and leads to its summary', async () => {
  const { app, bookPath } = await openSummaries();
  const { page } = app;
  await app.navigate(`${bookPath}/insights`);
  await tapButton(app, 'Show insights');
  await tapButton(app, 'Allow');
  await page.getByRole('tab', { name: 'Vibes' }).tap();

  await page.getByRole('slider').hover();
  const { x, y, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await tapButton(app, 'Read summary of Chapter 1');

  const summary = page.getByRole('button', { name: 'Summary of Chapter 1', expanded: true });
  await summary.waitFor();
  expect(await summary.isVisible()).toBe(true);
});
