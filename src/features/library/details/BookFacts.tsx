import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { View } from 'react-native';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { Text } from '@/components/Text';
import { countRemainingWords } from '@/features/books/progress';
import { useServices } from '@/services/ServicesContext';

const SOURCE_NAMES = { import: 'Your file', catalogue: 'Gutenberg' };

export function BookFacts({ book, chapters }: { book: Book; chapters: Chapter[] }) {
  const timezone = useServices().clock.getTimezone();
  const formatDate = (time: number) => format(new TZDate(time, timezone), 'd MMM yyyy');
  const facts = [
    { name: 'Words', value: countRemainingWords(chapters, undefined).toLocaleString('en-GB') },
    book.finishedAt === null
      ? { name: 'Added', value: formatDate(book.addedAt) }
      : { name: 'Finished', value: formatDate(book.finishedAt) },
    { name: 'Source', value: SOURCE_NAMES[book.source] },
  ];
  return (
    <View className="flex-row gap-2.5">
      {facts.map(({ name, value }) => (
        <View key={name} accessible className="flex-1 items-center">
          <Text variant="caption">{name}</Text>
          <Text className="-mx-1 text-center font-medium text-sm">{value}</Text>
        </View>
      ))}
    </View>
  );
}
