import type { ChapterKind } from '@contracts/chapter';

import {
  createNameSet,
  HEADING_ELEMENTS,
  NON_CONTENT_ELEMENTS,
  RUBY_TEXT_ELEMENTS,
} from '../markup/elementNames';
import type { MarkupElement } from '../markup/nodes';
import { getSemanticTypes, isPageMarker } from '../markup/semantics';
import { findDivisionType } from './divisionTypes';

/** A span of the book whose markup declares what it is. */
export interface Division {
  type: string;
  kind: ChapterKind;
  /** Shown as the title when the span has no heading. */
  title: string;
}

/** What the ancestors of a node say about it. */
export interface ScanContext {
  isSkipped: boolean;
  isPageMarker: boolean;
  isCaption: boolean;
  isLink: boolean;
  headingElement: MarkupElement | null;
  division: Division | null;
}

export const ROOT_CONTEXT: ScanContext = {
  isSkipped: false,
  isPageMarker: false,
  isCaption: false,
  isLink: false,
  headingElement: null,
  division: null,
};

const SKIPPED_CONTEXT: ScanContext = { ...ROOT_CONTEXT, isSkipped: true };

const SECTIONING_ELEMENTS = createNameSet('article body div nav section');
/** Inside these, an epigraph or a list of notes belongs to the chapter. */
const CHAPTER_TYPES = createNameSet('chapter prologue epilogue');

/** Returns `parent` itself when `element` changes nothing, which is the common case. */
export function deriveContext(parent: ScanContext, element: MarkupElement): ScanContext {
  const { name, attributes } = element;
  if (parent.isSkipped) return parent;
  if (NON_CONTENT_ELEMENTS.has(name) || RUBY_TEXT_ELEMENTS.has(name)) return SKIPPED_CONTEXT;

  let context = parent;
  if (HEADING_ELEMENTS.has(name)) context = { ...context, headingElement: element };
  else if (name === 'a' && attributes.href) context = { ...context, isLink: true };
  if (name === 'br' || (!attributes.class && !attributes['epub:type'] && !attributes.role))
    return context;

  if (isPageMarker(element)) context = { ...context, isPageMarker: true };
  if (context.headingElement && attributes.class?.includes('caption')) {
    context = { ...context, isCaption: true };
  }
  if (SECTIONING_ELEMENTS.has(name) && !CHAPTER_TYPES.has(parent.division?.type ?? '')) {
    const division = findDivisionType(getSemanticTypes(element));
    if (division) context = { ...context, division: { ...division } };
  }
  return context;
}
