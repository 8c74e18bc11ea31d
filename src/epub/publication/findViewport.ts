import { hasContent } from '../content/trimEdges';
import { NON_CONTENT_ELEMENTS } from '../markup/elementNames';
import {
  findElements,
  findElementsByName,
  getImageUrl,
  isElement,
  type MarkupElement,
  type MarkupNode,
} from '../markup/nodes';
import type { Viewport } from '../storedBook';

/**
 * Returns the size in a pre-paginated page's viewport `meta`. Returns undefined when there is none,
 * for an empty page, and for a page of one image and no text, which scales by the image's own size.
 */
export function findViewport(root: MarkupElement): Viewport | undefined {
  const imageCount = findElements(root, (element) => getImageUrl(element) !== undefined).length;
  if (!hasContent(root) || (imageCount === 1 && !hasText(root))) return undefined;

  const meta = findElementsByName(root, 'meta').find(
    ({ attributes }) => attributes.name === 'viewport',
  );
  const content = meta?.attributes.content ?? '';
  const width = Number(/\bwidth\s*=\s*(\d{1,5})/.exec(content)?.[1]);
  const height = Number(/\bheight\s*=\s*(\d{1,5})/.exec(content)?.[1]);
  return width > 0 && height > 0 ? { width, height } : undefined;
}

function hasText(node: MarkupNode): boolean {
  if (!isElement(node)) return node.text.trim() !== '';
  return !NON_CONTENT_ELEMENTS.has(node.name) && node.children.some(hasText);
}
