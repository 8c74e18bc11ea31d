import { useMemo } from 'react';

import { useAccount } from '@/storage/AccountContext';
import { useRecordsWhileFocused } from '@/storage/useRecordsWhileFocused';

import { computeReadingDays } from './readingDays';
import { computeStreak, type Streak } from './streak';
import { useToday } from './useToday';

export function useStreak(): Streak {
  const sessions = useRecordsWhileFocused(useAccount().storage.sessions);
  const today = useToday();
  return useMemo(() => computeStreak(computeReadingDays(sessions), today), [sessions, today]);
}
