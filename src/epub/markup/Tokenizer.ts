import { decodeHTMLAttribute } from 'entities/decode';

/** Names are lower-case, and `name` has no namespace prefix. Equal tags share one object. */
export interface Tag {
  type: 'start' | 'selfClosing' | 'end';
  name: string;
  attributes: Record<string, string>;
  length: number;
}

export interface TokenHandler {
  onTag(tag: Tag, offset: number): void;
  /** The range holds undecoded text. One text can arrive as several ranges. */
  onText(start: number, end: number): void;
  onCdata(text: string, offset: number): void;
}

const TAG_NAME_PATTERN = /<(\/?)([a-z][^\s/>]*)/iy;
const ATTRIBUTE_PATTERN = /[\s/]*([^\s/>][^\s/>=]*)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]*)))?/y;
/** The content of these elements is text, whatever markup it resembles. */
const RAW_TEXT_END_PATTERNS = new Map([
  ['script', /<\/(?:\w+:)?script/gi],
  ['style', /<\/(?:\w+:)?style/gi],
]);
const MAX_CACHED_TAG_LENGTH = 200;
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';

/**
 * Splits markup into tags and text. Hermes interprets JavaScript, so a library that visits each
 * character takes twice as long as inflating the book; this one skips ahead with native searches.
 */
export class Tokenizer {
  offset = 0;

  private readonly source: string;
  private readonly handler: TokenHandler;
  /** By source text. Dense markup, such as MathML or ruby, repeats a few tags. */
  private readonly tags = new Map<string, Tag>();
  /** The next `<` and `>`. They are kept, because a search for either can cover the whole source. */
  private textEnd = -1;
  private tagEnd = -1;

  constructor(source: string, handler: TokenHandler) {
    this.source = source;
    this.handler = handler;
  }

  /** Reports the tokens that start before `endOffset`. Text is cut there, and other tokens are not. */
  readUntil(endOffset: number): void {
    while (this.offset < endOffset) {
      const start = this.offset;
      if (this.textEnd < start) this.textEnd = this.findIndex('<', start);
      if (this.textEnd === start) {
        this.readMarkup(start);
      } else {
        this.offset = Math.min(this.textEnd, endOffset);
        this.handler.onText(start, this.offset);
      }
    }
  }

  private readMarkup(start: number): void {
    const { source } = this;
    const nextCharacter = source.charAt(start + 1);
    if (nextCharacter === '!' || nextCharacter === '?') return this.readDeclaration(start);

    const tag = this.readTag(start);
    if (!tag) {
      this.offset = start + 1;
      return this.handler.onText(start, this.offset);
    }
    this.offset = start + tag.length;
    // A tag that the end of the source truncates is dropped.
    if (this.offset > source.length) return;
    this.handler.onTag(tag, start);

    const endPattern = tag.type === 'start' && RAW_TEXT_END_PATTERNS.get(tag.name);
    if (!endPattern) return;
    endPattern.lastIndex = this.offset;
    this.textEnd = endPattern.exec(source)?.index ?? source.length;
  }

  /** Of comments, processing instructions, the doctype and CDATA, only the last is content. */
  private readDeclaration(start: number): void {
    const isCdata = this.source.startsWith(CDATA_START, start);
    let delimiter = isCdata ? CDATA_END : '>';
    if (this.source.startsWith('<!--', start)) delimiter = '-->';
    const end = this.findIndex(delimiter, start);
    this.offset = end + delimiter.length;
    if (isCdata) this.handler.onCdata(this.source.slice(start + CDATA_START.length, end), start);
  }

  /** Returns null when the `<` at `start` is text. */
  private readTag(start: number): Tag | null {
    if (this.tagEnd < start) this.tagEnd = this.findIndex('>', start);
    const text =
      this.tagEnd - start < MAX_CACHED_TAG_LENGTH ? this.source.slice(start, this.tagEnd + 1) : '';
    const cachedTag = this.tags.get(text);
    if (cachedTag) return cachedTag;

    const tag = this.parseTag(start);
    // A tag is longer than `text` when an attribute's value holds a ">".
    if (tag?.length === text.length) this.tags.set(text, tag);
    return tag;
  }

  private parseTag(start: number): Tag | null {
    const { source } = this;
    TAG_NAME_PATTERN.lastIndex = start;
    const nameMatch = TAG_NAME_PATTERN.exec(source);
    if (!nameMatch) return null;

    const attributes: Tag['attributes'] = {};
    let attributesEnd = (ATTRIBUTE_PATTERN.lastIndex = TAG_NAME_PATTERN.lastIndex);
    for (
      let match = ATTRIBUTE_PATTERN.exec(source);
      match;
      match = ATTRIBUTE_PATTERN.exec(source)
    ) {
      const value = match[2] ?? match[3] ?? match[4] ?? '';
      attributes[(match[1] ?? '').toLowerCase()] = value.includes('&')
        ? decodeHTMLAttribute(value)
        : value;
      attributesEnd = ATTRIBUTE_PATTERN.lastIndex;
    }
    const end = this.findIndex('>', attributesEnd);
    const startType = source.slice(attributesEnd, end).includes('/') ? 'selfClosing' : 'start';
    const qualifiedName = (nameMatch[2] ?? '').toLowerCase();
    return {
      type: nameMatch[1] ? 'end' : startType,
      name: qualifiedName.slice(qualifiedName.indexOf(':') + 1),
      attributes,
      length: end + 1 - start,
    };
  }

  /** Returns the length of the source when `text` does not occur. */
  private findIndex(text: string, start: number): number {
    const index = this.source.indexOf(text, start);
    return index < 0 ? this.source.length : index;
  }
}
