import Flame from 'lucide-react-native/icons/flame';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { Session } from '@contracts/session';

import { playLightHaptic } from '@/components/haptics';
import { showToast } from '@/components/overlay/Toast';
import type { Account } from '@/storage/account';
import { useAccount } from '@/storage/AccountContext';
import { getUser } from '@/storage/profile';

import { isTodaysGoalMet } from './dailyGoal';
import { getToday } from './dayNumber';
import { computeReadingDays } from './readingDays';
import { createSessionTracker } from './session/sessionTracker';
import { computeStreak } from './streak';

function acknowledgeGoal({ storage, services }: Account): void {
  const days = computeReadingDays(storage.sessions.getAll());
  const { current } = computeStreak(days, getToday(services.clock));
  const message = current > 1 ? `Goal reached · ${current} day streak` : 'Today’s goal reached';
  showToast({ message, icon: Flame, iconColor: 'streak' });
  playLightHaptic();
}

function saveSessions(account: Account, sessions: Session[]): void {
  const wasGoalMet = isTodaysGoalMet(account);
  for (const session of sessions) void account.storage.sessions.put(session);
  if (!wasGoalMet && isTodaysGoalMet(account)) acknowledgeGoal(account);
}

/** Records reading time for `bookId` while `isActive` is true and the app is in the foreground. */
export function useReadingSession(bookId: string, { isActive }: { isActive: boolean }) {
  const account = useAccount();
  const [isIdle, setIsIdle] = useState(false);

  const tracker = useMemo(
    () =>
      createSessionTracker({
        clock: account.services.clock,
        getSettings: () => ({
          bookId,
          percentBook: account.storage.positions.get(bookId)?.percentBook ?? 0,
          dailyGoalMin: getUser(account).dailyGoalMin,
        }),
        saveSessions: (sessions) => saveSessions(account, sessions),
        onIdleChange: setIsIdle,
      }),
    [account, bookId],
  );

  useEffect(() => {
    if (!isActive) return;
    if (AppState.currentState !== 'background') tracker.start();
    // iOS reports `inactive` under Control Centre or a system prompt, which does not end a session.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') tracker.stop();
      if (state === 'active') tracker.start();
    });
    return () => {
      subscription.remove();
      tracker.stop();
    };
  }, [tracker, isActive]);

  return { recordActivity: tracker.recordActivity, recordProgress: tracker.recordProgress, isIdle };
}
