import { UNSPACED_CHARACTER } from '../language';
import type { SearchMatch } from '../types';
import { findFirstIndex } from './findFirstIndex';
import { isReadAloud } from './plainText';
import type { RenderedChapter } from './renderChapter';

const MAX_MATCH_COUNT = 200;
const MAX_QUERY_LENGTH = 200;
const EXCERPT_CONTEXT_LENGTH = 60;

/** Combining accents, Hebrew and Arabic vowel marks, and invisible formatting characters. */
const IGNORED_CHARACTER =
  '[\\u0300-\\u036f\\u0591-\\u05bd\\u05bf-\\u05c7\\u064b-\\u065f\\u00ad\\u200b-\\u200d\\u2060\\ufeff]';
const IGNORED_CHARACTERS_PATTERN = new RegExp(IGNORED_CHARACTER, 'g');
const UNSPACED_CHARACTER_PATTERN = new RegExp(UNSPACED_CHARACTER);
const ACCENTED_LETTER_PATTERN =
  /[\u00c0-\u024f\u0386-\u03ce\u0400-\u040f\u0450-\u045f\u1e00-\u1fff]/g;
/** Equivalences that Unicode decomposition does not give. */
const VARIANTS = ["'‘’ʼ", '"“”„«»', '-‐‑–—', 'oø', 'lł', 'dđ', 'iı', 'σς'];

/** Finds `query` regardless of case, diacritics, quotation mark style and line breaks. */
export function searchChapter(
  chapter: RenderedChapter,
  chapterIndex: number,
  query: string,
): SearchMatch[] {
  const pattern = createPattern(query);
  if (!pattern) return [];
  const { searchText, convertOffset } = createSearchText(chapter);
  const foldedText = foldText(searchText);

  const matches: SearchMatch[] = [];
  for (
    let match = pattern.exec(foldedText);
    match && matches.length < MAX_MATCH_COUNT;
    match = pattern.exec(foldedText)
  ) {
    const start = match.index;
    const end = pattern.lastIndex;
    matches.push({
      chapterIndex,
      range: { start: convertOffset(start), end: convertOffset(end - 1) + 1 },
      excerpt: createExcerpt(searchText, start, end),
    });
  }
  return matches;
}

/** Removes case and accents. The result has the same length, so offsets carry over. */
function foldText(text: string): string {
  return text
    .replace(ACCENTED_LETTER_PATTERN, (letter) => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}

function createPattern(query: string): RegExp | null {
  const foldedQuery = foldText(query.slice(0, MAX_QUERY_LENGTH).normalize('NFC'))
    .replace(IGNORED_CHARACTERS_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
  const parts = [...foldedQuery].map((character, index, characters) => {
    if (character === ' ') return '\\s+';
    const variants = VARIANTS.find((group) => group.includes(character));
    const part = variants ? `[${variants}]` : character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
    const canWrap =
      UNSPACED_CHARACTER_PATTERN.test(character) && (characters[index + 1] ?? ' ') !== ' ';
    return canWrap ? `${part}\\s*` : part;
  });
  return parts.length > 0 ? new RegExp(parts.join(`${IGNORED_CHARACTER}*`), 'g') : null;
}

/** The text as it reads: without ruby text and note markers, and with a break between lines. */
function createSearchText({ text, runs }: RenderedChapter) {
  const spans: { searchOffset: number; textOffset: number }[] = [];
  const parts: string[] = [];
  let searchOffset = 0;
  let lineIndex = 0;
  for (const run of runs.filter(isReadAloud)) {
    if (run.lineIndex !== lineIndex) {
      parts.push('\n');
      searchOffset++;
    }
    spans.push({ searchOffset, textOffset: run.start });
    parts.push(text.slice(run.start, run.end));
    searchOffset += run.end - run.start;
    lineIndex = run.lineIndex;
  }
  const convertOffset = (offset: number) => {
    const span = spans[findFirstIndex(spans, (other) => other.searchOffset > offset) - 1];
    return span ? span.textOffset + offset - span.searchOffset : 0;
  };
  return { searchText: parts.join(''), convertOffset };
}

function createExcerpt(text: string, start: number, end: number): SearchMatch['excerpt'] {
  const getPart = (from: number, to: number) =>
    text.slice(Math.max(from, 0), to).replace(/\s+/g, ' ');
  const before = getPart(start - EXCERPT_CONTEXT_LENGTH, start);
  const after = getPart(end, end + EXCERPT_CONTEXT_LENGTH);
  return {
    before:
      start > EXCERPT_CONTEXT_LENGTH ? before.replace(/^(?:\S{0,20} )?/, '…') : before.trimStart(),
    match: getPart(start, end),
    after:
      end + EXCERPT_CONTEXT_LENGTH < text.length
        ? after.replace(/(?: \S{0,20})?$/, '…')
        : after.trimEnd(),
  };
}
