import type { ReaderFont } from '@contracts/user';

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

/** Groups the text of `root` by the face that draws it, as `style weight`. */
function groupTextByFace(root: HTMLElement): Map<string, string> {
  const texts = new Map<string, string>();
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node?.parentElement; node = walker.nextNode()) {
    if (!node.nodeValue?.trim()) continue;
    const { fontStyle, fontWeight } = getComputedStyle(node.parentElement);
    const style = fontStyle === 'normal' ? 'normal' : 'italic';
    const key = `${style} ${Number(fontWeight) > MAX_REGULAR_WEIGHT ? 700 : 400}`;
    // The space selects the Latin subset, whose metrics set the baseline of every script.
    texts.set(key, (texts.get(key) ?? ' ') + node.nodeValue);
  }
  return texts;
}

/** Some packages put the space in every subset, where it says nothing about the text's script. */
function coversText(unicodeRange: string, text: string): boolean {
  const characterClass = unicodeRange
    .replace(/U\+(?:20|A0),/g, '')
    .replace(/(?:U\+)?([\dA-F]+),?/g, '\\u{$1}');
  return new RegExp(`[${characterClass}]`, 'u').test(text);
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/**
 * Decodes the bundled faces of `font` that the text of `root` needs, and no others. Layout waits
 * for this, so text never reflows because a font arrived.
 */
export async function loadFaces(font: ReaderFont, root: HTMLElement): Promise<void> {
  const texts = groupTextByFace(root);
  const faces: FontFace[] = [];
  for (const block of document.querySelectorAll<HTMLTemplateElement>(
    `template[data-font=${font}]`,
  )) {
    const { style, weight, unicodeRange = '' } = block.dataset;
    const text = texts.get(`${style} ${weight}`);
    if (!text || !coversText(unicodeRange, text)) continue;
    const bytes = decodeBase64(block.content.textContent);
    faces.push(new FontFace(`reader-${font}`, bytes, { style, weight, unicodeRange }));
    block.remove();
  }
  for (const face of await Promise.all(faces.map((face) => face.loaded))) document.fonts.add(face);
}
