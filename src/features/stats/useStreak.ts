import { useMemo } from 'react';

import { computeReadingDays } from './readingDays';
import { computeStreak, type Streak } from './streak';
import { useSessions } from './useSessions';
import { useToday } from './useToday';

export function useStreak(): Streak {
  const sessions = useSessions();
  const today = useToday();
  return useMemo(() => computeStreak(computeReadingDays(sessions), today), [sessions, today]);
}
