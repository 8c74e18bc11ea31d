import FileWarning from 'lucide-react-native/icons/file-warning';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';

const PARAGRAPH_COUNT = 3;

export function PageSkeleton() {
  return (
    <View
      role="progressbar"
      aria-label="Opening the book"
      className="absolute inset-0 gap-8 overflow-hidden bg-background px-7 pt-10"
    >
      <Skeleton className="h-7 w-40 self-center" />
      {Array.from({ length: PARAGRAPH_COUNT }, (_, index) => (
        <View key={index} className="gap-4">
          <Skeleton className="h-3.5" />
          <Skeleton className="h-3.5" />
          <Skeleton className="h-3.5" />
          <Skeleton className="h-3.5 w-2/3" />
        </View>
      ))}
    </View>
  );
}

export function PageFailure({ onRetry }: { onRetry(): void }) {
  return (
    <View className="absolute inset-0 bg-background">
      <EmptyState
        icon={FileWarning}
        color="danger"
        title="This page couldn’t be opened"
        message="The book’s file couldn’t be read. Your place and notes are safe."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
