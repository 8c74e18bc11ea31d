import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, AppState } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showToast } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { usePalette } from '@/components/theme/ThemeScope';
import type { AuthUser } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

import { openAccount, type Account } from './account';
import { AccountContext } from './AccountContext';
import { refreshTimezone } from './profile';

/** Renders `children` once the user's records are in memory. */
export function AccountProvider({ user, children }: PropsWithChildren<{ user: AuthUser }>) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <AccountLoader
      key={`${user.id}/${attemptIndex}`}
      initialUser={user}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    >
      {children}
    </AccountLoader>
  );
}

interface AccountLoaderProps {
  initialUser: AuthUser;
  onRetry(): void;
}

function AccountLoader({ initialUser, onRetry, children }: PropsWithChildren<AccountLoaderProps>) {
  const services = useServices();
  const palette = usePalette();
  const [user] = useState(initialUser);
  const [result, setResult] = useState<Account | 'loading' | 'failed'>('loading');

  useEffect(() => {
    const opening = openAccount(services, user);
    opening.then(setResult, () => setResult('failed'));
    // Closing is asynchronous, so what screens write while they unmount is still stored.
    return () =>
      void opening.then(
        ({ storage }) => storage.writeQueue.close(),
        () => {},
      );
  }, [services, user]);

  useEffect(() => (typeof result === 'string' ? undefined : watchAccount(result)), [result]);

  if (result === 'loading') {
    return (
      <Screen>
        <ActivityIndicator
          aria-label="Opening your library"
          color={palette.accent}
          style={{ flex: 1 }}
        />
      </Screen>
    );
  }
  if (result === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon={DatabaseZap}
          color="danger"
          title="Couldn’t open your library"
          message="This phone’s storage didn’t respond. Nothing has been changed or removed."
        >
          <Button label="Try again" onPress={onRetry} />
          <Button label="Sign out" variant="plain" onPress={services.auth.signOut} />
        </EmptyState>
      </Screen>
    );
  }
  return <AccountContext value={result}>{children}</AccountContext>;
}

/** Reports the first of a run of failed writes, and follows the device's timezone. */
function watchAccount(account: Account): () => void {
  const { writeQueue } = account.storage;
  const unsubscribeFromWrites = writeQueue.status.subscribe((status, previousStatus) => {
    if (!status.hasFailedWrite || previousStatus.hasFailedWrite) return;
    showToast({
      icon: TriangleAlert,
      iconColor: 'danger',
      message: 'Couldn’t save your changes. Free up some space and Hitherto will try again.',
    });
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshTimezone(account);
    else void writeQueue.flush();
  });
  return () => {
    unsubscribeFromWrites();
    appStateSubscription.remove();
  };
}
