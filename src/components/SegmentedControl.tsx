import { Pressable, View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; labelClassName?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-button border border-border bg-surface p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 4, bottom: 4 }}
            className={mergeClasses(
              'min-h-10 flex-1 items-center justify-center rounded-xl px-1 active:opacity-70',
              isSelected ? 'bg-track' : 'bg-transparent',
            )}
          >
            <Text
              className={mergeClasses(
                'text-center font-semibold text-sm',
                !isSelected && 'text-secondary',
                option.labelClassName,
              )}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
