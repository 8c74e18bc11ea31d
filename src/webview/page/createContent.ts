import type { HostMessageOf } from '../messages';
import { removeJustification } from './bookStyles';
import { createElement } from './dom';

const MIN_VERSE_LINE_COUNT = 3;
const MAX_VERSE_LINE_LENGTH = 90;

/** Verse is often a plain paragraph with line breaks. The style sheet indents its wrapped lines. */
function markVerse(content: HTMLElement): void {
  const blocks = new Set([...content.querySelectorAll('br')].map((br) => br.closest('p, div')));
  for (const block of blocks) {
    if (!block || block.querySelector('p, div')) continue;
    const lineCount = block.querySelectorAll('br').length + 1;
    const meanLineLength = block.textContent.length / lineCount;
    const isVerse = lineCount >= MIN_VERSE_LINE_COUNT && meanLineLength <= MAX_VERSE_LINE_LENGTH;
    block.toggleAttribute('data-verse', isVerse);
  }
}

/** Verse can also be a run of short `div` elements, one for each line. */
function markVerseLines(content: HTMLElement): void {
  const isLine = (element: Element) =>
    element.matches('div') && element.textContent.length <= MAX_VERSE_LINE_LENGTH;
  for (const block of content.querySelectorAll('div')) {
    if (block.childElementCount >= MIN_VERSE_LINE_COUNT && [...block.children].every(isLine)) {
      block.setAttribute('data-verse-lines', '');
    }
  }
}

/** A spine item that is one image and no text is a whole page of its book. */
function markPlates(content: HTMLElement): void {
  for (const spineItem of content.children) {
    const isPlate = spineItem.querySelectorAll('img').length === 1 && !spineItem.textContent.trim();
    spineItem.toggleAttribute('data-plate', isPlate);
  }
}

export function createContent(chapter: HostMessageOf<'addChapter'>): HTMLElement {
  const content = createElement('div', 'hitherto-content');
  content.id = `hitherto-chapter-${chapter.chapterIndex}`;
  content.lang = chapter.language ?? '';
  content.dir = chapter.direction;
  content.innerHTML = chapter.html;

  for (const { style } of content.querySelectorAll<HTMLElement>('[style]'))
    removeJustification(style);
  for (const link of content.querySelectorAll('[data-href]')) link.setAttribute('role', 'link');
  markVerse(content);
  markVerseLines(content);
  markPlates(content);
  return content;
}

const CJK_CHARACTER = '[\\u3001-\\u9fff\\uff01-\\uff60]';
const CJK_SOURCE_BREAK_PATTERN = new RegExp(
  `(${CJK_CHARACTER})([ \\t]*\\n[ \\t]*)(?=${CJK_CHARACTER})`,
  'g',
);
const WORD_JOINER = '\u2060';

/**
 * Both engines draw a line feed in the source as a space, which Chinese and Japanese do not have.
 * Invisible characters replace it one for one, so every text offset stays valid.
 */
export function joinCjkSourceLines(textNodes: Text[]): void {
  for (const node of textNodes) {
    const joinedText = node.data.replace(
      CJK_SOURCE_BREAK_PATTERN,
      (_, character: string, whitespace: string) =>
        character + WORD_JOINER.repeat(whitespace.length),
    );
    if (joinedText === node.data || !node.parentElement) continue;
    if (getComputedStyle(node.parentElement).whiteSpace === 'normal') node.data = joinedText;
  }
}
