import { BLOCK_ELEMENTS } from '../markup/elementNames';
import {
  findClosest,
  getTextContent,
  isElement,
  type MarkupElement,
  type MarkupNode,
} from '../markup/nodes';
import { getSemanticTypes, isNote } from '../markup/semantics';
import { findChildIndex } from './findChildIndex';

const NOTE_REFERENCE_CLASS_PATTERN = /fnanchor|note[-_]?(?:ref|anchor|link|call)|fnref/i;
const BRACKETED_MARKER_PATTERN = /^(?:[[({]\w{1,4}[\])}]|[*†‡§]+)$/;
const MAX_SUPERSCRIPT_MARKER_LENGTH = 5;

/** Recognises a link to a note by its type or class, or as a raised or bracketed marker in a line. */
export function isNoteReference(link: MarkupElement): boolean {
  if (getSemanticTypes(link).includes('noteref')) return true;
  if (NOTE_REFERENCE_CLASS_PATTERN.test(link.attributes.class ?? '')) return true;

  const marker = getTextContent(link).trim();
  if (marker === '') return false;
  const isRaised =
    link.parent?.name === 'sup' ||
    link.children.some((child) => isElement(child) && child.name === 'sup');
  const isMarker = isRaised
    ? marker.length <= MAX_SUPERSCRIPT_MARKER_LENGTH
    : BRACKETED_MARKER_PATTERN.test(marker);
  // The same marker at the start of a note links back to the text.
  return isMarker && !startsBlock(link) && !findClosest(link, isNote);
}

function startsBlock(element: MarkupElement): boolean {
  for (let node = element; node.parent && !BLOCK_ELEMENTS.has(node.name); node = node.parent) {
    for (let index = findChildIndex(node) - 1; index >= 0; index--) {
      if (getTextContent(node.parent.children[index] as MarkupNode).trim() !== '') return false;
    }
  }
  return true;
}
