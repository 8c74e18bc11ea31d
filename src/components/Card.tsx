import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './mergeClasses';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-card border border-border bg-surface p-4',
        className,
      )}
      {...props}
    />
  );
}
