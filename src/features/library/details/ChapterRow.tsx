import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { Pressable, View } from 'react-native';

import type { Chapter } from '@contracts/chapter';

import { Badge } from '@/components/Badge';
import { formatMinutes } from '@/components/format';
import { playLightHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { mergeClasses } from '@/components/mergeClasses';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { setChaptersRead } from '@/features/books/bookStatus';
import { useAccount } from '@/storage/AccountContext';

import { openReader } from '../bookRoutes';

interface ChapterRowProps {
  chapter: Chapter;
  isCurrent: boolean;
  wordsPerMinute: number;
  onShowOptions(): void;
}

export function ChapterRow({ chapter, isCurrent, wordsPerMinute, onShowOptions }: ChapterRowProps) {
  const { bookId, index, title, kind, wordCount } = chapter;
  const palette = usePalette();
  return (
    <View className="mx-5 flex-row items-center border-b border-border">
      {kind === 'body' && <ReadTick chapter={chapter} isCurrent={isCurrent} />}
      <Pressable
        role="button"
        // The current chapter resumes at the saved position instead of its first page.
        onPress={() => openReader(bookId, isCurrent ? undefined : index)}
        onLongPress={onShowOptions}
        className="min-h-[50px] flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Text
          numberOfLines={2}
          className={mergeClasses('flex-1', kind === 'body' ? 'font-medium' : 'text-secondary')}
        >
          {title}
        </Text>
        {isCurrent ? (
          <Badge label="Reading" color={palette['accent-text']} />
        ) : (
          wordCount > 0 && (
            <Text variant="caption">{formatMinutes(wordCount / wordsPerMinute)}</Text>
          )
        )}
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${title}`}
        variant="plain"
        color="secondary"
        className="-mr-3"
        onPress={onShowOptions}
      />
    </View>
  );
}

function ReadTick({ chapter, isCurrent }: Pick<ChapterRowProps, 'chapter' | 'isCurrent'>) {
  const account = useAccount();
  const { bookId, index, title, isRead } = chapter;

  function handleToggle() {
    playLightHaptic();
    void setChaptersRead(account, bookId, [index], !isRead);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={`${title} read`}
      aria-checked={isRead}
      onPress={handleToggle}
      className="-ml-2 h-11 w-11 justify-center pl-2 active:opacity-60"
    >
      <View
        className={mergeClasses(
          'h-6 w-6 items-center justify-center rounded-full border-2',
          isRead || isCurrent ? 'border-accent' : 'border-secondary/60',
          isRead ? 'bg-accent' : 'bg-transparent',
        )}
      >
        {isRead && <Icon icon={Check} color="on-accent" size={14} strokeWidth={3} />}
      </View>
    </Pressable>
  );
}
