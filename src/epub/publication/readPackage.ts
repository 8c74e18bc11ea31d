import type { Archive } from '../archive/openArchive';
import { type Reference, resolveReference } from '../archive/paths';
import { EpubError } from '../EpubError';
import { assertWithinLimit } from '../limits';
import {
  collapseWhitespace,
  findElementsByName,
  getTextContent,
  isElement,
  type MarkupElement,
  splitTokens,
} from '../markup/nodes';
import { readEntryTree } from '../markup/parseTree';
import type { TimeSlicer } from '../TimeSlicer';

export interface ManifestItem {
  id: string;
  path: string;
  mediaType: string;
  properties: string[];
  fallbackId: string | undefined;
}

export interface SpineItem {
  /** Empty when the manifest has no displayable item for the `itemref`. */
  path: string;
  isImage: boolean;
  isLinear: boolean;
  isFixedLayout: boolean;
  itemrefId: string | undefined;
}

/** An EPUB 3 landmark or an EPUB 2 guide reference. */
export interface Landmark {
  types: string[];
  target: Reference;
}

export interface PackageDocument {
  title: string | null;
  creators: string[];
  language: string | null;
  pageProgression: string | undefined;
  spineStep: number;
  spine: SpineItem[];
  manifest: ManifestItem[];
  guide: Landmark[];
  /** The EPUB 2 `<meta name="cover">` value: a manifest id, or in some books a file name. */
  coverId: string | undefined;
}

const MAX_METADATA_LENGTH = 300;
const MAX_FALLBACK_COUNT = 8;
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(?:-[a-z\d]{1,8}){0,4}$/i;

export async function readPackage(archive: Archive, slicer: TimeSlicer): Promise<PackageDocument> {
  const container = await readEntryTree(archive, 'META-INF/container.xml', slicer);
  const fullPath =
    container && findElementsByName(container, 'rootfile')[0]?.attributes['full-path'];
  const path = resolveReference(fullPath ?? '', '')?.path ?? '';
  const root = await readEntryTree(archive, path, slicer);
  const spine = root && findElementsByName(root, 'spine')[0];
  if (!spine) throw new EpubError('damaged', `No package document with a spine at "${path}"`);

  const manifest = readManifest(root, path);
  const metadata = findElementsByName(root, 'metadata')[0] ?? root;
  const language = readMetadata(metadata, 'language')[0]?.replaceAll('_', '-') ?? '';
  return {
    title: readMetadata(metadata, 'title')[0] ?? null,
    creators: [...new Set(readMetadata(metadata, 'creator'))],
    language: LANGUAGE_TAG_PATTERN.test(language) ? language : null,
    pageProgression: spine.attributes['page-progression-direction'],
    spineStep: spine.step,
    spine: readSpine(spine, manifest, declaresFixedLayout(metadata)),
    manifest,
    guide: findElementsByName(root, 'reference').flatMap(({ attributes }) => {
      const target = resolveReference(attributes.href ?? '', path);
      return target ? { types: splitTokens(attributes.type?.toLowerCase()), target } : [];
    }),
    coverId: findElementsByName(metadata, 'meta').find((meta) => meta.attributes.name === 'cover')
      ?.attributes.content,
  };
}

function readMetadata(metadata: MarkupElement, name: string): string[] {
  return findElementsByName(metadata, name)
    .map((element) => collapseWhitespace(getTextContent(element)).slice(0, MAX_METADATA_LENGTH))
    .filter((value) => value !== '');
}

/** The parser takes `meta` for HTML's void element, so its value is the node that follows it. */
function declaresFixedLayout({ children }: MarkupElement): boolean {
  const index = children.findIndex(
    (child) => isElement(child) && child.attributes.property === 'rendition:layout',
  );
  const value = index < 0 ? undefined : children[index + 1];
  return value !== undefined && getTextContent(value).trim() === 'pre-paginated';
}

function readManifest(root: MarkupElement, packagePath: string): ManifestItem[] {
  return findElementsByName(root, 'item').map(({ attributes }) => ({
    id: attributes.id ?? '',
    path: (attributes.href && resolveReference(attributes.href, packagePath)?.path) ?? '',
    mediaType: attributes['media-type']?.toLowerCase() ?? '',
    properties: splitTokens(attributes.properties),
    fallbackId: attributes.fallback,
  }));
}

function readSpine(
  spine: MarkupElement,
  manifest: ManifestItem[],
  isFixedLayout: boolean,
): SpineItem[] {
  const itemsById = new Map(manifest.map((item) => [item.id, item]));
  const itemrefs = findElementsByName(spine, 'itemref');
  assertWithinLimit('spineItemCount', itemrefs.length);
  return itemrefs.map(({ attributes }) => {
    const item = findDisplayableItem(attributes.idref, itemsById);
    const properties = splitTokens(attributes.properties);
    return {
      path: item?.path ?? '',
      isImage: item?.mediaType.startsWith('image/') ?? false,
      isLinear: attributes.linear !== 'no',
      isFixedLayout:
        properties.includes('rendition:layout-pre-paginated') ||
        (isFixedLayout && !properties.includes('rendition:layout-reflowable')),
      itemrefId: attributes.id,
    };
  });
}

/** Follows the manifest's fallback chain, which can be circular, to a document or an image. */
function findDisplayableItem(id: string | undefined, itemsById: Map<string, ManifestItem>) {
  for (let fallbackCount = 0; id && fallbackCount < MAX_FALLBACK_COUNT; fallbackCount++) {
    const item = itemsById.get(id);
    if (item && (/html|^image\//.test(item.mediaType) || /\.x?html?$/i.test(item.path)))
      return item;
    id = item?.fallbackId;
  }
  return undefined;
}
