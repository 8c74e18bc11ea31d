import type { TimeSlicer } from '../TimeSlicer';
import type { BookText } from './BookText';
import { isMatterDocument } from './findBodyRange';
import { findHeadings, type Heading, readHeading } from './findHeadings';
import { isMatter } from './labels';
import { BOILERPLATE_TYPE, type Evidence } from './markDivisions';
import type { Division } from './scanContext';
import { createSegment, type Segment } from './segments';

/** Where a segment lies decides which signs inside it are taken for a boundary. */
type Region = 'front' | 'middle' | 'lastChapter' | 'back';

/** Cuts classified segments where front or back matter begins or ends without an anchor. */
export async function cutAtMatter(
  book: BookText,
  segments: Segment[],
  evidence: Evidence,
  slicer: TimeSlicer,
): Promise<Segment[]> {
  const firstBodyIndex = segments.findIndex((segment) => segment.kind === 'body');
  const lastBodyIndex = segments.findLastIndex((segment) => segment.kind === 'body');
  const getRegion = (index: number): Region => {
    if (index < firstBodyIndex) return 'front';
    if (index < lastBodyIndex) return 'middle';
    return index === lastBodyIndex ? 'lastChapter' : 'back';
  };

  const pieces: Segment[] = [];
  for (const [index, segment] of segments.entries()) {
    const region = getRegion(index);
    const headings = region === 'middle' ? [] : await findHeadings(book, segment, slicer);
    const headingsByStart = new Map(headings.map((heading) => [heading.start, heading]));
    const openingHeading = segment.label === '' ? headingsByStart.get(segment.start) : undefined;
    let piece = openingHeading?.labelType
      ? { ...segment, label: openingHeading.label, labelType: openingHeading.labelType }
      : { ...segment };
    pieces.push(piece);
    for (let start = segment.start + 1; start < segment.end; start++) {
      const isDocumentStart = book.isDocumentStart(start);
      const heading =
        headingsByStart.get(start) ?? (isDocumentStart ? readHeading(book, start) : null);
      const isCut =
        isDivisionBoundary(book, start, region) ||
        (heading !== null && isHeadingBoundary(book, heading, region)) ||
        (isDocumentStart && isDocumentBoundary(book, start, region, evidence));
      if (!isCut) continue;
      piece.end = start;
      piece = createSegment({
        start,
        end: segment.end,
        label: heading?.label ?? '',
        labelType: heading?.labelType ?? null,
      });
      pieces.push(piece);
    }
    await slicer.yieldIfNeeded();
  }
  return pieces;
}

function isDivisionBoundary(book: BookText, lineIndex: number, region: Region): boolean {
  const previous = book.getLine(lineIndex - 1).division;
  const current = book.getLine(lineIndex).division;
  if (previous === current || (!isMatter(previous?.kind) && !isMatter(current?.kind))) return false;
  if (previous?.type === current?.type && previous?.kind === current?.kind) return false;
  if (isBoilerplate(previous) || isBoilerplate(current) || book.isDocumentStart(lineIndex))
    return true;
  // Inside a chapter's file, a list of notes or a dedication is part of the chapter.
  return (
    region === 'front' ||
    (region === 'lastChapter' && current?.kind === 'backMatter' && current.type !== 'footnotes')
  );
}

function isHeadingBoundary(
  book: BookText,
  { start, labelType, level }: Heading,
  region: Region,
): boolean {
  const { division, isLink } = book.getLine(start);
  if (isBoilerplate(division) || division?.type === 'chapter') return false;
  if (region === 'front') {
    const isBodyHeading = labelType === 'chapter' || labelType === 'narrative';
    const isProminent = level !== null || book.isDocumentStart(start);
    return isMatter(labelType) || (isBodyHeading && isProminent && !isLink);
  }
  if (book.isDocumentStart(start)) return isMatter(labelType);
  return region !== 'middle' && labelType === 'backMatter';
}

function isDocumentBoundary(
  book: BookText,
  lineIndex: number,
  region: Region,
  evidence: Evidence,
): boolean {
  if (evidence.landmarkDivisions.has(lineIndex)) return true;
  if (region === 'front') return lineIndex === evidence.bodyLandmark;
  return region === 'lastChapter' && isMatterDocument(book.getDocument(lineIndex));
}

function isBoilerplate(division: Division | null): boolean {
  return division?.type === BOILERPLATE_TYPE;
}
