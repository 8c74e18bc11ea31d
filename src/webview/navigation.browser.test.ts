import { createParagraphs, describeBook } from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const BOOK = describeBook(
  createParagraphs(20),
  createParagraphs(20, 101),
  createParagraphs(20, 201),
);
const LEFT_EDGE = { x: 15 };
const RIGHT_EDGE = { x: 375 };

async function dragFinger(reader, startX, endX, { restMs = 0 } = {}) {
  await reader.touch(
    { type: 'touchStart', x: startX },
    { type: 'touchMove', x: (startX + endX) / 2, elapsedMs: restMs + 20 },
  );
  await reader.touch({ type: 'touchMove', x: endX, elapsedMs: restMs + 40 });
}

async function getTextLeft(reader, text) {
  return (await reader.page.getByText(text).boundingBox()).x;
}

describe('taps and keys', () => {
  test('turns forward on a tap at the right edge', async () => {
    const reader = await openBook(BOOK);
    await reader.tap(RIGHT_EDGE);
    expect(await reader.getPosition()).toMatchObject({ cause: 'forward', pageIndex: 1 });
  });

  test('turns backward on a tap at the left edge', async () => {
    const reader = await openBook(BOOK, { target: 'end' });
    await reader.tap(LEFT_EDGE);
    expect(await reader.getPosition()).toMatchObject({ cause: 'backward' });
  });

  test('turns forward at the left edge in a right-to-left book', async () => {
    const reader = await openBook({ ...BOOK, pageProgression: 'rtl' });
    await reader.tap(LEFT_EDGE);
    expect(await reader.getPosition()).toMatchObject({ cause: 'forward', pageIndex: 1 });
  });

  test('reports a tap in the centre without turning', async () => {
    const reader = await openBook(BOOK);
    await reader.tap({ x: 195 });
    expect(await reader.getMessages('centerTapped')).toHaveLength(1);
    expect(await reader.getPosition()).toMatchObject({ pageIndex: 0 });
  });

  test('turns a page for each of two quick taps, selecting nothing', async () => {
    const reader = await openBook(describeBook(createParagraphs(40)));
    await reader.page.touchscreen.tap(330, 300);
    await reader.tap({ x: 330 });
    expect(await reader.getPosition()).toMatchObject({ pageIndex: 2 });
    expect(await reader.page.evaluate(() => getSelection().toString())).toBe('');
  });

  test('turns on a mouse click at the edge', async () => {
    const reader = await openBook(BOOK, { isMobile: false });
    await reader.page.mouse.click(RIGHT_EDGE.x, 300);
    expect(await reader.getPosition()).toMatchObject({ pageIndex: 1 });
  });

  test('turns with the arrow keys', async () => {
    const reader = await openBook(BOOK);
    for (const key of ['ArrowRight', 'ArrowRight', 'ArrowLeft'])
      await reader.page.keyboard.press(key);
    expect(await reader.getPosition()).toMatchObject({ cause: 'backward', pageIndex: 1 });
  });
});

describe('swipes', () => {
  test('moves the page with the finger', async () => {
    const reader = await openBook(BOOK);
    const restingLeft = await getTextLeft(reader, 'Entry 1 of');
    await dragFinger(reader, 300, 240);
    expect(await getTextLeft(reader, 'Entry 1 of')).toBe(restingLeft - 60);
  });

  test('turns on a short flick', async () => {
    const reader = await openBook(BOOK);
    await dragFinger(reader, 300, 240);
    await reader.touch({ type: 'touchEnd', elapsedMs: 50 });
    expect(await reader.getPosition()).toMatchObject({ cause: 'forward', pageIndex: 1 });
  });

  test('returns the page after a short, slow drag', async () => {
    const reader = await openBook(BOOK);
    const restingLeft = await getTextLeft(reader, 'Entry 1 of');
    await dragFinger(reader, 300, 240);
    await reader.touch({ type: 'touchEnd', elapsedMs: 900 });
    expect(await getTextLeft(reader, 'Entry 1 of')).toBe(restingLeft);
  });

  test('does not turn when the finger moves after a long press', async () => {
    const reader = await openBook(BOOK);
    await dragFinger(reader, 340, 40, { restMs: 600 });
    await reader.touch({ type: 'touchEnd', elapsedMs: 650 });
    expect(await reader.getPosition()).toMatchObject({ cause: 'jump', pageIndex: 0 });
  });

  test('does not turn while text is selected', async () => {
    const reader = await openBook(BOOK);
    await reader.selectRange(reader.findRange('harbour log'));
    await dragFinger(reader, 340, 40);
    await reader.touch({ type: 'touchEnd', elapsedMs: 50 });
    expect(await reader.getPosition()).toMatchObject({ cause: 'jump', pageIndex: 0 });
  });

  test('does not scroll when a selection is dragged past the edge', async () => {
    const reader = await openBook(BOOK, { isMobile: false });
    const expectedText = await reader.getVisibleText();
    await reader.page.mouse.move(100, 300);
    await reader.page.mouse.down();
    await reader.page.mouse.move(389, 690, { steps: 30 });
    await reader.getLastMessage('selected');
    expect(await reader.getVisibleText()).toBe(expectedText);
  });

  test('does not animate a turn when motion is reduced', async () => {
    const reader = await openBook(BOOK, { reducedMotion: 'reduce' });
    const animationCount = await reader.page.evaluate(() => {
      document.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowRight' }));
      return document.getAnimations().length;
    });
    expect(animationCount).toBe(0);
  });
});

describe('chapter boundaries', () => {
  test('slides the next chapter in beside the last page', async () => {
    const reader = await openBook(BOOK, { target: 'end' });
    await reader.addChapter(1);
    await dragFinger(reader, 340, 140);
    const currentLeft = await getTextLeft(reader, 'Entry 20 of');
    expect(await getTextLeft(reader, 'Entry 101 of')).toBe(currentLeft + 390);
  });

  test("turns into the next chapter's first page", async () => {
    const reader = await openBook(BOOK, { target: 'end' });
    await reader.addChapter(1);
    await reader.tap(RIGHT_EDGE);
    expect(await reader.getPosition()).toMatchObject({
      cause: 'forward',
      chapterIndex: 1,
      pageIndex: 0,
    });
  });

  test("turns back into the previous chapter's last page", async () => {
    const reader = await openBook(BOOK, { chapterIndex: 1 });
    await reader.addChapter(0);
    await reader.tap(LEFT_EDGE);
    expect(await reader.getVisibleText()).toContain('Entry20of');
  });

  test('reports the edge when no neighbour has been added', async () => {
    const reader = await openBook(BOOK, { target: 'end' });
    await reader.tap(RIGHT_EDGE);
    expect(await reader.getLastMessage('edgeReached')).toMatchObject({ direction: 'forward' });
  });

  test('drops a chapter that is no longer adjacent', async () => {
    const reader = await openBook(BOOK);
    await reader.addChapter(2);
    await reader.goTo('start', 2);
    expect(await reader.page.getByText('Entry 1 of').count()).toBe(0);
  });
});

describe('screen readers', () => {
  test('offers a button that turns the page', async () => {
    const reader = await openBook(BOOK);
    await reader.page.getByRole('button', { name: 'Next page' }).dispatchEvent('click');
    expect(await reader.getPosition()).toMatchObject({ cause: 'forward', pageIndex: 1 });
  });

  test('exposes only the current chapter', async () => {
    const reader = await openBook(BOOK, { target: 'end' });
    await reader.addChapter(1);
    await reader.turnPage();
    expect(await reader.page.getByRole('heading').allTextContents()).toEqual(['Chapter 2']);
  });

  test('turns to the text that is scrolled into view', async () => {
    const reader = await openBook(BOOK);
    await reader.page
      .getByText('Entry 20 of')
      .evaluate((node) => node.scrollIntoView({ inline: 'nearest' }));
    await reader.waitUntilSettled();
    await reader.waitUntilSettled();
    expect(await reader.getVisibleText()).toContain('Entry20of');
  });
});

describe('the reflection question', () => {
  const QUESTION = { type: 'setQuestion', chapterIndex: 0, question: 'What stays with you?' };

  async function openLastPage() {
    const reader = await openBook(BOOK);
    await reader.send(QUESTION);
    await reader.goTo('end');
    return reader;
  }

  test('reports a tap on "Write a thought"', async () => {
    const reader = await openLastPage();
    await reader.page.getByRole('button', { name: 'Write a thought' }).tap();
    expect(await reader.getMessages('questionTapped')).toHaveLength(1);
  });

  test('does not block an edge tap that lands on it', async () => {
    const reader = await openLastPage();
    await reader.addChapter(1);
    const { x, y, width } = await reader.page.getByText(QUESTION.question).boundingBox();
    await reader.tap({ x: x + width - 5, y: y + 5 });
    expect(await reader.getPosition()).toMatchObject({ chapterIndex: 1 });
  });

  test('takes no keyboard focus in a neighbouring chapter', async () => {
    const reader = await openBook(BOOK);
    await reader.addChapter(1);
    await reader.send({ ...QUESTION, chapterIndex: 1 });
    const button = reader.page.getByText('Write a thought');
    await button.waitFor();

    await button.focus();

    expect(await button.evaluate((element) => element.matches(':focus'))).toBe(false);
  });

  test('is not chapter text', async () => {
    const reader = await openLastPage();
    expect((await reader.getPosition()).visibleRange.end).toBe(reader.chapter.text.length);
  });

  test('is removed by a null question', async () => {
    const reader = await openLastPage();
    await reader.send({ ...QUESTION, question: null });
    expect(await reader.page.getByText(QUESTION.question).count()).toBe(0);
  });
});
