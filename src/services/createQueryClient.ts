import { QueryClient } from '@tanstack/react-query';

/** Screens explain an offline or failed request themselves, so none is paused or retried. */
export function createQueryClient(cacheOptions: { gcTime?: number } = {}): QueryClient {
  const options = { networkMode: 'always', retry: false, ...cacheOptions } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
