import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

import { assertWithinLimit } from '../limits';
import type { TimeSlicer } from '../TimeSlicer';
import { BLOCK_ELEMENTS, createNameSet, VOID_ELEMENTS } from './elementNames';
import type { MarkupElement, MarkupText } from './nodes';

export interface MarkupHandler {
  onElementStart(element: MarkupElement): void;
  onElementEnd(element: MarkupElement): void;
  onText(node: MarkupText): void;
}

/** The parser's state before a start tag, from which parsing can resume. */
export interface Checkpoint {
  sourceOffset: number;
  /** The open elements, from the root down. */
  ancestors: Pick<MarkupElement, 'name' | 'attributes' | 'childElementCount'>[];
}

const WRITE_LENGTH = 16 * 1024;

const CELLS = createNameSet('td th');
const DEFINITIONS = createNameSet('dd dt');
/** For a start tag, the elements that it closes in markup that omits end tags. */
const IMPLIED_END_TAGS = new Map([
  ['body', createNameSet('head')],
  ['p', createNameSet('p')],
  ['li', createNameSet('li')],
  ['tr', createNameSet('td th tr')],
  ['td', CELLS],
  ['th', CELLS],
  ['dd', DEFINITIONS],
  ['dt', DEFINITIONS],
]);

export function createCheckpoint(element: MarkupElement): Checkpoint {
  const ancestors: Checkpoint['ancestors'] = [];
  for (let child = element; child.parent; child = child.parent) {
    const { name, attributes } = child.parent;
    ancestors.unshift({ name, attributes, childElementCount: child.step / 2 - 1 });
  }
  return { sourceOffset: element.sourceOffset, ancestors };
}

const DOCUMENT_START: Checkpoint = {
  sourceOffset: 0,
  ancestors: [{ name: 'html', attributes: {}, childElementCount: 0 }],
};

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
  private characterOffset = 0;

  /** `source` is the document's text from `checkpoint.sourceOffset` on. */
  constructor(source: string, handler: MarkupHandler, checkpoint = DOCUMENT_START) {
    this.source = source;
    this.handler = handler;
    this.hasUnclosedTitle =
      source.slice(0, WRITE_LENGTH).includes('<title>') && !source.includes('</title');
    this.baseOffset = checkpoint.sourceOffset;
    this.isInProlog = checkpoint === DOCUMENT_START;
    const openElements: MarkupElement[] = [];
    for (const { name, attributes, childElementCount } of checkpoint.ancestors) {
      const element = createElement(name, attributes, openElements.at(-1) ?? null, 0);
      element.childElementCount = childElementCount;
      if (element.parent) element.step = (element.parent.childElementCount += 1) * 2;
      openElements.push(element);
    }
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
      this.tokenizer.write(this.source.slice(start, this.writtenLength));
      onProgress?.(this.writtenLength / targetLength);
      await slicer.yieldIfNeeded();
    }
    this.flushText();
  }

  ontext(start: number, end: number): void {
    if (this.isInProlog) return;
    if (this.textStart < 0) this.textStart = start;
    this.rawText += this.source.slice(start, end);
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
    element.step = (parent.childElementCount += 1) * 2;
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

function createElement(
  name: string,
  attributes: Record<string, string>,
  parent: MarkupElement | null,
  sourceOffset: number,
): MarkupElement {
  const depth = parent ? parent.depth + 1 : 0;
  return {
    name,
    attributes,
    parent,
    depth,
    step: 0,
    sourceOffset,
    childElementCount: 0,
    children: [],
  };
}
