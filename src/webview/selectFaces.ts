import type { ReaderFont } from '@contracts/user';

import readerPage from './generated/readerPage.json';
import type { Face } from './messages';

/** Some packages put the space in every subset, where it says nothing about the text's script. */
function coversText(unicodeRange: string, text: string): boolean {
  const characterClass = unicodeRange
    .replace(/U\+(?:20|A0),/g, '')
    .replace(/(?:U\+)?([\dA-F]+),?/g, '\\u{$1}');
  return new RegExp(`[${characterClass}]`, 'u').test(text);
}

/** Returns the bundled faces of `font`, in every style, for the subsets that `text` uses. */
export function selectFaces(font: ReaderFont, text: string): Face[] {
  // One letter represents ASCII. It also selects the Latin subset for every text, because that
  // subset's metrics set the baseline of all scripts.
  const characters = `a${text.replace(/[\0-\x7f]+/g, '')}`;
  const faces = readerPage.faces.filter((face) => face.font === font);
  const unicodeRanges = [...new Set(faces.map((face) => face.unicodeRange))].filter((range) =>
    coversText(range, characters),
  );
  return faces.filter((face) => unicodeRanges.includes(face.unicodeRange));
}
