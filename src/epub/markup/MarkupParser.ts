import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

import { assertWithinLimit } from '../limits';
import type { TimeSlicer } from '../TimeSlicer';
import { DOCUMENT_START, restoreAncestors } from './checkpoints';
import { BLOCK_ELEMENTS, IMPLIED_END_TAGS, VOID_ELEMENTS } from './elementNames';
import { createElement, type MarkupElement, type MarkupText } from './nodes';

export interface MarkupHandler {
  onElementStart(element: MarkupElement): void;
  onElementEnd(element: MarkupElement): void;
  onText(node: MarkupText): void;
}

const WRITE_LENGTH = 16 * 1024;
const MAX_TEXT_NODE_LENGTH = WRITE_LENGTH;

/**
 * Reports the nodes of an XML document with their CFI steps, and tolerates markup that is not well
 * formed. htmlparser2's own Parser cannot resume mid-document, and its HTML repairs would change
 * the steps of valid XHTML, so only its tokenizer is used.
 *
 * The root is always an `html` element, implied when the source has none. Names are lower-case, and
 * element names lose their namespace prefix.
 */
export class MarkupParser implements TokenizerCallbacks {
  readonly root: MarkupElement;
  currentElement: MarkupElement;

  private readonly tokenizer = new Tokenizer(
    { decodeEntities: false, recognizeSelfClosing: true, recognizeCDATA: true },
    this,
  );
  private readonly source: string;
  private readonly baseOffset: number;
  private readonly handler: MarkupHandler;
  private readonly hasUnclosedTitle: boolean;
  private writtenLength = 0;
  private isInProlog: boolean;
  private tagName = '';
  private tagStart = 0;
  private attributes: Record<string, string> = {};
  private attributeName = '';
  private attributeValue = '';
  private rawText = '';
  private decodedText = '';
  private textStart = -1;
  private textEnd = 0;
  private characterOffset = 0;

  /** `source` is the document's text from `checkpoint.sourceOffset` on. */
  constructor(source: string, handler: MarkupHandler, checkpoint = DOCUMENT_START) {
    this.source = source;
    this.handler = handler;
    this.hasUnclosedTitle =
      source.slice(0, WRITE_LENGTH).includes('<title>') && !source.includes('</title');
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
    while (this.writtenLength < targetLength) {
      const start = this.writtenLength;
      this.writtenLength = Math.min(start + WRITE_LENGTH, targetLength);
      const part = this.source.slice(start, this.writtenLength);
      this.tokenizer.write(part);
      if (this.rawText.length > MAX_TEXT_NODE_LENGTH && part.includes('\n'))
        this.flushCompleteLines();
      onProgress?.(this.writtenLength / targetLength);
      await slicer.yieldIfNeeded();
    }
    this.flushText();
  }

  ontext(start: number, end: number): void {
    if (this.isInProlog) return;
    if (this.textStart < 0) this.textStart = start;
    this.rawText += this.source.slice(start, end);
    this.textEnd = end;
  }

  oncdata(start: number, end: number, delimiterLength: number): void {
    if (this.textStart < 0) this.textStart = start - '<![CDATA['.length;
    this.decodeRawText();
    this.decodedText += this.source.slice(start, end - delimiterLength);
  }

  onopentagname(start: number, end: number): void {
    this.tagName = this.readTagName(start, end);
    this.tagStart = start - 1;
    this.attributes = {};
  }

  onattribname(start: number, end: number): void {
    this.attributeName = this.source.slice(start, end).toLowerCase();
    this.attributeValue = '';
  }

  onattribdata(start: number, end: number): void {
    this.attributeValue += this.source.slice(start, end);
  }

  onattribend(): void {
    const value = this.attributeValue;
    this.attributes[this.attributeName] = value.includes('&') ? decodeHTMLAttribute(value) : value;
  }

  onopentagend(): void {
    this.openElement(VOID_ELEMENTS.has(this.tagName));
  }

  onselfclosingtag(): void {
    this.openElement(true);
  }

  onclosetag(start: number, end: number): void {
    const name = this.readTagName(start, end);
    // Text after a premature </body> stays in the body, as in a browser.
    if (name === 'body' || name === 'html') return;
    let element: MarkupElement | null = this.currentElement;
    while (element && element.name !== name) element = element.parent;
    if (element) this.closeElementsThrough(element);
  }

  /** In a foreign context the tokenizer reads no element as raw text, which would run to the end. */
  isInForeignContext(): boolean {
    return this.hasUnclosedTitle;
  }

  // Entities are decoded per text node, and the remaining tokens are not content.
  onattribentity(): void {}
  ontextentity(): void {}
  oncomment(): void {}
  ondeclaration(): void {}
  onprocessinginstruction(): void {}
  onend(): void {}

  private readTagName(start: number, end: number): string {
    const name = this.source.slice(start, end).toLowerCase();
    return name.includes(':') ? name.slice(name.indexOf(':') + 1) : name;
  }

  private openElement(isEmpty: boolean): void {
    this.isInProlog = false;
    if (this.tagName === 'html') {
      this.root.attributes = { ...this.attributes, ...this.root.attributes };
      return;
    }
    this.flushText();
    const impliedEndTags = IMPLIED_END_TAGS.get(this.tagName);
    if (impliedEndTags) this.closeUnendedSiblings(impliedEndTags);

    const parent = this.currentElement;
    const sourceOffset = this.baseOffset + this.tagStart;
    const element = createElement(this.tagName, this.attributes, parent, sourceOffset);

    assertWithinLimit('nestingDepth', element.depth);
    this.currentElement = element;
    this.characterOffset = 0;
    this.handler.onElementStart(element);
    if (isEmpty) this.closeElementsThrough(element);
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
      ? this.decodedText.replaceAll('\r\n', '\n').replaceAll('\r', '\n')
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
