import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import type { ColorName } from './theme/palettes';
import { usePalette } from './theme/ThemeScope';

interface ProgressBarProps {
  percent: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  className?: string;
}

export function ProgressBar({ percent, label, color = 'accent', className }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className={mergeClasses('h-1 overflow-hidden rounded-full bg-foreground/20', className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: usePalette()[color] }}
      />
    </View>
  );
}
