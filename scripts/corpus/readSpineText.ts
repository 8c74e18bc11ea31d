import { DomUtils, parseDocument } from 'htmlparser2';

import { decodeText } from '@/epub/archive/decodeText';
import { openArchive } from '@/epub/archive/openArchive';
import { NON_CONTENT_ELEMENTS } from '@/epub/markup/elementNames';
import { readPackage } from '@/epub/publication/readPackage';
import { TimeSlicer } from '@/epub/TimeSlicer';

type DomNode = ReturnType<typeof parseDocument>['children'][number];

/** Extracts the spine's text with a whole-document DOM parser, independently of chapter slicing. */
export async function readSpineText(bytes: Uint8Array): Promise<string> {
  const slicer = new TimeSlicer();
  const archive = await openArchive(bytes);
  const texts: string[] = [];
  for (const { path, isImage } of (await readPackage(archive, slicer)).spine) {
    const entry = isImage ? null : await archive.readEntry(path, slicer);
    if (!entry) continue;
    const source = await decodeText(entry, slicer);
    const document = parseDocument(source, { recognizeSelfClosing: true, recognizeCDATA: true });
    texts.push(...DomUtils.getElementsByTagName('body', document).map(getVisibleText));
  }
  return texts.join('');
}

function getVisibleText(node: DomNode): string {
  if (node.type === 'text') return node.data;
  if (!('children' in node)) return '';
  if ('attribs' in node) {
    const isPageNumber = /page(?:num|no|break)/.test(
      `${node.attribs.class} ${node.attribs['epub:type']}`,
    );
    if (isPageNumber || NON_CONTENT_ELEMENTS.has(node.name.replace(/.*:/, ''))) return '';
  }
  return node.children.map(getVisibleText).join('');
}
