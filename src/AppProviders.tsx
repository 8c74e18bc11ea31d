import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';

import { AuthUserProvider } from '@/features/auth/AuthUserProvider';
import { watchDeletedAccounts } from '@/features/sync/localAccounts';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  queryClient: QueryClient;
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  // One account's responses must not be served to the next.
  useEffect(
    () =>
      services.auth.subscribe((user) => {
        if (!user) queryClient.removeQueries();
      }),
    [services, queryClient],
  );

  useEffect(() => watchDeletedAccounts(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AuthUserProvider>{children}</AuthUserProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
