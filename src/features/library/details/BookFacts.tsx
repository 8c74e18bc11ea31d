import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { View } from 'react-native';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { Text } from '@/components/Text';
import { countRemainingWords } from '@/features/books/progress';
import { useServices } from '@/services/ServicesContext';

const SOURCE_NAMES = { import: 'Your file', catalogue: 'Project Gutenberg' };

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
    <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 px-1">
      {facts.map(({ name, value }) => (
        <View key={name} accessible>
          <Text variant="caption">{name}</Text>
          <Text className="font-medium text-sm">{value}</Text>
        </View>
      ))}
    </View>
  );
}
