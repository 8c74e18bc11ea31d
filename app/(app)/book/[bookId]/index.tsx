import { BookRoute } from '@/features/books/BookRoute';
import { BookDetailsScreen } from '@/features/library/details/BookDetailsScreen';

export default function BookDetailsRoute() {
  return <BookRoute>{(book) => <BookDetailsScreen book={book} />}</BookRoute>;
}
