import { router } from 'expo-router';

import type { Annotation } from '@contracts/annotation';

export function openPassage({ id, bookId }: Pick<Annotation, 'id' | 'bookId'>): void {
  router.push(`/book/${bookId}/read?annotationId=${id}`);
}
