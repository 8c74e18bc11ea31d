import type { Annotation } from '@contracts/annotation';

export const TYPE_FILTERS = {
  all: { label: 'All', isMatch: () => true },
  highlights: { label: 'Highlights', isMatch: ({ color }) => color !== null },
  quotes: { label: 'Quotes', isMatch: ({ kind }) => kind === 'quote' },
  notes: { label: 'Notes', isMatch: ({ kind, noteBody }) => kind === 'note' || noteBody !== null },
} satisfies Record<string, { label: string; isMatch(annotation: Annotation): boolean }>;

export type TypeFilter = keyof typeof TYPE_FILTERS;

export interface AnnotationFilter {
  type: TypeFilter;
  bookId: string | null;
  query: string;
}

export type AnnotationRow =
  { type: 'book'; id: string } | { type: 'annotation'; id: string; annotation: Annotation };

/** Groups the matching annotations under their books; both levels are newest first. */
export function listAnnotationRows(
  annotations: readonly Annotation[],
  filter: AnnotationFilter,
): AnnotationRow[] {
  const query = filter.query.trim().toLowerCase();
  const containsQuery = (text: string | null) => text?.toLowerCase().includes(query) ?? false;
  const matches = annotations.filter(
    (annotation) =>
      (filter.bookId === null || annotation.bookId === filter.bookId) &&
      TYPE_FILTERS[filter.type].isMatch(annotation) &&
      (query === '' ||
        [annotation.text, annotation.noteBody, annotation.question].some(containsQuery)),
  );
  matches.sort((first, second) => second.createdAt - first.createdAt);

  const rowsByBookId = new Map<string, AnnotationRow[]>();
  for (const annotation of matches) {
    const rows = rowsByBookId.get(annotation.bookId) ?? [{ type: 'book', id: annotation.bookId }];
    rows.push({ type: 'annotation', id: annotation.id, annotation });
    rowsByBookId.set(annotation.bookId, rows);
  }
  return [...rowsByBookId.values()].flat();
}
