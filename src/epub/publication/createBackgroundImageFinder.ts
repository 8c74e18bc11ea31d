import { decodeText } from '../archive/decodeText';
import type { Archive } from '../archive/openArchive';
import { resolveReference } from '../archive/paths';
import { findElements, getImageUrl, getTextContent, type MarkupElement } from '../markup/nodes';
import { memoize } from '../memoize';
import { findDeclarations } from '../styles/findDeclarations';
import { type Declaration, parseRules, type Rule } from '../styles/parseRules';
import type { TimeSlicer } from '../TimeSlicer';

const URL_PATTERN = /url\(\s*["']?([^"')]+)/;
/** Matching rules to elements costs the product of the two counts, and a page's frame comes first. */
const MAX_ELEMENT_COUNT = 20;

/**
 * Returns a function that resolves with the archive path of a page's CSS background image, or with
 * null when the page has none or has an image in its markup.
 */
export function createBackgroundImageFinder(archive: Archive, slicer: TimeSlicer) {
  const readStylesheet = memoize(async (path: string) => {
    const bytes = await archive.readOptionalEntry(path, slicer);
    return bytes ? parseBackgroundRules(await decodeText(bytes, slicer)) : [];
  });

  return async (root: MarkupElement, documentPath: string): Promise<string | null> => {
    const elements = findElements(root, () => true);
    if (elements.some(getImageUrl)) return null;

    const embeddedCss = elements.filter(({ name }) => name === 'style').map(getTextContent);
    const stylesheets = [{ path: documentPath, rules: parseBackgroundRules(embeddedCss.join('')) }];
    for (const { attributes } of elements.filter(({ name }) => name === 'link')) {
      const path = resolveReference(attributes.href ?? '', documentPath)?.path;
      if (path && attributes.rel === 'stylesheet')
        stylesheets.push({ path, rules: await readStylesheet(path) });
    }

    const frames = elements
      .filter(({ name }) => name === 'body' || name === 'div')
      .slice(0, MAX_ELEMENT_COUNT);
    const imagePaths = stylesheets.flatMap(({ path, rules }) =>
      frames.map((frame) => findImagePath(frame, rules, path)),
    );
    return imagePaths.find((path) => path && archive.getByteCount(path) !== null) ?? null;
  };
}

function isBackgroundImage([property, value]: Declaration): boolean {
  return property.startsWith('background') && URL_PATTERN.test(value);
}

function parseBackgroundRules(css: string): Rule[] {
  return parseRules(css).filter(({ declarations }) => declarations.some(isBackgroundImage));
}

function findImagePath(element: MarkupElement, rules: Rule[], basePath: string) {
  const [, value = ''] = findDeclarations(element, rules).findLast(isBackgroundImage) ?? [];
  const url = URL_PATTERN.exec(value)?.[1];
  return url && resolveReference(url, basePath)?.path;
}
