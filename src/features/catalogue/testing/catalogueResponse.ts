export function getEpubUrl(id: number): string {
  return `https://catalogue.test/ebooks/${id}.epub3.images`;
}

/** A Gutendex page. Each of `books` has an `id` and replaces any other field. */
export function createCatalogueResponse(books, { hasNextPage = false } = {}) {
  return {
    count: books.length,
    next: hasNextPage ? 'https://catalogue.test/books/?page=2' : null,
    previous: null,
    results: books.map((book) => ({
      title: `Book ${book.id}`,
      authors: [{ name: 'Austen, Jane' }],
      formats: { 'application/epub+zip': getEpubUrl(book.id) },
      ...book,
    })),
  };
}
