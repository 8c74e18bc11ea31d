import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

export function ProseSkeleton() {
  return (
    <View className="gap-2.5 py-1">
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-11/12" />
      <Skeleton className="h-4 w-2/3" />
    </View>
  );
}
