import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';

export function PersonalitySkeleton() {
  return (
    <Card aria-busy className="mx-5 mb-12 max-h-[620px] flex-1 gap-4 rounded-sheet p-6">
      <Skeleton className="flex-1 rounded-card" />
      <Text variant="overline" className="text-ai">
        Looking at how you read…
      </Text>
      <Skeleton className="h-9 w-3/4" />
      <View className="gap-2">
        <Skeleton className="h-4" />
        <Skeleton className="h-4 w-2/3" />
      </View>
      <View className="gap-6 py-4">
        <Skeleton className="h-1.5" />
        <Skeleton className="h-1.5" />
        <Skeleton className="h-1.5" />
      </View>
    </Card>
  );
}
