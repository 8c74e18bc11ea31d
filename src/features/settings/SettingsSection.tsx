import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { mergeClasses } from '@/components/mergeClasses';
import { Text } from '@/components/Text';

/** A titled card with a divider between its rows. */
export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <Text variant="overline" role="heading" className="px-1">
        {title}
      </Text>
      <Card className="py-0">
        {Children.map(children, (row, index) => (
          <View className={mergeClasses('py-0.5', index > 0 && 'border-t border-border')}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
