import { hasArea } from './dom';

function isBesideFirstLine(dropCap: Element, paragraph: Element): boolean {
  const remainder = new Range();
  remainder.selectNodeContents(paragraph);
  remainder.setStartAfter(dropCap);
  const firstLine = [...remainder.getClientRects()].find(hasArea);
  return !firstLine || dropCap.getBoundingClientRect().bottom >= firstLine.top;
}

/**
 * A floated drop cap that is taller than the rest of its page moves to the next page alone. This
 * moves the start of its paragraph with it. `orphans` cannot, as it yields to a preceding heading.
 */
export function keepDropCapsWithText(content: HTMLElement): void {
  for (const element of content.querySelectorAll('p > :first-child')) {
    const paragraph = element.parentElement;
    const isLeading = !element.previousSibling?.textContent?.trim();
    if (!paragraph || !isLeading || getComputedStyle(element).float === 'none') continue;
    paragraph.style.breakBefore = '';
    if (!isBesideFirstLine(element, paragraph)) paragraph.style.breakBefore = 'column';
  }
}
