import { BookRoute } from '@/features/books/BookRoute';
import { ReaderScreen } from '@/features/reader/ReaderScreen';

export default function ReaderRoute() {
  return <BookRoute>{(book) => <ReaderScreen book={book} />}</BookRoute>;
}
