import { FlashList } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Chapter } from '@contracts/chapter';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { formatCount } from '@/components/format';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { applyOpacity, HIGHLIGHT_COLORS } from '@/components/theme/palettes';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import type { SearchMatch } from '@/epub/types';

import type { ReaderController } from '../navigation/readerController';
import { MAX_MATCH_COUNT } from './searchBook';
import { useBookSearch } from './useBookSearch';

const DEBOUNCE_MS = 300;

interface SearchSheetProps {
  chapters: Chapter[];
  controller: ReaderController;
  initialQuery: string;
  onSelect(match: SearchMatch, query: string): void;
  onClose(): void;
}

export function SearchSheet({ onClose, ...props }: SearchSheetProps) {
  return (
    <BottomSheet title="Search this book" layout="fill" onClose={onClose}>
      <SearchForm {...props} />
    </BottomSheet>
  );
}

function SearchForm({
  chapters,
  controller,
  initialQuery,
  onSelect,
}: Omit<SearchSheetProps, 'onClose'>) {
  const [text, setText] = useState(initialQuery);
  const [wholeBookQuery, setWholeBookQuery] = useState<string | null>(null);
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const isWholeBook = wholeBookQuery === query;
  const request = useMemo(
    () =>
      query === ''
        ? null
        : { query, chapters, limit: isWholeBook ? null : controller.getReadLimit() },
    [query, chapters, isWholeBook, controller],
  );
  const { matches, status } = useBookSearch(controller.getOpenedBook, request);

  function describeMatches(): string {
    if (status === 'searching') return 'Searching…';
    const scope = isWholeBook ? 'in the whole book' : 'up to your page';
    if (matches.length === MAX_MATCH_COUNT) return `First ${MAX_MATCH_COUNT} matches`;
    return `${matches.length === 0 ? 'No matches' : formatCount(matches.length, 'match', 'matches')} ${scope}`;
  }

  return (
    <>
      <SearchField
        label="Word or phrase"
        autoFocus={initialQuery === ''}
        value={text}
        onChange={setText}
        className="mx-5 mb-3 mt-1"
      />
      {request === null ? (
        <Banner
          icon={EyeOff}
          color="accent-text"
          message="Results stop at your page, so nothing ahead is given away."
          className="mx-5"
        />
      ) : (
        <FlashList
          data={matches}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 16 }}
          ListHeaderComponent={
            <View className="gap-3 pb-1">
              {status === 'failed' ? (
                <Banner
                  icon={TriangleAlert}
                  color="danger"
                  message="Part of the book couldn’t be read, so matches may be missing."
                />
              ) : (
                <Text variant="overline" aria-live="polite" className="pt-1">
                  {describeMatches()}
                </Text>
              )}
            </View>
          }
          ListFooterComponent={
            status === 'done' && !isWholeBook ? (
              <Button
                label="Search ahead too (may spoil)"
                variant="secondary"
                className="mt-4"
                onPress={() => setWholeBookQuery(query)}
              />
            ) : null
          }
          renderItem={({ item: match }) => (
            <MatchRow
              match={match}
              chapterTitle={chapters[match.chapterIndex]?.title}
              onPress={() => onSelect(match, query)}
            />
          )}
        />
      )}
    </>
  );
}

interface MatchRowProps {
  match: SearchMatch;
  chapterTitle: string | undefined;
  onPress(): void;
}

function MatchRow({ match: { excerpt }, chapterTitle, onPress }: MatchRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="gap-1 border-b border-border py-3 active:opacity-60"
    >
      <Text variant="caption" numberOfLines={1}>
        {chapterTitle}
      </Text>
      <Text variant="prose" className="leading-6">
        {excerpt.before}
        <Text
          className="font-serif-bold leading-6"
          style={{ backgroundColor: applyOpacity(HIGHLIGHT_COLORS.yellow, 0.35) }}
        >
          {excerpt.match}
        </Text>
        {excerpt.after}
      </Text>
    </Pressable>
  );
}
