import type { MarkupElement } from '../markup/nodes';
import { findFirstIndex } from './findFirstIndex';

/** The index of `element` among its parent's children, which can number tens of thousands. */
export function findChildIndex(element: MarkupElement): number {
  return findFirstIndex(element.parent?.children ?? [], (sibling) => sibling.step >= element.step);
}
