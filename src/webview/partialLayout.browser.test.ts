import { createAppearanceMessage } from '@/features/reader/createAppearanceMessage';

import { createParagraphs, describeBook } from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const LONG_BOOK = describeBook(createParagraphs(40));

/** Sends `messages`, and returns what is on screen before the page's next frame callback. */
function listFirstFrameCharacters(reader, messages) {
  return reader.page.evaluate(
    async (payloads) => {
      for (const data of payloads) dispatchEvent(new MessageEvent('message', { data }));
      await probe.waitForMessageQueue();
      return probe.listVisibleCharacters();
    },
    messages.map((message) => JSON.stringify(message)),
  );
}

describe('the first frame after a font size change', () => {
  const createFontSizeMessage = (fontSize) =>
    createAppearanceMessage({ theme: 'sepia', font: 'literata', fontSize, lineHeight: 1.6 });

  test.each([12, 28])('shows the final page at %i px', async (fontSize) => {
    const reader = await openBook(describeBook(createParagraphs(80)), { target: 2000 });

    const characters = await listFirstFrameCharacters(reader, [createFontSizeMessage(fontSize)]);

    await reader.waitUntilSettled();
    expect(characters).toEqual(await reader.listVisibleCharacters());
  });

  test('does not shorten the chapter for a turn that precedes it', async () => {
    const reader = await openBook(LONG_BOOK);
    const expectedReader = await openBook(LONG_BOOK, { appearance: { fontSize: 28 } });
    const { pageCount } = await expectedReader.getPosition();

    await reader.send(createFontSizeMessage(28), { type: 'turnPage', direction: 'forward' });

    expect(await reader.getPosition()).toMatchObject({ cause: 'forward', pageIndex: 1, pageCount });
  });

  test('is followed by a report of the whole chapter', async () => {
    const reader = await openBook(LONG_BOOK);
    const expectedReader = await openBook(LONG_BOOK, { appearance: { fontSize: 28 } });

    await reader.setAppearance({ fontSize: 28 });

    const expectedPosition = { ...(await expectedReader.getPosition()), cause: 'layout' };
    expect(await reader.getPosition()).toEqual(expectedPosition);
  });
});

describe('a jump that allows a partial layout', () => {
  const TEXT_OFFSET = 1500;
  const JUMP = { type: 'goTo', chapterIndex: 2, target: TEXT_OFFSET, allowsPartialLayout: true };

  /** The third chapter is no neighbour of the first, so the page does not lay it out in advance. */
  async function prepareJump(html = createParagraphs(80)) {
    const book = describeBook(createParagraphs(9), createParagraphs(9), html);
    const expectedReader = await openBook(book, { chapterIndex: 2, target: TEXT_OFFSET });
    const reader = await openBook(book);
    await reader.addChapter(2);
    return { reader, expectedReader, expectedPosition: await expectedReader.getPosition() };
  }

  async function getJumpAnswer(reader) {
    return (await reader.getMessages('pageChanged')).findLast(({ cause }) => cause === 'jump');
  }

  test('shows the final page in its first frame', async () => {
    const { reader, expectedReader } = await prepareJump();

    const characters = await listFirstFrameCharacters(reader, [JUMP]);

    expect(characters).toEqual(await expectedReader.listVisibleCharacters());
  });

  test('is answered with the final visibleRange before the whole chapter is laid out', async () => {
    const { reader, expectedPosition } = await prepareJump();

    await reader.send(JUMP);

    const { visibleRange, pageCount } = await getJumpAnswer(reader);
    expect(visibleRange).toEqual(expectedPosition.visibleRange);
    expect(pageCount).toBeLessThan(expectedPosition.pageCount);
  });

  test('is followed by a report of the whole chapter', async () => {
    const { reader, expectedPosition } = await prepareJump();

    await reader.send(JUMP);

    expect(await reader.getPosition()).toEqual({ ...expectedPosition, cause: 'layout' });
  });

  test('does not report the last page when whitespace follows the target', async () => {
    const indentedParagraph = `<p>Indented${' '.repeat(3000)}source.</p>`;
    const html = createParagraphs(14) + indentedParagraph + createParagraphs(40, 15);
    const { reader, expectedPosition } = await prepareJump(html);

    await reader.send(JUMP);

    expect(await getJumpAnswer(reader)).toEqual(expectedPosition);
  });
});
