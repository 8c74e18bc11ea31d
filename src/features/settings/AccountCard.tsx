import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Gradient } from '@/components/Gradient';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { useAccount } from '@/storage/AccountContext';

import { SyncStatusRow } from './SyncStatusRow';

export function AccountCard() {
  const { user } = useAccount();
  const palette = usePalette();
  const name = user.displayName.trim() || 'Reader';
  const [initial] = name;

  return (
    <Card className="gap-4">
      <Gradient colors={[palette['accent-surface'], palette.surface]} direction="diagonal" />
      <View className="flex-row items-center gap-3.5">
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-accent">
          <Text allowFontScaling={false} className="font-bold text-2xl uppercase text-on-accent">
            {initial}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="title" numberOfLines={2} className="text-xl">
            {name}
          </Text>
          {user.email !== null && (
            <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {user.email}
            </Text>
          )}
        </View>
      </View>
      <View className="h-px bg-foreground/10" />
      <SyncStatusRow />
    </Card>
  );
}
