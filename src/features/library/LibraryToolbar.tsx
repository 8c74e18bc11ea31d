import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useAccount } from '@/storage/AccountContext';
import { usePreferences } from '@/storage/hooks';
import { updatePreferences } from '@/storage/profile';

import { openCatalogue } from './bookRoutes';
import type { LibrarySort } from './libraryEntries';
import { useScaledWindowWidth } from './useScaledWindowWidth';

/** Below this width, the name of the sort order does not fit in the row. */
const MIN_SORT_LABEL_WIDTH = 350;

const SORTS: LibrarySort[] = ['recent', 'title', 'progress'];
const SORT_TEXTS = {
  recent: { title: 'Recent', description: 'Last read or added first' },
  title: { title: 'Title', description: 'A to Z' },
  progress: { title: 'Progress', description: 'Closest to the end first, finished books last' },
};

export function LibraryToolbar({ onSearch }: { onSearch(): void }) {
  const account = useAccount();
  const { librarySort } = usePreferences();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const isNarrow = useScaledWindowWidth() < MIN_SORT_LABEL_WIDTH;
  const sortTitle = SORT_TEXTS[librarySort].title;

  function handleSelectSort(sort: LibrarySort) {
    void updatePreferences(account, { librarySort: sort });
    setIsSortSheetOpen(false);
  }

  return (
    <View className="flex-row items-center justify-between gap-1">
      <Chip label="Free classics" icon={Compass} iconColor="accent-text" onPress={openCatalogue} />
      <View className="shrink flex-row items-center gap-1.5">
        <Chip
          label={isNarrow ? '' : sortTitle}
          accessibilityLabel={`Sort by: ${sortTitle}`}
          icon={ArrowUpDown}
          onPress={() => setIsSortSheetOpen(true)}
        />
        <Chip label="" accessibilityLabel="Search library" icon={Search} onPress={onSearch} />
      </View>
      {isSortSheetOpen && (
        <BottomSheet title="Sort by" onClose={() => setIsSortSheetOpen(false)}>
          {SORTS.map((sort) => (
            <ListRow
              key={sort}
              {...SORT_TEXTS[sort]}
              role="radio"
              aria-checked={sort === librarySort}
              trailing={sort === librarySort && <Icon icon={Check} color="accent-text" />}
              onPress={() => handleSelectSort(sort)}
            />
          ))}
        </BottomSheet>
      )}
    </View>
  );
}
