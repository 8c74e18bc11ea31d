import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

export function RowSkeletons() {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-7 px-5 py-4">
      <Skeleton className="h-4 w-3/4" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-4 w-2/3" />
    </View>
  );
}
