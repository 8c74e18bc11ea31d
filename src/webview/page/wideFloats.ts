import { FIXED_PAGE_ELEMENT } from '@/epub/styles/namespace';

/** Beside a wider float, a phone's line holds only a few letters. */
const MAX_FLOAT_FRACTION = 0.55;
const FLOATABLE_SELECTOR = 'img, div, figure, aside';

/** Puts each float that leaves too little room for text on a line of its own. */
export function unfloatWideElements(content: HTMLElement): void {
  const elements = [...content.querySelectorAll<HTMLElement>(FLOATABLE_SELECTOR)];
  for (const element of elements) element.removeAttribute('data-unfloated');

  const wideElements = elements.filter((element) => {
    if (getComputedStyle(element).float === 'none' || element.closest(FIXED_PAGE_ELEMENT))
      return false;
    const container = element.parentElement?.closest('p, div, section') ?? content;
    const [elementWidth = 0, lineWidth = 0] = [element, container].map(
      (box) => box.getClientRects()[0]?.width,
    );
    return elementWidth > lineWidth * MAX_FLOAT_FRACTION;
  });
  for (const element of wideElements) element.setAttribute('data-unfloated', '');
}
