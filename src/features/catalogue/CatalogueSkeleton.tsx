import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

export function CatalogueSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading books">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="mx-5 flex-row gap-4 border-b border-border py-4">
          <Skeleton className="h-[114px] w-[76px]" />
          <View className="flex-1 gap-2 pt-1">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="mt-auto h-11 w-20 rounded-button" />
          </View>
        </View>
      ))}
    </View>
  );
}
