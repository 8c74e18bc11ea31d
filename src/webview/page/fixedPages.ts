import { BACKGROUND_IMAGE_PROPERTY, FIXED_PAGE_ELEMENT } from '@/epub/styles/namespace';

export function isFixedPage(node: Node): node is HTMLElement {
  return node instanceof HTMLElement && node.localName === FIXED_PAGE_ELEMENT;
}

export function findFixedPages(content: HTMLElement): HTMLElement[] {
  return [...content.children].filter(isFixedPage);
}

/** Scales the viewport of each fixed-layout page to the largest size that its column holds. */
export function scaleFixedPages(content: HTMLElement): void {
  const scaledPages = findFixedPages(content).map((page) => {
    const { offsetWidth, offsetHeight } = page.firstElementChild as HTMLElement;
    const scale = Math.min(page.offsetWidth / offsetWidth, page.offsetHeight / offsetHeight);
    return { page, scale };
  });
  for (const { page, scale } of scaledPages) page.style.setProperty('--scale', String(scale));
}

/** Lists the elements of a fixed-layout page to which the book's CSS gives a background image. */
export function findBackgrounds(page: HTMLElement) {
  return [...page.querySelectorAll<HTMLElement>('*')].flatMap((element) => {
    const value = getComputedStyle(element).getPropertyValue(BACKGROUND_IMAGE_PROPERTY).trim();
    return value ? { element, imagePath: decodeURIComponent(value.slice(1, -1)) } : [];
  });
}
