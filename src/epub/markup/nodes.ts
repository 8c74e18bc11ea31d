export interface MarkupElement {
  name: string;
  attributes: Record<string, string>;
  parent: MarkupElement | null;
  depth: number;
  /** CFI step: 2 for the first child element of `parent`, 4 for the second. */
  step: number;
  sourceOffset: number;
  /** Counts the child elements in the source so far, which `children` may not all hold. */
  childElementCount: number;
  children: MarkupNode[];
}

export interface MarkupText {
  text: string;
  parent: MarkupElement;
  /** CFI step: 1 before the first child element of `parent`, 3 after it. */
  step: number;
  /** Where `text` starts in the character data at `step`; above 0 when a chapter starts in it. */
  characterOffset: number;
  sourceOffset: number;
}

export type MarkupNode = MarkupElement | MarkupText;

/** Creates the next child element of `parent`, without adding it to `parent.children`. */
export function createElement(
  name: string,
  attributes: Record<string, string>,
  parent: MarkupElement | null,
  sourceOffset: number,
): MarkupElement {
  const depth = parent ? parent.depth + 1 : 0;
  const step = parent ? ++parent.childElementCount * 2 : 0;
  return {
    name,
    attributes,
    parent,
    depth,
    step,
    sourceOffset,
    childElementCount: 0,
    children: [],
  };
}

export function isElement(node: MarkupNode): node is MarkupElement {
  return 'name' in node;
}

export function getChildElements(parent: MarkupElement | undefined, name: string): MarkupElement[] {
  return parent?.children.filter(isElement).filter((child) => child.name === name) ?? [];
}

/** Returns the descendants of `root` that satisfy `predicate`, in document order. */
export function findElements(
  root: MarkupElement,
  predicate: (element: MarkupElement) => boolean,
): MarkupElement[] {
  const matches: MarkupElement[] = [];
  const visitNode = (node: MarkupNode) => {
    if (!isElement(node)) return;
    if (predicate(node)) matches.push(node);
    node.children.forEach(visitNode);
  };
  root.children.forEach(visitNode);
  return matches;
}

export function findElementsByName(root: MarkupElement, name: string): MarkupElement[] {
  return findElements(root, (element) => element.name === name);
}

/** Returns the nearest of `element` and its ancestors that satisfies `predicate`. */
export function findClosest(
  element: MarkupElement | null,
  predicate: (element: MarkupElement) => boolean,
): MarkupElement | null {
  while (element && !predicate(element)) element = element.parent;
  return element;
}

export function getTextContent(node: MarkupNode): string {
  if (!isElement(node)) return node.text;
  return node.name === 'br' ? '\n' : node.children.map(getTextContent).join('');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function splitTokens(attributeValue: string | undefined): string[] {
  return attributeValue?.match(/\S+/g) ?? [];
}

/** The URL that an `img`, an SVG `image` or an `object` displays. */
export function getImageUrl({ name, attributes }: MarkupElement): string | undefined {
  if (name === 'img') return attributes.src;
  if (name === 'image') return attributes['xlink:href'] ?? attributes.href ?? attributes.src;
  return name === 'object' && attributes.type?.startsWith('image/') ? attributes.data : undefined;
}
