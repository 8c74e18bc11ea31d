import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { getToday } from './dayNumber';

const POLL_INTERVAL_MS = 60_000;

function subscribeToTime(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's day number. It changes when midnight passes or the timezone changes. */
export function useToday(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => getToday(clock));
}
