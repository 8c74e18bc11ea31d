import type { ReaderFont } from '@contracts/user';

export interface BundledFontFace {
  base64: string;
  descriptors: FontFaceDescriptors;
}

const SYSTEM_FALLBACKS: Record<ReaderFont, string> = {
  literata: 'serif',
  inter: 'sans-serif',
  atkinson: 'sans-serif',
};

const registeredFonts = new Set<ReaderFont>();

export function getFontFamily(font: ReaderFont): string {
  return `reader-${font}, ${SYSTEM_FALLBACKS[font]}`;
}

/**
 * Resolves when the regular Latin face of `font` is decoded. The browser decodes another face when
 * text first needs it, and `onFaceLoaded` is called then.
 */
export async function loadFont(font: ReaderFont, onFaceLoaded: () => void): Promise<void> {
  if (registeredFonts.has(font)) return;
  registeredFonts.add(font);

  const json = document.getElementById(`font-${font}`)?.textContent ?? '[]';
  for (const { base64, descriptors } of JSON.parse(json) as BundledFontFace[]) {
    const source = `url(data:font/woff2;base64,${base64})`;
    const face = new FontFace(`reader-${font}`, source, descriptors);
    document.fonts.add(face);
    // WebKit does not dispatch `loadingdone` on `document.fonts`.
    face.loaded.then(onFaceLoaded, console.error);
  }
  await document.fonts.load(`1em reader-${font}`, 'a');
}
