import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Type from 'lucide-react-native/icons/type';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { BackButton } from '@/components/BackButton';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import type { Page } from '../navigation/page';
import type { Panel } from '../panel';
import { describePage } from './describePage';
import { LabelledAction } from './LabelledAction';

interface ReaderControlsProps {
  book: Book;
  chapters: Chapter[];
  page: Page | null;
  onOpenPanel(panel: Panel): void;
}

/** The bars that a centre tap shows. They cover the running header and footer, not the text. */
export function ReaderControls({ book, chapters, page, onOpenPanel }: ReaderControlsProps) {
  const insets = useSafeAreaInsets();
  const description = page && describePage(chapters, page);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <>
      <View
        className="absolute inset-x-0 top-0 border-b border-border bg-background"
        style={{ ...sideInsets, paddingTop: insets.top }}
      >
        <View className="min-h-[60px] flex-row items-center gap-2 px-4">
          <BackButton />
          <View className="ml-1 flex-1">
            <Text variant="label" numberOfLines={1} className="text-left">
              {description?.chapterTitle ?? book.title}
            </Text>
            {description && (
              <Text variant="caption" numberOfLines={1}>
                {description.percentText} read
              </Text>
            )}
          </View>
          <IconButton
            icon={Sparkles}
            color="ai"
            label="Story so far"
            onPress={() => onOpenPanel({ kind: 'story' })}
          />
          <IconButton
            icon={List}
            label="Contents"
            onPress={() => onOpenPanel({ kind: 'contents' })}
          />
          <IconButton
            icon={Type}
            label="Appearance"
            onPress={() => onOpenPanel({ kind: 'appearance' })}
          />
        </View>
      </View>
      <View
        className="absolute inset-x-0 bottom-0 items-center border-t border-border bg-background"
        style={{ ...sideInsets, paddingBottom: Math.max(insets.bottom - 8, 0) }}
      >
        <View className="h-[52px] w-full max-w-md flex-row px-4 pt-1">
          <LabelledAction
            icon={Search}
            label="Search"
            className="flex-1"
            onPress={() => onOpenPanel({ kind: 'search' })}
          />
          <LabelledAction
            icon={Highlighter}
            label="Notes"
            className="flex-1"
            onPress={() => router.push(`/book/${book.id}/notes`)}
          />
          <LabelledAction
            icon={Info}
            label="Book details"
            className="flex-1"
            onPress={() => router.push(`/book/${book.id}`)}
          />
        </View>
      </View>
    </>
  );
}
