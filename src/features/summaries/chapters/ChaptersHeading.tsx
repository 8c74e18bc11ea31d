import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { formatCount } from '@/components/format';
import { Text } from '@/components/Text';

interface ChaptersHeadingProps {
  foldedRowCount: number;
  hasReadChapter: boolean;
  onUnfold(): void;
}

export function ChaptersHeading({
  foldedRowCount,
  hasReadChapter,
  onUnfold,
}: ChaptersHeadingProps) {
  return (
    <View className="mb-1">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text variant="heading" role="heading">
          Chapters
        </Text>
        {foldedRowCount > 0 && (
          <Chip
            icon={ChevronsUpDown}
            iconColor="secondary"
            label={`Show ${foldedRowCount} earlier`}
            accessibilityLabel={`Show ${formatCount(foldedRowCount, 'earlier chapter')}`}
            onPress={onUnfold}
          />
        )}
      </View>
      {!hasReadChapter && (
        <Text variant="secondary" className="-mt-1 mb-2.5">
          Began on paper? Tap the last chapter you finished to mark everything up to it as read.
        </Text>
      )}
    </View>
  );
}
