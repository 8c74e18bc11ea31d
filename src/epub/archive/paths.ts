export interface Reference {
  /** Path from the archive's root, without a leading slash or a `..` segment. */
  path: string;
  /** Empty when the reference has no fragment. */
  fragment: string;
}

const ABSOLUTE_URL_PATTERN = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;

function decodePercentEscapes(text: string): string {
  if (!text.includes('%')) return text;
  try {
    return decodeURIComponent(text);
  } catch {
    // A literal percent sign, as in "100%.xhtml".
    return text;
  }
}

/** Resolves `href` against the entry at `basePath`. Returns null for a URL outside the archive. */
export function resolveReference(href: string, basePath: string): Reference | null {
  const url = href.trim();
  if (ABSOLUTE_URL_PATTERN.test(url)) return null;

  const [location = '', encodedFragment = ''] = url.split('#');
  const fragment = decodePercentEscapes(encodedFragment);
  const relativePath = decodePercentEscapes(location.split('?')[0] ?? '').replaceAll('\\', '/');
  if (relativePath === '') return { path: basePath, fragment };

  const segments = relativePath.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
  for (const segment of relativePath.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return { path: segments.join('/'), fragment };
}

/** Returns a root-relative URL that `resolveReference` converts back to `reference`. */
export function formatReference({ path, fragment }: Reference): string {
  const escapeDelimiters = (text: string) => text.replace(/[%#?]/g, encodeURIComponent);
  return `/${escapeDelimiters(path)}${fragment && `#${escapeDelimiters(fragment)}`}`;
}

/** Books made on Windows or macOS refer to entries in another case, separator or Unicode form. */
export function foldPath(path: string): string {
  return decodePercentEscapes(path).replaceAll('\\', '/').normalize('NFC').toLowerCase();
}
