import { BookRoute } from '@/features/books/BookRoute';
import { InsightsScreen } from '@/features/insights/InsightsScreen';

export default function InsightsRoute() {
  return <BookRoute>{(book) => <InsightsScreen book={book} />}</BookRoute>;
}
