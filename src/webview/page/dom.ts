export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

export function createTextRange(node: Text, start: number, end: number): Range {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return range;
}

export function hasArea(rect: DOMRect): boolean {
  return rect.width > 0 && rect.height > 0;
}
