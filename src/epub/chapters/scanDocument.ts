import { BLOCK_ELEMENTS } from '../markup/elementNames';
import { type MarkupHandler, MarkupParser } from '../markup/MarkupParser';
import { type MarkupElement, type MarkupText, splitTokens } from '../markup/nodes';
import { isPageNumber } from '../markup/semantics';
import type { TimeSlicer } from '../TimeSlicer';
import { countWords } from './countWords';
import { deriveContext, type Division, ROOT_CONTEXT, type ScanContext } from './scanContext';

/** The content between two block boundaries or line breaks. Chapters are cut between lines. */
export interface Line {
  spineIndex: number;
  /** Where a chapter that opens with this line starts: before the tags that open with the line. */
  sourceOffset: number;
  /** The last element that starts at or before `sourceOffset`. */
  checkpointElement: MarkupElement | null;
  /** Without captions in a heading, and empty in a line too long to be a heading. */
  text: string;
  imageDescription: string;
  hasCaption: boolean;
  /** Whether the line starts with a link, as on a contents page. */
  isLink: boolean;
  wordCount: number;
  characterCount: number;
  headingElement: MarkupElement | null;
  division: Division | null;
}

/** The first content at or after an element that has an id. */
export interface Anchor {
  lineIndex: number;
  /** The document's length when no content follows. */
  sourceOffset: number;
}

export interface ScannedDocument {
  lines: Line[];
  anchors: Map<string, Anchor>;
  /** Linked stylesheets have an `href`; embedded ones have `css`. */
  stylesheets: { href?: string; css: string }[];
}

const MAX_HEADING_LENGTH = 250;

/** Reduces a spine item to what the chapter model needs, in one pass and without a tree. */
export async function scanDocument(
  source: string,
  spineIndex: number,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<ScannedDocument> {
  const scanner = new DocumentScanner(spineIndex);
  const parser = new MarkupParser(source, scanner);
  await parser.parseUntil(source.length, slicer, onProgress);
  return scanner.finishDocument(source.length);
}

class DocumentScanner implements MarkupHandler {
  private readonly document: ScannedDocument = { lines: [], anchors: new Map(), stylesheets: [] };
  private readonly spineIndex: number;
  private readonly outerContexts: ScanContext[] = [];
  private context = ROOT_CONTEXT;
  private line: Line | null = null;
  private lineText = '';
  private pendingIds: string[] = [];
  private lastElement: MarkupElement | null = null;
  /** The outermost open element that has no content yet. */
  private emptyElement: MarkupElement | null = null;

  constructor(spineIndex: number) {
    this.spineIndex = spineIndex;
  }

  onElementStart(element: MarkupElement): void {
    const { name, attributes } = element;
    this.outerContexts.push(this.context);
    this.context = deriveContext(this.context, element);
    if (name === 'link' && isDefaultStylesheetLink(element)) {
      this.document.stylesheets.push({ href: attributes.href, css: '' });
    }
    if (this.context.isSkipped) return;

    if (BLOCK_ELEMENTS.has(name)) this.endLine();
    this.lastElement = element;
    this.emptyElement ??= element;
    if (attributes.id) this.pendingIds.push(attributes.id);
    if (name === 'a' && attributes.name) this.pendingIds.push(attributes.name);
    if (name === 'img' || name === 'svg' || name === 'object') {
      this.addContent(element.sourceOffset).imageDescription ||= attributes.alt ?? '';
    }
  }

  onElementEnd(element: MarkupElement): void {
    if (BLOCK_ELEMENTS.has(element.name) && !this.context.isSkipped) this.endLine();
    if (this.emptyElement === element) this.emptyElement = null;
    this.context = this.outerContexts.pop() ?? ROOT_CONTEXT;
  }

  onText({ text, parent, sourceOffset, characterOffset }: MarkupText): void {
    const { context } = this;
    if (parent.name === 'style') this.document.stylesheets.push({ css: text });
    if (context.isSkipped || (context.isPageMarker && isPageNumber(text))) return;
    if (characterOffset > 0) this.endLine();
    if (text.trim() === '') {
      if (this.line) this.lineText += ' ';
      return;
    }
    const line = this.addContent(sourceOffset);
    if (context.isCaption) {
      line.hasCaption = true;
      line.wordCount += countWords(text);
    } else {
      this.lineText += text;
    }
  }

  finishDocument(sourceLength: number): ScannedDocument {
    this.endLine();
    this.addAnchors({ lineIndex: this.document.lines.length, sourceOffset: sourceLength });
    return this.document;
  }

  private addContent(sourceOffset: number): Line {
    const { lines } = this.document;
    const line = (this.line ??= {
      spineIndex: this.spineIndex,
      sourceOffset: lines.length === 0 ? 0 : (this.emptyElement?.sourceOffset ?? sourceOffset),
      checkpointElement: this.emptyElement ?? this.lastElement,
      text: '',
      imageDescription: '',
      hasCaption: false,
      isLink: this.context.isLink,
      wordCount: 0,
      characterCount: 0,
      headingElement: this.context.headingElement,
      division: this.context.division,
    });
    this.emptyElement = null;
    if (this.pendingIds.length > 0) this.addAnchors({ lineIndex: lines.length, sourceOffset });
    return line;
  }

  private addAnchors(anchor: Anchor): void {
    for (const id of this.pendingIds) {
      if (!this.document.anchors.has(id)) this.document.anchors.set(id, anchor);
    }
    this.pendingIds = [];
  }

  private endLine(): void {
    if (!this.line) return;
    const text = this.lineText.trim();
    this.line.wordCount += countWords(text);
    this.line.characterCount = text.length;
    if (text.length <= MAX_HEADING_LENGTH) this.line.text = text;
    this.document.lines.push(this.line);
    this.line = null;
    this.lineText = '';
  }
}

function isDefaultStylesheetLink({ attributes }: MarkupElement): boolean {
  const relations = splitTokens(attributes.rel?.toLowerCase());
  return relations.includes('stylesheet') && !relations.includes('alternate');
}
