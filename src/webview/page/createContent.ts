import type { HostMessageOf } from '../messages';
import { removeJustification } from './bookStyles';
import { createElement } from './dom';
import { isFixedPage } from './fixedPages';

const MIN_VERSE_LINE_COUNT = 3;
const MAX_VERSE_LINE_LENGTH = 90;

function isVerse(lines: string[]): boolean {
  return (
    lines.length >= MIN_VERSE_LINE_COUNT &&
    lines.every((line) => line.trim().length <= MAX_VERSE_LINE_LENGTH)
  );
}

/** Verse is often a plain paragraph with line breaks. The style sheet indents its wrapped lines. */
function markVerse(content: HTMLElement): void {
  const blocks = new Set([...content.querySelectorAll('br')].map((br) => br.closest('p, div')));
  for (const block of blocks) {
    if (!block || block.querySelector('p, div')) continue;
    const lines = block.innerHTML.split(/<br[^>]*>/).map((line) => line.replace(/<[^>]*>/g, ''));
    block.toggleAttribute('data-verse', isVerse(lines));
  }
}

/** Verse can also be a run of short `div` elements, one for each line. */
function markVerseLines(content: HTMLElement): void {
  for (const block of content.querySelectorAll('div:has(> div + div)')) {
    const lines = [...block.children];
    const isDivRun = lines.every((line) => line.matches('div'));
    block.toggleAttribute(
      'data-verse-lines',
      isDivRun && isVerse(lines.map((line) => line.textContent)),
    );
  }
}

/** A spine item that is one image and no text is a whole page of its book. */
function markPlates(content: HTMLElement): void {
  for (const spineItem of content.children) {
    const isPlate = spineItem.querySelectorAll('img').length === 1 && !spineItem.textContent.trim();
    spineItem.toggleAttribute('data-plate', isPlate && !isFixedPage(spineItem));
  }
}

export function hasOnlyPlates(content: HTMLElement): boolean {
  return [...content.children].every(
    (spineItem) => spineItem.hasAttribute('data-plate') || isFixedPage(spineItem),
  );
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
