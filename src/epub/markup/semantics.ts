import { type MarkupElement, splitTokens } from './nodes';

/** A longer text is prose that an unclosed or misused page marker encloses. */
const MAX_PAGE_NUMBER_LENGTH = 16;

const PAGE_NUMBER_CLASS_PATTERN = /(?:^|[\s-])page[-_]?(?:num|number|no)(?:\s|$)/i;
const NOTE_CLASS_PATTERN = /(?:^|\s)(?:foot|end|rear)-?note(?:\s|$)/i;
const NOTE_TYPE_PATTERN = /^(?:foot|end|rear)?note$/;

/** The element's `epub:type` values and DPUB-ARIA roles, without a prefix. */
export function getSemanticTypes({ attributes }: MarkupElement): string[] {
  if (attributes['epub:type'] === undefined && attributes.role === undefined) return [];
  return splitTokens(`${attributes['epub:type'] ?? ''} ${attributes.role ?? ''}`).map((type) =>
    type.replace(/^(?:doc-|\w+:)/, ''),
  );
}

export function isPageMarker(element: MarkupElement): boolean {
  const className = element.attributes.class;
  return (
    (className !== undefined && PAGE_NUMBER_CLASS_PATTERN.test(className)) ||
    getSemanticTypes(element).includes('pagebreak')
  );
}

/** Whether `text`, which is inside a page marker, is the printed edition's page number. */
export function isPageNumber(text: string): boolean {
  return text.trim().length <= MAX_PAGE_NUMBER_LENGTH;
}

/** Whether `element` holds the body of one footnote or endnote. */
export function isNote(element: MarkupElement): boolean {
  const className = element.attributes.class;
  return (
    (className !== undefined && element.name !== 'a' && NOTE_CLASS_PATTERN.test(className)) ||
    getSemanticTypes(element).some((type) => NOTE_TYPE_PATTERN.test(type))
  );
}
