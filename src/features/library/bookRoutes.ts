import { router } from 'expo-router';

/** Without `chapterIndex`, the Reader resumes at the saved position. */
export function openReader(bookId: string, chapterIndex?: number): void {
  const query = chapterIndex === undefined ? '' : `?chapterIndex=${chapterIndex}`;
  router.push(`/book/${bookId}/read${query}`);
}

export function openBookDetails(bookId: string): void {
  router.push(`/book/${bookId}`);
}

export function openCatalogue(): void {
  router.push('/catalogue');
}
