import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

import { COLUMN_GAP, useGridLayout } from './useGridLayout';

export function BookGridSkeleton({ rowCount }: { rowCount: number }) {
  const { columnCount } = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label="Loading your books" className="gap-5 px-5 pt-2">
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap: COLUMN_GAP }}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} className="flex-1 gap-2">
              <Skeleton className="aspect-[2/3] w-full" />
              <Skeleton className="h-3.5 w-4/5" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
