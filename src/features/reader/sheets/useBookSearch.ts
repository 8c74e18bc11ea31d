import { useEffect, useState } from 'react';

import type { OpenedBook, SearchMatch } from '@/epub/types';

import { searchBook, type SearchOptions } from './searchBook';

type SearchRequest = Pick<SearchOptions, 'query' | 'chapters' | 'limit'>;

interface SearchResult {
  matches: SearchMatch[];
  status: 'searching' | 'done' | 'failed';
}

const EMPTY_RESULT: SearchResult = { matches: [], status: 'searching' };

/** Matches arrive chapter by chapter. A new `request` object cancels the search and starts another. */
export function useBookSearch(
  getOpenedBook: () => Promise<OpenedBook>,
  request: SearchRequest | null,
): SearchResult {
  const [result, setResult] = useState<SearchResult & { request: SearchRequest }>();

  useEffect(() => {
    if (!request) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    let matches: SearchMatch[] = [];
    const publishResult = (status: SearchResult['status']) => {
      if (!signal.aborted) setResult({ request, matches, status });
    };
    const onMatches = (newMatches: SearchMatch[]) => {
      matches = newMatches;
      publishResult('searching');
    };
    getOpenedBook()
      .then((openedBook) => searchBook(openedBook, { ...request, signal, onMatches }))
      .then(
        () => publishResult('done'),
        () => publishResult('failed'),
      );
    return () => abortController.abort();
  }, [getOpenedBook, request]);

  return result && result.request === request ? result : EMPTY_RESULT;
}
