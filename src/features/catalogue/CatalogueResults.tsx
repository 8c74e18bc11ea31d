import { FlashList } from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { formatCount } from '@/components/format';
import { useBottomPadding } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/services/useIsOnline';
import { useAccount } from '@/storage/AccountContext';
import { useRecords } from '@/storage/hooks';

import { CatalogueRow } from './CatalogueRow';
import { CatalogueSkeleton } from './CatalogueSkeleton';
import { useCatalogueSearch, type CatalogueSearch } from './useCatalogueSearch';

interface CatalogueResultsProps {
  search: string;
  onClearSearch(): void;
}

export function CatalogueResults({ search, onClearSearch }: CatalogueResultsProps) {
  const query = useCatalogueSearch(search);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const libraryBooks = useRecords(useAccount().storage.books);
  const bookIdBySourceId = useMemo(
    () => new Map(libraryBooks.map(({ sourceId, id }) => [sourceId, id])),
    [libraryBooks],
  );

  function handleEndReached() {
    if (isOnline && query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  const { books = [], totalCount = 0 } = query.data ?? {};
  return (
    <FlashList
      data={books}
      extraData={bookIdBySourceId}
      keyExtractor={(book) => book.sourceId}
      renderItem={({ item }) => (
        <CatalogueRow book={item} libraryBookId={bookIdBySourceId.get(item.sourceId)} />
      )}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        books.length > 0 ? (
          <Text variant="overline" role="heading" className="px-5 pt-3">
            {search === '' ? 'Popular now' : formatCount(totalCount, 'result')}
          </Text>
        ) : null
      }
      ListEmptyComponent={<NoBooks query={query} search={search} onClearSearch={onClearSearch} />}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

function NoBooks({
  query,
  search,
  onClearSearch,
}: CatalogueResultsProps & { query: CatalogueSearch }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        color="streak"
        title="Free classics need a connection"
        message="The books already in your library are ready to read."
      />
    );
  }
  if (query.isPending || query.isFetching) return <CatalogueSkeleton rowCount={5} />;
  if (query.isError) {
    return (
      <EmptyState
        icon={CloudAlert}
        color="danger"
        title="Couldn’t load the catalogue"
        message="The service may be busy. Try again in a moment."
      >
        <Button label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={`No books match “${search}”`}
      message="Try fewer words or the author’s surname. Only books out of copyright are listed."
    >
      <Button label="Show popular books" variant="secondary" onPress={onClearSearch} />
    </EmptyState>
  );
}

function NextPageStatus({ query }: { query: CatalogueSearch }) {
  if (query.isFetchingNextPage) return <CatalogueSkeleton rowCount={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner icon={CloudAlert} color="danger" message="Couldn’t load more books." className="m-5">
      <Button label="Try again" variant="secondary" size="compact" onPress={query.fetchNextPage} />
    </Banner>
  );
}
