import { decodeHTML } from 'entities/decode';

import { assertWithinLimit } from '../limits';
import type { TimeSlicer } from '../TimeSlicer';
import { DOCUMENT_START, restoreAncestors } from './checkpoints';
import { BLOCK_ELEMENTS, IMPLIED_END_TAGS, VOID_ELEMENTS } from './elementNames';
import { createElement, type MarkupElement, type MarkupText } from './nodes';
import { type Tag, type TokenHandler, Tokenizer } from './Tokenizer';

export interface MarkupHandler {
  onElementStart(element: MarkupElement): void;
  onElementEnd(element: MarkupElement): void;
  onText(node: MarkupText): void;
}

const BATCH_LENGTH = 16 * 1024;
const MAX_TEXT_NODE_LENGTH = BATCH_LENGTH;

/**
 * Reports the nodes of an XML document with their CFI steps, and tolerates markup that is not well
 * formed, without the repairs of an HTML parser, which would change the steps of valid XHTML. The
 * root is always an `html` element, implied when the source has none.
 */
export class MarkupParser implements TokenHandler {
  readonly root: MarkupElement;
  currentElement: MarkupElement;

  private readonly tokenizer: Tokenizer;
  private readonly source: string;
  private readonly baseOffset: number;
  private readonly handler: MarkupHandler;
  private isInProlog: boolean;
  private rawText = '';
  private decodedText = '';
  private textStart = -1;
  private textEnd = 0;
  private characterOffset = 0;

  /** `source` is the document's text from `checkpoint.sourceOffset` on. */
  constructor(source: string, handler: MarkupHandler, checkpoint = DOCUMENT_START) {
    this.source = source;
    this.handler = handler;
    this.tokenizer = new Tokenizer(source, this);
    this.baseOffset = checkpoint.sourceOffset;
    this.isInProlog = checkpoint === DOCUMENT_START;
    const openElements = restoreAncestors(checkpoint);
    this.root = openElements[0] as MarkupElement;
    this.currentElement = openElements.at(-1) as MarkupElement;
  }

  /** Reports every node before `sourceOffset`. A later call continues from there. */
  async parseUntil(
    sourceOffset: number,
    slicer: TimeSlicer,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const targetLength = Math.min(sourceOffset - this.baseOffset, this.source.length);
    const { tokenizer } = this;
    while (tokenizer.offset < targetLength) {
      const start = tokenizer.offset;
      tokenizer.readUntil(Math.min(start + BATCH_LENGTH, targetLength));
      if (
        this.rawText.length > MAX_TEXT_NODE_LENGTH &&
        this.source.slice(start, tokenizer.offset).includes('\n')
      )
        this.flushCompleteLines();
      onProgress?.(Math.min(tokenizer.offset / targetLength, 1));
      await slicer.yieldIfNeeded();
    }
    this.flushText();
  }

  onText(start: number, end: number): void {
    if (this.isInProlog) return;
    if (this.textStart < 0) this.textStart = start;
    this.rawText += this.source.slice(start, end);
    this.textEnd = end;
  }

  onCdata(text: string, offset: number): void {
    if (this.textStart < 0) this.textStart = offset;
    this.decodeRawText();
    this.decodedText += text;
  }

  onTag(tag: Tag, offset: number): void {
    if (tag.type === 'end') this.closeElement(tag.name);
    else this.openElement(tag, offset);
  }

  private openElement({ type, name, attributes }: Tag, offset: number): void {
    this.isInProlog = false;
    if (name === 'html') {
      this.root.attributes = { ...attributes, ...this.root.attributes };
      return;
    }
    this.flushText();
    const impliedEndTags = IMPLIED_END_TAGS.get(name);
    if (impliedEndTags) this.closeUnendedSiblings(impliedEndTags);

    const element = createElement(name, attributes, this.currentElement, this.baseOffset + offset);
    assertWithinLimit('nestingDepth', element.depth);
    this.currentElement = element;
    this.characterOffset = 0;
    this.handler.onElementStart(element);
    if (type === 'selfClosing' || VOID_ELEMENTS.has(name)) this.closeElementsThrough(element);
  }

  private closeElement(name: string): void {
    // Text after a premature </body> stays in the body, as in a browser.
    if (name === 'body' || name === 'html') return;
    let element: MarkupElement | null = this.currentElement;
    while (element && element.name !== name) element = element.parent;
    if (element) this.closeElementsThrough(element);
  }

  private closeUnendedSiblings(names: ReadonlySet<string>): void {
    for (let element = this.currentElement; element.parent; element = element.parent) {
      if (names.has(element.name)) this.closeElementsThrough(element);
      else if (element.name !== 'p' && BLOCK_ELEMENTS.has(element.name)) return;
    }
  }

  private closeElementsThrough(outermostElement: MarkupElement): void {
    this.flushText();
    this.characterOffset = 0;
    while (this.currentElement.parent && this.currentElement !== outermostElement.parent) {
      this.handler.onElementEnd(this.currentElement);
      this.currentElement = this.currentElement.parent;
    }
  }

  /** Reports a very long text, such as a book in one `pre`, in pieces that end at a line feed. */
  private flushCompleteLines(): void {
    const remainder = this.rawText.slice(this.rawText.lastIndexOf('\n') + 1);
    if (remainder === this.rawText) return;
    this.rawText = this.rawText.slice(0, this.rawText.length - remainder.length);
    this.flushText();
    this.rawText = remainder;
    this.textStart = this.textEnd - remainder.length;
  }

  private decodeRawText(): void {
    this.decodedText += this.rawText.includes('&') ? decodeHTML(this.rawText) : this.rawText;
    this.rawText = '';
  }

  private flushText(): void {
    if (this.textStart < 0) return;
    this.decodeRawText();
    // XML normalises line ends before CFI offsets are counted.
    const text = this.decodedText.includes('\r')
      ? this.decodedText.replace(/\r\n?/g, '\n')
      : this.decodedText;
    this.handler.onText({
      text,
      parent: this.currentElement,
      step: this.currentElement.childElementCount * 2 + 1,
      characterOffset: this.characterOffset,
      sourceOffset: this.baseOffset + this.textStart,
    });
    this.characterOffset += text.length;
    this.decodedText = '';
    this.textStart = -1;
  }
}
