import type { Preview } from './openPreview';

/** Taps the page at a fraction of its width. */
async function tapPage({ page }: Preview, widthFraction: number): Promise<void> {
  const { width, height } = page.viewportSize();
  await page.touchscreen.tap(width * widthFraction, height * 0.16);
}

export async function waitForReader({ page }: Preview): Promise<void> {
  await page
    .getByRole('button', { name: /, \d+% read$/ })
    .filter({ hasText: /%$/, visible: true })
    .last()
    .waitFor();
  await page
    .getByText(/(left|page) in chapter|Back to my place/)
    .last()
    .waitFor();
}

export async function openBookByTitle(app: Preview, title: string): Promise<void> {
  await app.page.getByRole('button', { name: new RegExp(`^${title},`) }).tap();
  await waitForReader(app);
}

export async function turnPage(app: Preview): Promise<void> {
  await tapPage(app, 0.95);
}

export async function turnToChapterEnd(app: Preview): Promise<void> {
  const footer = app.page.getByText(/(left|page) in chapter/);
  while ((await footer.textContent()) !== 'Last page in chapter') {
    await turnPage(app);
    await app.page.waitForTimeout(350);
  }
}

/** Shows the controls if they are hidden, and taps the one named `name`. */
export async function tapControl(app: Preview, name: string): Promise<void> {
  const control = app.page.getByRole('button', { name, exact: true });
  if (!(await control.isVisible())) await tapPage(app, 0.5);
  await control.tap();
}

/** Selects the words in the first `length` characters of the paragraph that holds `text`. */
export function selectParagraphStart(
  { bookPage }: Preview,
  text: string,
  length: number,
): Promise<string> {
  return bookPage
    .locator('p', { hasText: text })
    .first()
    .evaluate((paragraph, characterCount) => {
      const textNode = document.createTreeWalker(paragraph, NodeFilter.SHOW_TEXT).nextNode();
      const endOffset = textNode.textContent.lastIndexOf(' ', characterCount);
      getSelection().setBaseAndExtent(textNode, 0, textNode, endOffset);
      return getSelection().toString();
    }, length);
}
