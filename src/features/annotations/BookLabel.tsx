import { View } from 'react-native';

import type { Book } from '@contracts/book';

import { Text } from '@/components/Text';
import { StoredBookCover } from '@/features/books/StoredBookCover';

/** A book's title beside a small cover. */
export function BookLabel({ book }: { book: Book }) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <StoredBookCover book={book} width={26} />
      <Text variant="label" numberOfLines={2} className="flex-1">
        {book.title}
      </Text>
    </View>
  );
}
