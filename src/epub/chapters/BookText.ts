import { foldPath, type Reference } from '../archive/paths';
import type { SpineDocument } from '../publication/readSpine';
import type { Line } from './scanDocument';

/** Half-open range of line indexes. */
export interface LineRange {
  start: number;
  end: number;
}

/** A segment under this word count is not a chapter of its own. */
export const MIN_CHAPTER_WORD_COUNT = 50;
export const MAJORITY_SHARE = 0.5;

/** The lines of all spine items in reading order, with the size of any range in constant time. */
export class BookText {
  readonly documents: SpineDocument[];
  readonly lines: Line[] = [];
  private readonly documentStarts: number[] = [];
  private readonly spineIndexesByPath = new Map<string, number>();
  private readonly wordCountsBefore = [0];
  private readonly characterCountsBefore = [0];

  constructor(documents: SpineDocument[]) {
    this.documents = documents;
    let wordCount = 0;
    let characterCount = 0;
    documents.forEach((document, spineIndex) => {
      const path = foldPath(document.path);
      if (!this.spineIndexesByPath.has(path)) this.spineIndexesByPath.set(path, spineIndex);
      this.documentStarts.push(this.lines.length);
      document.lines.forEach((line) => {
        this.lines.push(line);
        this.wordCountsBefore.push((wordCount += line.wordCount));
        this.characterCountsBefore.push((characterCount += line.characterCount));
      });
    });
  }

  get wholeRange(): LineRange {
    return { start: 0, end: this.lines.length };
  }

  getLine(lineIndex: number): Line {
    const line = this.lines[lineIndex];
    if (!line) throw new RangeError(`lineIndex ${lineIndex} is outside 0..${this.lines.length}`);
    return line;
  }

  getDocument(lineIndex: number): SpineDocument {
    return this.documents[this.getLine(lineIndex).spineIndex] as SpineDocument;
  }

  isDocumentStart(lineIndex: number): boolean {
    return this.lines[lineIndex]?.sourceOffset === 0;
  }

  countWords({ start, end }: LineRange): number {
    return (this.wordCountsBefore[end] ?? 0) - (this.wordCountsBefore[start] ?? 0);
  }

  countCharacters({ start, end }: LineRange): number {
    return (this.characterCountsBefore[end] ?? 0) - (this.characterCountsBefore[start] ?? 0);
  }

  /** The share of the book's words that `range` holds, from 0 to 1. */
  getShare(range: LineRange): number {
    return this.countWords(range) / (this.countWords(this.wholeRange) || 1);
  }

  /** A fragment that the document lacks resolves to the document's start, as in a browser. */
  findLineIndex({ path, fragment }: Reference): number | null {
    const spineIndex = this.spineIndexesByPath.get(foldPath(path));
    if (spineIndex === undefined) return null;
    const anchor = this.documents[spineIndex]?.anchors.get(fragment);
    const lineIndex = (this.documentStarts[spineIndex] ?? 0) + (anchor?.lineIndex ?? 0);
    return lineIndex < this.lines.length ? lineIndex : null;
  }
}
