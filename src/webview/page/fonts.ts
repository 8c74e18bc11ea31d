import type { ReaderFont } from '@contracts/user';

import type { Face } from '../messages';

const SYSTEM_FALLBACKS: Record<ReaderFont, string> = {
  literata: 'serif',
  inter: 'sans-serif',
  atkinson: 'sans-serif',
};
/** The browser draws a weight above this with the bold face. */
const MAX_REGULAR_WEIGHT = 500;

export function getFontFamily(font: ReaderFont): string {
  return `reader-${font}, ${SYSTEM_FALLBACKS[font]}`;
}

/** Returns each `style weight` in which `root` has text. */
function listFaceNames(root: HTMLElement): Set<string> {
  const faceNames = new Set<string>();
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node?.parentElement; node = walker.nextNode()) {
    if (!node.nodeValue?.trim()) continue;
    const { fontStyle, fontWeight } = getComputedStyle(node.parentElement);
    const style = fontStyle === 'normal' ? 'normal' : 'italic';
    faceNames.add(`${style} ${Number(fontWeight) > MAX_REGULAR_WEIGHT ? 700 : 400}`);
  }
  return faceNames;
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

const undecodedFaces = new Set<Face>();

export function addFaces(faces: Face[]): void {
  for (const face of faces) undecodedFaces.add(face);
}

/**
 * Decodes the added faces of `font` in the styles and weights that `root` uses. Layout waits for
 * this, so text never reflows because a font arrived.
 */
export async function loadFaces(font: ReaderFont, root: HTMLElement): Promise<void> {
  const faceNames = listFaceNames(root);
  const loads: Promise<FontFace>[] = [];
  for (const face of undecodedFaces) {
    const { style, weight, unicodeRange, base64 } = face;
    if (face.font !== font || !faceNames.has(`${style} ${weight}`)) continue;
    const descriptors = { style, weight, unicodeRange };
    loads.push(new FontFace(`reader-${font}`, decodeBase64(base64), descriptors).loaded);
    undecodedFaces.delete(face);
  }
  for (const fontFace of await Promise.all(loads)) document.fonts.add(fontFace);
}
