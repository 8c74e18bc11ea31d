import { useEffect, useState } from 'react';

import { getLocalHour } from '@contracts/localTime';

import type { Clock } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

const REFRESH_INTERVAL_MS = 60_000;

function getGreeting(clock: Clock): string {
  const hour = getLocalHour(clock.getTime(), clock.getTimezone());
  if (hour < 5 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function useGreeting(): string {
  const { clock } = useServices();
  const [greeting, setGreeting] = useState(() => getGreeting(clock));
  useEffect(() => {
    const timer = setInterval(() => setGreeting(getGreeting(clock)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return greeting;
}
