import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Book } from '@contracts/book';

import { formatPercent } from '@/components/format';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { StoredBookCover } from '@/features/books/StoredBookCover';
import { useHasBookFile } from '@/storage/hooks';

import { openBookDetails, openReader } from '../bookRoutes';

interface BookTileProps {
  book: Book;
  percent: number;
  width: number;
}

export const BookTile = memo(function BookTile({ book, percent, width }: BookTileProps) {
  const hasFile = useHasBookFile(book.id);
  const progressText = book.status === 'finished' ? 'finished' : `${formatPercent(percent)} read`;
  const fileText = hasFile ? '' : ', not on this phone';
  return (
    <View className="mb-5 self-center" style={{ width }}>
      <Pressable
        role="button"
        aria-label={`${book.title}, ${book.author}, ${progressText}${fileText}`}
        onPress={() => openReader(book.id)}
        onLongPress={() => openBookDetails(book.id)}
        className="active:opacity-70"
      >
        <View>
          <StoredBookCover book={book} width={width} />
          {!hasFile && (
            <View className="absolute bottom-9 right-1.5 rounded-full border border-track bg-surface p-1.5">
              <Icon icon={CloudDownload} size={14} />
            </View>
          )}
        </View>
        <View className="mt-2 flex-row items-center gap-1.5 pr-6">
          <ProgressBar percent={percent} label={book.title} className="flex-1" />
          <Text
            variant="caption"
            className={book.status === 'finished' ? 'text-accent-text' : 'text-secondary'}
          >
            {formatPercent(percent)}
          </Text>
        </View>
        <Text numberOfLines={2} className="mt-1 font-semibold text-[13px] leading-[18px]">
          {book.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {book.author}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Details of ${book.title}`}
        onPress={() => openBookDetails(book.id)}
        className="absolute -right-2 h-11 w-11 items-end justify-center pr-2 active:opacity-60"
        // Level with the progress bar, which is below the 2:3 cover.
        style={{ top: width * 1.5 - 6 }}
      >
        <Icon icon={Ellipsis} color="secondary" size={16} />
      </Pressable>
    </View>
  );
});
