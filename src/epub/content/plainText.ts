import { MAX_CHAPTER_TEXT_LENGTH } from '@contracts/limits';

import { UNSPACED_CHARACTER } from '../language';
import type { TextRange } from '../types';
import { findFirstIndex } from './findFirstIndex';
import type { RenderedChapter, Run } from './renderChapter';

const OMISSION_MARKER = '\n[…]\n';
/** A line feed between two Han characters is a wrap in the source file, not a space. */
const SOURCE_WRAP_PATTERN = new RegExp(
  `(${UNSPACED_CHARACTER})\\n[ \\t\\n]*(?=${UNSPACED_CHARACTER})`,
  'g',
);

export function isReadAloud({ role }: Run): boolean {
  return role === 'prose' || role === 'note';
}

/** Joins `runs` within `range`, with whitespace collapsed and one line break between lines. */
export function joinRuns(
  text: string,
  runs: Run[],
  range: TextRange = { start: 0, end: text.length },
): string {
  const lines = new Map<number, string>();
  for (const { start, end, initial, lineIndex } of runs) {
    const part =
      (start >= range.start ? initial : '') +
      text.slice(Math.max(start, range.start), Math.min(end, range.end));
    lines.set(lineIndex, (lines.get(lineIndex) ?? '') + part);
  }
  return [...lines.values()]
    .map((line) =>
      line
        .replace(SOURCE_WRAP_PATTERN, '$1')
        .replace(/[\u00ad\u2060\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n');
}

export function getPlainText({ text, runs }: RenderedChapter, range: TextRange): string {
  const runsInRange = runs.slice(
    findFirstIndex(runs, (run) => run.end > range.start),
    findFirstIndex(runs, (run) => run.start >= range.end),
  );
  // A selection of nothing but a marker or ruby text still has that text.
  return (
    joinRuns(text, runsInRange.filter(isReadAloud), range) || joinRuns(text, runsInRange, range)
  );
}

/** Notes are left out: an editor's note can refer to later chapters. */
export function getSummaryText({ text, runs }: RenderedChapter): {
  text: string;
  isTrimmed: boolean;
} {
  const prose =
    joinRuns(
      text,
      runs.filter((run) => run.role === 'prose'),
    ) || joinRuns(text, runs.filter(isReadAloud));
  if (prose.length <= MAX_CHAPTER_TEXT_LENGTH) return { text: prose, isTrimmed: false };

  const halfLength = Math.floor((MAX_CHAPTER_TEXT_LENGTH - OMISSION_MARKER.length) / 2);
  // Neither cut may leave half of a surrogate pair.
  const opening = prose.slice(0, halfLength).replace(/[\ud800-\udbff]$/, '');
  const ending = prose.slice(-halfLength).replace(/^[\udc00-\udfff]/, '');
  return { text: opening + OMISSION_MARKER + ending, isTrimmed: true };
}

export function findLastParagraph({ text, runs }: RenderedChapter): TextRange | null {
  const hasText = (run: Run) => text.slice(run.start, run.end).trim() !== '';
  const lastRun =
    runs.findLast((run) => run.role === 'prose' && hasText(run)) ?? runs.findLast(hasText);
  if (!lastRun) return null;

  const start = runs.find((run) => run.lineIndex === lastRun.lineIndex)?.start ?? lastRun.start;
  const paragraph = text.slice(start, lastRun.end);
  return {
    start: lastRun.end - paragraph.trimStart().length,
    end: start + paragraph.trimEnd().length,
  };
}
