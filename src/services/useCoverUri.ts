import type { Book } from '@contracts/book';

import { useServices } from './ServicesContext';

export function useCoverUri({ coverPath }: Pick<Book, 'coverPath'>): string | null {
  const { bookStore } = useServices();
  return coverPath === null ? null : bookStore.getUri(coverPath);
}
