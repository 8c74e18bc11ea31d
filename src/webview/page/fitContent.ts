import { FIXED_PAGE_ELEMENT } from '@/epub/styles/namespace';

/** Below this, a table is too small to read, and its words break instead. */
const MIN_TABLE_FONT_SIZE = 9;
/** Spacing and borders do not shrink with the font. */
const SAFETY_FACTOR = 0.97;
const SHRINKABLE_SELECTOR = 'table:not(table table), math, h1, h2, h3';

/** Returns the size of the element's box, or of its content where that overflows the box. */
function measureInlineSizes(element: Element, isVertical: boolean) {
  const [rect] = element.getClientRects();
  const boxSize = (isVertical ? rect?.height : rect?.width) ?? 0;
  const overflow = isVertical
    ? element.scrollHeight - element.clientHeight
    : element.scrollWidth - element.clientWidth;
  // The scroll size of a table that is split over pages spans all of them.
  return { boxSize, contentSize: boxSize + (element.matches('table') ? 0 : overflow) };
}

/** Shrinks each table, formula and heading that would otherwise run off its page. */
export function fitWideContent(content: HTMLElement, isVertical: boolean): void {
  const elements = [...content.querySelectorAll<HTMLElement>(SHRINKABLE_SELECTOR)].filter(
    (element) => !element.closest(FIXED_PAGE_ELEMENT),
  );
  for (const element of elements) element.removeAttribute('data-fitted');

  // Every size is read before any is written, so that the chapter is laid out at most twice.
  const wideElements = elements.flatMap((element) => {
    const { boxSize, contentSize } = measureInlineSizes(element, isVertical);
    const container = element.parentElement?.closest('div, p, li, dd, blockquote, figure, section');
    const containerSize = measureInlineSizes(container ?? content, isVertical).boxSize;
    const scale = Math.min(boxSize, containerSize) / contentSize;
    if (!(scale < 0.99)) return [];
    return {
      element,
      fontSize: parseFloat(getComputedStyle(element).fontSize) * scale * SAFETY_FACTOR,
    };
  });
  for (const { element, fontSize } of wideElements) {
    const minFontSize = element.matches('table') ? MIN_TABLE_FONT_SIZE : 0;
    element.style.setProperty('--fitted-size', `${Math.max(fontSize, minFontSize)}px`);
    element.setAttribute('data-fitted', '');
  }
}
