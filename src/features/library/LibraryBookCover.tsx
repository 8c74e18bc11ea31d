import type { Book } from '@contracts/book';

import { BookCover } from '@/components/BookCover';
import { getCoverOverlayPath } from '@/epub/storedBook';
import { useCoverUri } from '@/services/useCoverUri';
import { useHasBookFile } from '@/storage/hooks';

/** Null until the file is on this device, because a book's record syncs and its cover does not. */
export function useLocalCoverUri(book: Book): string | null {
  const hasFile = useHasBookFile(book.id);
  return useCoverUri({ coverPath: hasFile ? book.coverPath : null });
}

export function LibraryBookCover({ book, width }: { book: Book; width: number }) {
  const uri = useLocalCoverUri(book);
  const overlayUri = useCoverUri({
    coverPath: book.coverPath && getCoverOverlayPath(book.coverPath),
  });
  return (
    <BookCover
      title={book.title}
      author={book.author}
      uri={uri}
      overlayUri={overlayUri}
      width={width}
    />
  );
}
