import { useMemo } from 'react';

import { useAccount } from '@/storage/AccountContext';

import { DEFAULT_WORDS_PER_MINUTE, measurePace } from './pace';

/** Words per minute, measured once per mount so that an estimate holds still during reading. */
export function useReadingPace(): number {
  const { sessions } = useAccount().storage;
  return useMemo(() => measurePace(sessions.getAll()) ?? DEFAULT_WORDS_PER_MINUTE, [sessions]);
}
