import { buildReaderHtml } from '../buildReaderHtml';
import { pageMessageSchema } from '../messages';
import { createRecordingHost } from './createRecordingHost';
import { installProbe } from './pageProbe';

const PHONE_VIEWPORT = { width: 390, height: 700 };
const DEFAULT_APPEARANCE = { theme: 'sepia', font: 'literata', fontSize: 18, lineHeight: 1.6 };

/** Loads the production page on a touch screen, and acts as its host for an opened `book`. */
export async function openReader(browser, book, options = {}) {
  const { chapterIndex = 0, target = 'start', appearance, ...contextOptions } = options;
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    ...contextOptions,
  });
  await page.evaluate(installProbe);
  await page.setContent(buildReaderHtml());
  const session = await page.context().newCDPSession(page);

  const host = createRecordingHost(book);

  const reader = {
    book,
    page,
    waitUntilSettled: () => page.evaluate(() => probe.waitUntilSettled()),

    async send(...messages) {
      await page.evaluate(
        (payloads) =>
          payloads.forEach((data) => dispatchEvent(new MessageEvent('message', { data }))),
        messages.map((message) => JSON.stringify(message)),
      );
      await reader.waitUntilSettled();
    },

    async getMessages(type) {
      const messages = await page.evaluate(() => postedMessages);
      return messages.map((m) => pageMessageSchema.parse(m)).filter((m) => m.type === type);
    },

    /** Waits for a message of `type`, and returns the most recent one. */
    async getLastMessage(type) {
      await page.waitForFunction((name) => postedMessages.some((m) => m.type === name), type);
      return (await reader.getMessages(type)).at(-1);
    },

    getPosition: () => reader.getLastMessage('pageChanged'),
    setAppearance(changes) {
      host.setAppearance({ ...DEFAULT_APPEARANCE, ...changes });
      return reader.send(...host.takeMessages());
    },
    turnPage: (direction = 'forward') => reader.send({ type: 'turnPage', direction }),
    goTo: (target, index = chapterIndex) =>
      reader.send({ type: 'goTo', chapterIndex: index, target }),

    async addChapter(index) {
      const chapter = await host.sendChapter(index);
      await reader.send(...host.takeMessages());
      return chapter;
    },

    async sendImages(imagePaths = reader.chapter.imagePaths) {
      await host.sendImages(imagePaths);
      await reader.send(...host.takeMessages());
    },

    setHighlights(...highlights) {
      const defaults = { id: 'first', color: 'yellow', hasNote: false };
      const completeHighlights = highlights.map((fields) => ({ ...defaults, ...fields }));
      return reader.send({ type: 'setHighlights', chapterIndex, highlights: completeHighlights });
    },

    async resize(viewport) {
      await page.setViewportSize(viewport);
      await page.waitForFunction((width) => innerWidth === width, viewport.width);
      await reader.waitUntilSettled();
    },

    tap: ({ x, y }) => reader.touch({ type: 'touchStart', x, y }, { type: 'touchEnd' }),

    /**
     * `elapsedMs` is an event's time in the gesture, so that a slow machine changes no velocity.
     * The events are sent together, because Chromium detects a long press with a real timer.
     */
    async touch(...events) {
      if (events[0].type === 'touchStart') reader.gestureStartTime = Date.now();
      const dispatchEvent = ({ type, x, y = 300, elapsedMs = 0 }) =>
        session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: type === 'touchEnd' ? [] : [{ x, y }],
          timestamp: (reader.gestureStartTime + elapsedMs) / 1000,
        });
      await Promise.all(events.map(dispatchEvent));
      await reader.waitUntilSettled();
    },

    findRange(text) {
      const start = reader.chapter.text.indexOf(text);
      if (start === -1) throw new Error(`The chapter does not contain "${text}".`);
      return { start, end: start + text.length };
    },

    listVisibleCharacters: () => page.evaluate(() => probe.listVisibleCharacters()),
    /** Without whitespace. */
    getVisibleText: async () =>
      (await reader.listVisibleCharacters()).map(({ character }) => character).join(''),
    getCoveredText: (selector = '.hitherto-mark') =>
      page.evaluate((name) => probe.getCoveredText(name), selector),
    selectRange: (range) => page.evaluate((value) => probe.selectRange(value), range),
    getTextCenter: (text) =>
      page.evaluate((offset) => probe.getCharacterCenter(offset), reader.findRange(text).start),

    /** Turns through the chapter from its current page, and returns what each page shows. */
    async listPages() {
      const pages = [];
      for (;;) {
        const position = await reader.getPosition();
        pages.push({ ...position, characters: await reader.listVisibleCharacters() });
        if (position.pageIndex === position.pageCount - 1) return pages;
        await reader.turnPage();
      }
    },
  };

  await reader.setAppearance(appearance);
  reader.chapter = await reader.addChapter(chapterIndex);
  await reader.goTo(target);
  await reader.getPosition();
  return reader;
}
