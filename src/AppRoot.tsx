import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createQueryClient } from '@/services/createQueryClient';
import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

const routes = require.context('../app');
const queryClient = createQueryClient();

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
