import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { useIsOnline } from '@/services/useIsOnline';

import { fetchCataloguePage, type CataloguePage } from './gutendex';

const STALE_TIME_MS = 60 * 60 * 1_000;

/** The popularity order can change between requests, which puts one book on two pages. */
function mergePages({ pages }: InfiniteData<CataloguePage>) {
  const books = pages.flatMap((page) => page.books);
  return {
    books: [...new Map(books.map((book) => [book.sourceId, book])).values()],
    totalCount: pages[0]?.totalCount ?? 0,
  };
}

/** Lists popular books while `search` is empty. Makes no request while offline. */
export function useCatalogueSearch(search: string) {
  const { catalogueBaseUrl } = useServices();
  return useInfiniteQuery({
    queryKey: ['catalogue', catalogueBaseUrl, search],
    queryFn: ({ pageParam, signal }) =>
      fetchCataloguePage(
        catalogueBaseUrl,
        { search: search || undefined, page: pageParam },
        signal,
      ),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.hasNextPage ? pages.length + 1 : null),
    select: mergePages,
    staleTime: STALE_TIME_MS,
    enabled: useIsOnline(),
  });
}

export type CatalogueSearch = ReturnType<typeof useCatalogueSearch>;
