import { createElement, type MarkupElement } from './nodes';

/** The parser's state before a start tag, from which parsing can resume. */
export interface Checkpoint {
  sourceOffset: number;
  /** The open elements, from the root down. */
  ancestors: Pick<MarkupElement, 'name' | 'attributes' | 'childElementCount'>[];
}

export function createCheckpoint(element: MarkupElement): Checkpoint {
  const ancestors: Checkpoint['ancestors'] = [];
  for (let child = element; child.parent; child = child.parent) {
    const { name, attributes } = child.parent;
    ancestors.unshift({ name, attributes, childElementCount: child.step / 2 - 1 });
  }
  return { sourceOffset: element.sourceOffset, ancestors };
}

export const DOCUMENT_START: Checkpoint = {
  sourceOffset: 0,
  ancestors: [{ name: 'html', attributes: {}, childElementCount: 0 }],
};

/** Recreates the open elements of `checkpoint`, from the root down. */
export function restoreAncestors({ ancestors }: Checkpoint): MarkupElement[] {
  const elements: MarkupElement[] = [];
  for (const { name, attributes, childElementCount } of ancestors) {
    const element = createElement(name, attributes, elements.at(-1) ?? null, 0);
    element.childElementCount = childElementCount;
    elements.push(element);
  }
  return elements;
}
