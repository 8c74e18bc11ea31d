import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';

const NARROW_WIDTH = 360;

interface TabHeaderProps {
  overline: string;
  title: string;
}

/** The header of a tab. `children` are its actions. */
export function TabHeader({ overline, title, children }: PropsWithChildren<TabHeaderProps>) {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-3">
      <View className="flex-1">
        <Text variant="overline" numberOfLines={1}>
          {overline}
        </Text>
        <Text variant="display" role="heading" className={isNarrow ? 'text-2xl' : 'text-3xl'}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
