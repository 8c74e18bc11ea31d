import type { Book } from '@contracts/book';

const titleCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

function getSortableTitle({ title }: Book): string {
  return title.replace(/^["'‘“]?(?:(?:the|an?)\s+)?/i, '');
}

/** Ignores a leading article, as a bookshop does. */
export function sortBooksByTitle(books: readonly Book[]): Book[] {
  return books
    .map((book) => ({ book, title: getSortableTitle(book) }))
    .sort((first, second) => titleCollator.compare(first.title, second.title))
    .map(({ book }) => book);
}
