const GENERATION_SUFFIX_PATTERN = /^(Jr|Sr)\.?$|^[IVX]+$/;

/**
 * Converts a library catalogue's "Wells, H. G. (Herbert George)" to "H. G. Wells". A rank, a date or an
 * epithet is dropped, as in "Tolstoy, Leo, graf" and "Marcus Aurelius, Emperor of Rome".
 */
export function formatAuthorName(catalogueName: string): string {
  const [surname, givenNames = '', ...qualifiers] = catalogueName
    .replace(/\s*\([^)]*\)/g, '')
    .split(/,\s*/);
  const isEpithet = / of |^Saint$|\d/.test(givenNames);
  const suffix = qualifiers.find((qualifier) => GENERATION_SUFFIX_PATTERN.test(qualifier));
  return [isEpithet ? '' : givenNames, surname, suffix].filter(Boolean).join(' ');
}
