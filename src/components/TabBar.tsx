import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export interface TabBarItem {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  isActive?: boolean;
  /** Draws the item as the raised action button instead of a tab. */
  isRaised?: boolean;
}

export function TabBar({ items }: { items: TabBarItem[] }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="items-center border-t border-border bg-background"
      style={{ paddingBottom: Math.max(insets.bottom - 8, 8) }}
    >
      <View role="tablist" className="w-full max-w-xl flex-row items-end px-1">
        {items.map((item) => (
          <TabBarButton key={item.label} {...item} />
        ))}
      </View>
    </View>
  );
}

function TabBarButton({ label, icon, onPress, isActive = false, isRaised = false }: TabBarItem) {
  return (
    <Pressable
      role={isRaised ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isActive}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-1 items-center gap-1 active:opacity-70',
        isRaised ? '-mt-5' : 'pt-2.5',
      )}
    >
      {isRaised ? (
        <View className="h-16 w-16 items-center justify-center rounded-full border-[5px] border-background bg-accent">
          <Icon icon={icon} color="on-accent" size={24} />
        </View>
      ) : (
        <View
          className={mergeClasses(
            'h-[34px] w-14 items-center justify-center overflow-hidden rounded-full',
            isActive ? 'bg-accent/15' : 'bg-transparent',
          )}
        >
          <Icon icon={icon} color={isActive ? 'accent-text' : 'secondary'} size={22} />
        </View>
      )}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className={mergeClasses(
          'font-medium text-2xs',
          isActive ? 'text-accent-text' : 'text-secondary',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
