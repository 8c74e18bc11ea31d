import { Stack } from 'expo-router';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { useAuthUser } from '@/features/auth/AuthUserProvider';
import { STACK_OPTIONS } from '@/features/shell/stackOptions';
import { SummaryRunnerProvider } from '@/features/summaries/jobs/SummaryRunnerProvider';
import { SyncProvider } from '@/features/sync/SyncProvider';
import { AccountProvider } from '@/storage/AccountProvider';

// A screen opened by a link has the tabs beneath it, so that Back leads to the Library.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const user = useAuthUser();
  // This layout renders once more after sign-out, before the guard removes it.
  if (!user) return null;
  return (
    <AccountProvider user={user}>
      <SyncProvider>
        <SummaryRunnerProvider>
          <OverlayProvider>
            <Stack screenOptions={STACK_OPTIONS} />
          </OverlayProvider>
        </SummaryRunnerProvider>
      </SyncProvider>
    </AccountProvider>
  );
}
