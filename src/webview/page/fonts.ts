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

/** The browser decodes a face only when text needs it, and `onFaceLoaded` is called then. */
export function registerFont(font: ReaderFont, onFaceLoaded: () => void): void {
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
}

/** Decodes the faces that `content` uses, so that its first layout is also its final one. */
export async function loadFaces(font: ReaderFont, content: HTMLElement): Promise<void> {
  const textsByStyle = new Map<string, string>();
  const walker = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node?.parentElement; node = walker.nextNode()) {
    const { fontStyle, fontWeight } = getComputedStyle(node.parentElement);
    const style = `${fontStyle} ${fontWeight}`;
    textsByStyle.set(style, (textsByStyle.get(style) ?? '') + node.nodeValue);
  }
  await Promise.allSettled(
    [...textsByStyle].map(([style, text]) =>
      document.fonts.load(`${style} 1em reader-${font}`, text),
    ),
  );
}
