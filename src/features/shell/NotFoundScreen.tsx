import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAuthUser } from '@/features/auth/AuthUserProvider';

export function NotFoundScreen() {
  const user = useAuthUser();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="This page doesn’t exist"
        message="The link may be incomplete or out of date."
      >
        {user ? (
          <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
        ) : (
          <Button label="Sign in" onPress={() => router.dismissTo('/sign-in')} />
        )}
      </EmptyState>
    </Screen>
  );
}
