import type { Archive } from '../archive/openArchive';
import { type Reference, resolveReference } from '../archive/paths';
import { RUBY_TEXT_ELEMENTS } from '../markup/elementNames';
import {
  collapseWhitespace,
  findElements,
  findElementsByName,
  getChildElements,
  getTextContent,
  isElement,
  type MarkupElement,
  type MarkupNode,
} from '../markup/nodes';
import { readEntryTree } from '../markup/parseTree';
import { getSemanticTypes } from '../markup/semantics';
import type { TimeSlicer } from '../TimeSlicer';
import type { Landmark, ManifestItem, PackageDocument } from './readPackage';

export interface NavigationEntry {
  label: string;
  depth: number;
  /** Null for a heading that groups other entries. */
  target: Reference | null;
}

export interface Navigation {
  entries: NavigationEntry[];
  landmarks: Landmark[];
}

/** Reads the EPUB 3 navigation document, or the EPUB 2 NCX when that has no entries. */
export async function readNavigation(
  archive: Archive,
  { manifest, guide }: PackageDocument,
  slicer: TimeSlicer,
): Promise<Navigation> {
  const readDocument = async (predicate: (item: ManifestItem) => boolean) => {
    const path = manifest.find(predicate)?.path;
    const root = path && (await readEntryTree(archive, path, slicer));
    return root ? { root, path } : null;
  };

  const nav = await readDocument((item) => item.properties.includes('nav'));
  const landmarks = [...(nav ? readLandmarks(nav.root, nav.path) : []), ...guide];
  const entries = nav ? readNavEntries(nav.root, nav.path) : [];
  if (entries.length > 0) return { entries, landmarks };

  const ncx = await readDocument((item) => /ncx/.test(item.mediaType) || /\.ncx$/i.test(item.path));
  return { entries: ncx ? readNcxEntries(ncx.root, ncx.path) : [], landmarks };
}

function findNav(root: MarkupElement, type: string): MarkupElement | undefined {
  return findElementsByName(root, 'nav').find((nav) => getSemanticTypes(nav).includes(type));
}

function readNavEntries(root: MarkupElement, path: string): NavigationEntry[] {
  const nav = findNav(root, 'toc') ?? findElementsByName(root, 'nav')[0];
  return (nav ? findElementsByName(nav, 'li') : []).map((item) => {
    const ownContent = { ...item, children: item.children.filter((child) => !isList(child)) };
    const link = findElements(ownContent, (element) => 'href' in element.attributes)[0];
    const image = findElementsByName(ownContent, 'img')[0];
    return {
      label: collapseWhitespace(getLabelText(link ?? ownContent)) || (image?.attributes.alt ?? ''),
      depth: countAncestors(item),
      target: link ? resolveReference(link.attributes.href ?? '', path) : null,
    };
  });
}

function readNcxEntries(root: MarkupElement, path: string): NavigationEntry[] {
  return findElementsByName(root, 'navpoint').map((point) => {
    const [label] = getChildElements(point, 'navlabel');
    const source = getChildElements(point, 'content')[0]?.attributes.src;
    return {
      label: label ? collapseWhitespace(getTextContent(label)) : '',
      depth: countAncestors(point),
      target: source ? resolveReference(source, path) : null,
    };
  });
}

function readLandmarks(root: MarkupElement, path: string): Landmark[] {
  const nav = findNav(root, 'landmarks');
  return (nav ? findElementsByName(nav, 'a') : []).flatMap((link) => {
    const target = resolveReference(link.attributes.href ?? '', path);
    return target ? { types: getSemanticTypes(link), target } : [];
  });
}

function isList(node: MarkupNode): boolean {
  return isElement(node) && (node.name === 'ol' || node.name === 'ul');
}

function getLabelText(node: MarkupNode): string {
  if (!isElement(node) || node.children.length === 0) return getTextContent(node);
  return RUBY_TEXT_ELEMENTS.has(node.name) ? '' : node.children.map(getLabelText).join('');
}

/** Counts the ancestors that have the same name as `element`. */
function countAncestors(element: MarkupElement): number {
  let count = 0;
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (ancestor.name === element.name) count++;
  }
  return count;
}
