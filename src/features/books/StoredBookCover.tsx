import type { Book } from '@contracts/book';

import { BookCover } from '@/components/BookCover';
import { getCoverOverlayPath } from '@/epub/storedBook';
import { useServices } from '@/services/ServicesContext';
import { useHasBookFile } from '@/storage/hooks';

/** Null until the file is on this device, because a book's record syncs and its cover does not. */
export function useCoverUris({ id, coverPath }: Book) {
  const { bookStore } = useServices();
  const hasFile = useHasBookFile(id);
  if (!hasFile || coverPath === null) return { uri: null, overlayUri: null };
  const overlayPath = getCoverOverlayPath(coverPath);
  return {
    uri: bookStore.getUri(coverPath),
    overlayUri: overlayPath && bookStore.getUri(overlayPath),
  };
}

export function StoredBookCover({ book, width }: { book: Book; width: number }) {
  return (
    <BookCover title={book.title} author={book.author} width={width} {...useCoverUris(book)} />
  );
}
