import { AnnotationsScreen } from '@/features/annotations/AnnotationsScreen';
import { BookRoute } from '@/features/books/BookRoute';

export default function BookNotesRoute() {
  return <BookRoute>{(book) => <AnnotationsScreen bookId={book.id} />}</BookRoute>;
}
