import axios from 'axios';
import { z } from 'zod';

import { formatAuthorName } from './formatAuthorName';

const REQUEST_TIMEOUT_MS = 30_000;

/** `summaries` is left out on purpose: it describes the whole plot. */
const gutendexBookSchema = z.object({
  id: z.number(),
  title: z.string(),
  authors: z.array(z.object({ name: z.string() })),
  formats: z.record(z.string(), z.string()),
});

const gutendexPageSchema = z.object({
  count: z.number(),
  next: z.string().nullable(),
  results: z.array(gutendexBookSchema),
});

export interface CatalogueBook {
  sourceId: string;
  title: string;
  author: string;
  coverUrl: string | null;
  epubUrl: string;
}

export interface CataloguePage {
  books: CatalogueBook[];
  totalCount: number;
  hasNextPage: boolean;
}

/** Without `search` and `ids`, Gutendex lists every book by popularity. */
interface CatalogueQuery {
  search?: string;
  ids?: string;
  page?: number;
}

function convertBook(book: z.infer<typeof gutendexBookSchema>): CatalogueBook[] {
  const epubUrl = book.formats['application/epub+zip'];
  if (epubUrl === undefined) return [];
  const authorNames = book.authors.map(({ name }) => formatAuthorName(name));
  return [
    {
      sourceId: String(book.id),
      // Some titles keep the subtitle marker of the library record that they were copied from.
      title: book.title.replace(/\s*:?\s*\$b\s*/g, ': ').replace(/\s+/g, ' '),
      author: authorNames.join(', ') || 'Unknown author',
      coverUrl: book.formats['image/jpeg'] ?? null,
      epubUrl,
    },
  ];
}

export async function fetchCataloguePage(
  baseUrl: string,
  query: CatalogueQuery,
  signal?: AbortSignal,
): Promise<CataloguePage> {
  // Without the trailing slash, Gutendex answers with a redirect.
  const response = await axios.get(`${baseUrl}/books/`, {
    params: { ...query, mime_type: 'application/epub', copyright: false },
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  const { count, next, results } = gutendexPageSchema.parse(response.data);
  return { books: results.flatMap(convertBook), totalCount: count, hasNextPage: next !== null };
}
