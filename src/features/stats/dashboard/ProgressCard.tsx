import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { HIGHLIGHT_COLORS, PALETTES } from '@/components/theme/palettes';

import { BookChip } from './BookChip';
import type { BookHistory } from './bookProgress';
import { ProgressChart } from './ProgressChart';

/** The overview shows as many recent books as there are colours. */
const LINE_COLORS = [
  PALETTES.dark['accent-text'],
  HIGHLIGHT_COLORS.blue,
  HIGHLIGHT_COLORS.pink,
  HIGHLIGHT_COLORS.yellow,
] as const;

/** `histories` holds at least one book. */
export function ProgressCard({ histories }: { histories: BookHistory[] }) {
  const [selectedBookId, setSelectedBookId] = useState<string | null>(null);
  const books = useMemo(
    () =>
      histories.map((history, index) => ({
        ...history,
        color: LINE_COLORS[index % LINE_COLORS.length] ?? LINE_COLORS[0],
      })),
    [histories],
  );
  const selectedBook = books.find(({ book }) => book.id === selectedBookId);
  const chartedBooks = selectedBook ? [selectedBook] : books.slice(0, LINE_COLORS.length);

  return (
    <Card className="pb-2">
      <Text variant="label" role="heading">
        Progress over time
      </Text>
      <ProgressChart key={chartedBooks.map(({ book }) => book.id).join()} books={chartedBooks} />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -16, marginTop: 4 }}
        contentContainerStyle={{ paddingLeft: 16, paddingRight: 8 }}
        data={books}
        keyExtractor={({ book }) => book.id}
        windowSize={5}
        ListHeaderComponent={
          books.length > 1 ? (
            <BookChip
              label={books.length > LINE_COLORS.length ? 'Recent' : 'All'}
              color={PALETTES.dark['page-text']}
              isSelected={!selectedBook}
              onPress={() => setSelectedBookId(null)}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <BookChip
            label={item.book.title}
            color={item.color}
            isSelected={item === selectedBook}
            onPress={() => setSelectedBookId(item === selectedBook ? null : item.book.id)}
          />
        )}
      />
    </Card>
  );
}
