import { createNameSet } from '../markup/elementNames';
import { isElement, type MarkupElement, type MarkupNode } from '../markup/nodes';
import type { Slice } from './loadSlices';

const VISUAL_ELEMENTS = createNameSet('img image math object svg');
const CONTAINER_ELEMENTS = createNameSet('html body article div main section');

export function hasContent(node: MarkupNode): boolean {
  if (!isElement(node)) return node.text.trim() !== '';
  return node.name !== 'head' && (VISUAL_ELEMENTS.has(node.name) || node.children.some(hasContent));
}

/**
 * Removes the rules and empty paragraphs at one edge of a chapter, which could fill a blank page.
 * On a fixed-layout page an empty element can be artwork, so it loses only its whitespace.
 */
export function trimEdge(slice: Slice, edge: 'start' | 'end', element = slice.root): void {
  const { children } = element;
  const start = edge === 'start' ? Math.max(children.findIndex(hasContent), 0) : 0;
  const end = edge === 'end' ? children.findLastIndex(hasContent) + 1 : children.length;
  const content = children.slice(start, end);
  element.children = slice.document.fixedLayout
    ? [...removeText(children.slice(0, start)), ...content, ...removeText(children.slice(end))]
    : content;
  const child = content.at(edge === 'start' ? 0 : -1);
  if (child && isElement(child) && CONTAINER_ELEMENTS.has(child.name)) trimEdge(slice, edge, child);
}

function removeText(nodes: MarkupNode[]): MarkupElement[] {
  const elements = nodes.filter(isElement);
  for (const element of elements) element.children = removeText(element.children);
  return elements;
}
