import type { Landmark } from '../publication/readPackage';
import type { BookText } from './BookText';
import { findDivisionType } from './divisionTypes';
import type { Division } from './scanContext';

/** What the package and the landmarks say about the book's structure. */
export interface Evidence {
  title: string;
  landmarkDivisions: Map<number, Division>;
  /** The line at which the book says that its body starts. */
  bodyLandmark: number | null;
}

export const BOILERPLATE_TYPE = 'boilerplate';

const GUTENBERG_START_PATTERN =
  /^(?:\*{3} ?START OF TH\w+ PROJECT GUTENBERG|\*END\* ?THE SMALL PRINT)/i;
const GUTENBERG_END_PATTERN = /^(?:\*{3} ?)?END OF (?:TH\w+ )?PROJECT GUTENBERG/i;
/** The header and the licence are each within this many lines of an end of the book. */
const BOILERPLATE_SEARCH_LINE_COUNT = 600;

/** Marks the header and the licence that Project Gutenberg puts around a book. */
export function markBoilerplate(book: BookText): void {
  const { lines } = book;
  const headerEnd = lines
    .slice(0, BOILERPLATE_SEARCH_LINE_COUNT)
    .findIndex((line) => GUTENBERG_START_PATTERN.test(line.text));
  const header: Division = {
    type: BOILERPLATE_TYPE,
    kind: 'frontMatter',
    title: 'About this edition',
  };
  for (const line of lines.slice(0, headerEnd + 1)) line.division = header;

  const lastLines = lines.slice(-BOILERPLATE_SEARCH_LINE_COUNT);
  const licenceStart = lastLines.findIndex((line) => GUTENBERG_END_PATTERN.test(line.text));
  if (licenceStart < 0) return;
  const licence: Division = { type: BOILERPLATE_TYPE, kind: 'backMatter', title: 'Licence' };
  for (const line of lastLines.slice(licenceStart)) line.division = licence;
}

export function isInsideBoilerplate({ lines }: BookText, lineIndex: number): boolean {
  const division = lines[lineIndex]?.division;
  return division?.type === BOILERPLATE_TYPE && division === lines[lineIndex - 1]?.division;
}

/** Returns the front and back matter that landmarks point to, by line index. */
export function findLandmarkDivisions(
  book: BookText,
  landmarks: Landmark[],
): Map<number, Division> {
  const divisions = new Map<number, Division>();
  for (const { types, target } of landmarks) {
    const division = findDivisionType(types);
    const lineIndex = book.findLineIndex(target);
    if (division && division.kind !== 'body' && lineIndex !== null)
      divisions.set(lineIndex, division);
  }
  return divisions;
}

export function findBodyLandmark(book: BookText, landmarks: Landmark[]): number | null {
  const landmark = landmarks.find(
    ({ types }) => types.includes('bodymatter') || types.includes('text'),
  );
  return landmark ? book.findLineIndex(landmark.target) : null;
}
