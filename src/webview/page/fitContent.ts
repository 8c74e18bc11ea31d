/** Below this, a table or formula is too small to read, and its text wraps instead. */
const MIN_FONT_SIZE = 9;
const SHRINKABLE_SELECTOR = 'table:not(table table), math';

function measureInlineSize(element: Element, isVertical: boolean): number {
  const fragmentSizes = [...element.getClientRects()].map((rect) =>
    isVertical ? rect.height : rect.width,
  );
  return Math.max(...fragmentSizes, element.matches('math') ? element.scrollWidth : 0);
}

/** Shrinks tables and formulas that would otherwise run into the next page. */
export function fitWideContent(content: HTMLElement, isVertical: boolean): void {
  const elements = [...content.querySelectorAll<HTMLElement>(SHRINKABLE_SELECTOR)];
  if (elements.length === 0) return;
  for (const element of elements) {
    element.style.removeProperty('font-size');
    element.removeAttribute('data-wraps-anywhere');
  }

  // Every size is read before any is written, so that the chapter is laid out only twice.
  const availableSize = measureInlineSize(content, isVertical);
  const wideElements = elements.flatMap((element) => {
    const scale = availableSize / measureInlineSize(element, isVertical);
    if (scale >= 0.995) return [];
    return { element, fontSize: parseFloat(getComputedStyle(element).fontSize) * scale * 0.97 };
  });
  for (const { element, fontSize } of wideElements) {
    const isTable = element.matches('table');
    const fittedSize = isTable ? Math.max(fontSize, MIN_FONT_SIZE) : fontSize;
    element.style.setProperty('font-size', `${fittedSize}px`, 'important');
    element.toggleAttribute('data-wraps-anywhere', isTable);
  }
}
