import type { ChapterKind } from '@contracts/chapter';

import type { BookText } from './BookText';
import { findBodyEnd, findBodyStart } from './findBodyRange';
import { isMatter } from './labels';
import { BOILERPLATE_TYPE, type Evidence } from './markDivisions';
import type { Segment } from './segments';

const MIN_CONTENTS_LINK_COUNT = 3;
const MIN_CONTENTS_LINK_SHARE = 0.7;

/** Sets the `kind` of each segment from what it declares, and otherwise from its position. */
export function classifySegments(book: BookText, segments: Segment[], evidence: Evidence): void {
  const declaredKinds = segments.map((segment) => findDeclaredKind(book, segment, evidence));
  const bodyStart = findBodyStart(book, segments, declaredKinds, evidence);
  const bodyEnd = findBodyEnd(book, segments, declaredKinds, bodyStart);

  segments.forEach((segment, index) => {
    if (index < bodyStart) segment.kind = 'frontMatter';
    else if (index >= bodyEnd) segment.kind = 'backMatter';
    else segment.kind = declaredKinds[index] ?? 'body';
  });
  if (!segments.some((segment) => segment.kind === 'body')) {
    for (const segment of segments) segment.kind = 'body';
  }
}

function findDeclaredKind(
  book: BookText,
  segment: Segment,
  evidence: Evidence,
): ChapterKind | null {
  const { start, labelType, parentLabelType } = segment;
  const { division } = book.getLine(start);
  if (division?.type === BOILERPLATE_TYPE) return division.kind;
  if (labelType === 'narrative' && !isMatter(parentLabelType)) return 'body';
  // Tools mark a whole book as bodymatter, preface included, so a label outranks that type.
  if (
    division &&
    division.type !== 'bodymatter' &&
    !(division.type === 'chapter' && isMatter(labelType))
  ) {
    return division.kind;
  }
  if (isMatter(labelType)) return labelType;
  if (isMatter(parentLabelType)) return parentLabelType;
  if (labelType !== null) return 'body';
  return (
    evidence.landmarkDivisions.get(start)?.kind ??
    (isContentsPage(book, segment) ? 'frontMatter' : null)
  );
}

function isContentsPage(book: BookText, { start, end }: Segment): boolean {
  const linkCount = book.lines
    .slice(start, end)
    .filter((line) => line.isLink && line.text !== '').length;
  return (
    linkCount >= MIN_CONTENTS_LINK_COUNT && linkCount > (end - start) * MIN_CONTENTS_LINK_SHARE
  );
}
