import type { CatalogueEntry } from './catalogueEntries';

const PAGE_SIZE = 32;
const MAX_SEARCH_TERM_COUNT = 4;

/** "Marian Ashgrove" becomes "Ashgrove, Marian". */
function invertName(name: string): string {
  return name.replace(/^([^,]+) ([^ ,]+)$/, '$2, $1');
}

function describeBook({ id, title, author, language, cover }: CatalogueEntry, origin: string) {
  return {
    id,
    title,
    authors: author ? [{ name: invertName(author), birth_year: null, death_year: null }] : [],
    summaries: [`A summary that gives away the ending of ${title}.`],
    translators: [],
    subjects: [],
    bookshelves: [],
    languages: language ? [language] : [],
    copyright: false,
    media_type: 'Text',
    formats: {
      'application/epub+zip': `${origin}/ebooks/${id}.epub3.images`,
      ...(cover && { 'image/jpeg': `${origin}/cache/epub/${id}/pg${id}.cover.medium.jpg` }),
    },
    download_count: 10_000 - id,
  };
}

/** The body of Gutendex's `GET /books/`, or null when the requested page does not exist. */
export function listBooks(entries: CatalogueEntry[], url: URL) {
  const search = url.searchParams.get('search') ?? '';
  const terms = search.toLowerCase().split(' ').slice(0, MAX_SEARCH_TERM_COUNT);
  const ids = url.searchParams.get('ids')?.split(',').map(Number);
  const matches = entries
    .filter(({ id }) => ids?.includes(id) ?? true)
    .filter(({ title, author }) =>
      terms.every((term) => `${title} ${author}`.toLowerCase().includes(term)),
    );

  const pageCount = Math.max(1, Math.ceil(matches.length / PAGE_SIZE));
  function getPageUrl(pageNumber: number): string | null {
    const pageUrl = new URL(url);
    pageUrl.searchParams.set('page', String(pageNumber));
    return pageNumber >= 1 && pageNumber <= pageCount ? pageUrl.href : null;
  }

  const page = Number(url.searchParams.get('page') ?? 1);
  if (getPageUrl(page) === null) return null;
  return {
    count: matches.length,
    next: getPageUrl(page + 1),
    previous: getPageUrl(page - 1),
    results: matches
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
      .map((entry) => describeBook(entry, url.origin)),
  };
}
