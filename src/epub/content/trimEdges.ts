import { createNameSet } from '../markup/elementNames';
import { isElement, type MarkupElement, type MarkupNode } from '../markup/nodes';

const VISUAL_ELEMENTS = createNameSet('img image math object svg');
const CONTAINER_ELEMENTS = createNameSet('html body article div main section');

export function hasContent(node: MarkupNode): boolean {
  if (!isElement(node)) return node.text.trim() !== '';
  return node.name !== 'head' && (VISUAL_ELEMENTS.has(node.name) || node.children.some(hasContent));
}

/** Removes the rules and empty paragraphs at one edge of a chapter, which could fill a blank page. */
export function trimEdge(element: MarkupElement, edge: 'start' | 'end'): void {
  const { children } = element;
  element.children =
    edge === 'start'
      ? children.slice(Math.max(children.findIndex(hasContent), 0))
      : children.slice(0, children.findLastIndex(hasContent) + 1);
  const child = element.children.at(edge === 'start' ? 0 : -1);
  if (child && isElement(child) && CONTAINER_ELEMENTS.has(child.name)) trimEdge(child, edge);
}
