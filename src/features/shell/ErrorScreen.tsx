import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { UiProvider } from '@/components/UiProvider';

/** Replaces the root layout after a rendering error, so it brings its own `UiProvider`. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <UiProvider>
      <Screen tint="none">
        <EmptyState
          icon={TriangleAlert}
          color="streak"
          title="Something went wrong"
          message="Your books, notes and progress are still on this phone."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </Screen>
    </UiProvider>
  );
}
