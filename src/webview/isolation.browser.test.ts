import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildXhtml } from '@/epub/testing/buildEpub';

import { createParagraphs, describeBook } from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const FILLER = createParagraphs(4);

let server;
let origin;
let requestedPaths;

beforeEach(async () => {
  requestedPaths = [];
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});
afterEach(() => server.close());

const createActiveCss = () => `
  @import url(${origin}/import.css);
  @font-face { font-family: Remote; src: url(${origin}/font.woff2) }
  p { font-family: Remote; background: url(${origin}/background.png) }`;

const createActiveMarkup = () => `
  <script>window.hasBookScriptRun = true</script>
  <script src="${origin}/script.js"></script>
  <link rel="stylesheet" href="${origin}/link.css"/>
  <style>${createActiveCss()}</style>
  <p onclick="window.hasBookScriptRun = true" style="background: url(${origin}/inline.png)">Handler</p>
  <p><a href="javascript:window.hasBookScriptRun = true">Script link</a></p>
  <p><a href="${origin}/page.html">Remote link</a></p>
  <img src="${origin}/image.png" onerror="window.hasBookScriptRun = true" alt=""/>
  <img src="drawing.svg" alt=""/>
  <svg xmlns="http://www.w3.org/2000/svg" onload="window.hasBookScriptRun = true"><image href="${origin}/svg.png"/></svg>
  <object data="${origin}/object.html"></object>
  <video poster="${origin}/poster.png" src="${origin}/video.mp4"></video>`;

async function tapActiveElements(reader) {
  for (const text of ['Handler', 'Script link', 'Remote link']) {
    await reader.page.getByText(text).dispatchEvent('click');
  }
  await reader.waitUntilSettled();
}

async function expectNoActivity(reader) {
  expect(await reader.page.evaluate(() => window.hasBookScriptRun)).toBeUndefined();
  expect(reader.page.url()).toBe('about:blank');
  expect(requestedPaths).toEqual([]);
}

test("never runs or loads a book's scripts, handlers, remote images or remote CSS", async () => {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>window.hasBookScriptRun = true</script><image href="${origin}/nested.png"/></svg>`;
  const body = `${createActiveMarkup()}<iframe src="${origin}/frame.html"></iframe>${FILLER}`;
  const head = `<meta http-equiv="refresh" content="0; url=${origin}/refresh"/><link rel="stylesheet" href="style.css"/>`;
  const reader = await openBook({
    documents: [{ href: 'chapter.xhtml', source: buildXhtml(body, head) }],
    css: createActiveCss(),
    entries: { 'OEBPS/drawing.svg': drawing },
  });

  await reader.sendImages();
  await tapActiveElements(reader);

  await expectNoActivity(reader);
});

test('blocks the same content by its Content Security Policy when it is not sanitised', async () => {
  const reader = await openBook(describeBook(FILLER));
  const { language, direction, writingMode } = reader.chapter;
  const layout = { language, direction, writingMode, pageProgression: 'ltr' };

  await reader.send({
    type: 'addChapter',
    chapterIndex: 1,
    html: createActiveMarkup(),
    css: createActiveCss(),
    ...layout,
  });
  await reader.goTo('start', 1);
  await tapActiveElements(reader);

  await expectNoActivity(reader);
});

test("applies a chapter's CSS to neither its neighbour nor the page's own elements", async () => {
  const style = '<style>*, body + *, :is(p, aside), button { text-transform: lowercase }</style>';
  const reader = await openBook({
    documents: [
      { href: 'one.xhtml', source: buildXhtml(`<h2>First</h2>${FILLER}`, style) },
      { href: 'two.xhtml', body: `<h2>Second</h2>${FILLER}` },
    ],
  });
  await reader.addChapter(1);
  await reader.send({ type: 'setQuestion', chapterIndex: 0, question: 'What changed?' });

  const getTransform = (text) =>
    reader.page.getByText(text).evaluate((element) => getComputedStyle(element).textTransform);
  const transforms = await Promise.all(['First', 'Second', 'What changed?'].map(getTransform));
  expect(transforms).toEqual(['lowercase', 'none', 'none']);
});

test('shows markup in a question as text', async () => {
  const reader = await openBook(describeBook(FILLER));
  await reader.send({ type: 'setQuestion', chapterIndex: 0, question: '<b>Why?</b>' });
  expect(await reader.page.getByText('<b>Why?</b>').count()).toBe(1);
});

test('skips a message whose handler throws, and handles the next', async () => {
  const reader = await openBook(describeBook(createParagraphs(30)));

  await reader.send(
    { type: 'goTo', chapterIndex: 7, target: 'start' },
    { type: 'turnPage', direction: 'forward' },
  );

  expect(await reader.getPosition()).toMatchObject({ pageIndex: 1 });
});

test("receives a message dispatched on document, as Android's WebView does", async () => {
  const reader = await openBook(describeBook(createParagraphs(30)));

  await reader.page.evaluate(() => {
    const data = JSON.stringify({ type: 'turnPage', direction: 'forward' });
    document.dispatchEvent(new MessageEvent('message', { data }));
  });

  expect(await reader.getPosition()).toMatchObject({ pageIndex: 1 });
});
