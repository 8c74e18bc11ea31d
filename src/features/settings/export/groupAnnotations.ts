import type { Annotation } from '@contracts/annotation';
import type { Book } from '@contracts/book';

import { sortBooksByTitle } from '@/features/books/sortBooksByTitle';

export interface BookAnnotations {
  book: Book;
  /** In reading order. */
  annotations: Annotation[];
}

/** The steps and offset that lead to the start of a CFI range, as a string that sorts by position. */
function getPositionKey({ chapterIndex, cfiRange }: Annotation): string {
  const [parentPath, startPath] = cfiRange.replace(/\[(\^.|[^\]])*\]/g, '').split(',');
  const steps = `${chapterIndex}/${parentPath}${startPath ?? ''}`.match(/\d+/g) ?? [];
  return steps.map((step) => step.padStart(9, '0')).join();
}

function sortByPosition(annotations: Annotation[]): Annotation[] {
  return annotations
    .map((annotation) => ({ annotation, key: getPositionKey(annotation) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ annotation }) => annotation);
}

/** The books that have annotations, by title. */
export function groupAnnotations(
  books: readonly Book[],
  annotations: readonly Annotation[],
): BookAnnotations[] {
  const annotationsByBookId = new Map(books.map((book) => [book.id, [] as Annotation[]]));
  for (const annotation of annotations)
    annotationsByBookId.get(annotation.bookId)?.push(annotation);

  return sortBooksByTitle(books)
    .map((book) => ({ book, annotations: sortByPosition(annotationsByBookId.get(book.id) ?? []) }))
    .filter((group) => group.annotations.length > 0);
}
