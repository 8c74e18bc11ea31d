const RIGHT_TO_LEFT_LANGUAGE_PATTERN = /^(?:ar|ara|ckb|dv|fa|fas|he|heb|iw|ps|sd|ug|ur|yi)(?:-|$)/i;

/** Han and kana, which are written without spaces, as the inside of a character class. */
export const UNSPACED_SCRIPT_RANGES =
  '\\u3041-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f';

/** Matches one of those characters, or their punctuation. */
export const UNSPACED_CHARACTER = `[${UNSPACED_SCRIPT_RANGES}\\u3001-\\u303f\\uff01-\\uff1f]`;

export function getDirection(language: string | null): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LANGUAGE_PATTERN.test(language ?? '') ? 'rtl' : 'ltr';
}

export function isEnglish(language: string | null): boolean {
  return /^eng?(?:-|$)/i.test(language ?? '');
}
