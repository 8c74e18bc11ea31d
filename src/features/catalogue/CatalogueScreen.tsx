import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StackHeader } from '@/components/StackHeader';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { useIsOnline } from '@/services/useIsOnline';

import { CatalogueResults } from './CatalogueResults';

const SEARCH_DELAY_MS = 400;

export function CatalogueScreen() {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return (
    <Screen>
      <StackHeader title="Free classics" subtitle="From Project Gutenberg" />
      <View className="gap-3 px-5 pb-2">
        {!isOnline && <Banner icon={WifiOff} message="You’re offline. Reconnect to search." />}
        <SearchField
          label="Search by title or author"
          value={searchText}
          onChange={setSearchText}
          isDisabled={!isOnline}
        />
      </View>
      {/* The key returns the list to its top for each new search. */}
      <CatalogueResults key={search} search={search} onClearSearch={() => setSearchText('')} />
    </Screen>
  );
}
