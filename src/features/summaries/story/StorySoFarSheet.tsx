import { View } from 'react-native';

import type { Book } from '@contracts/book';

import { BottomSheet } from '@/components/overlay/BottomSheet';

import { useTargetWork } from '../jobs/useTargetWork';
import { StoryContent, StoryExtentBadge } from './StoryContent';

/** Story so far inside the Reader. Opening it starts the work, which continues after it closes. */
export function StorySoFarSheet({ book, onClose }: { book: Book; onClose(): void }) {
  const work = useTargetWork(book.id, 'story', { isRequested: true });
  if (work.gate.permissionSheet) return work.gate.permissionSheet;
  return (
    <BottomSheet title="Story so far" onClose={onClose}>
      {work.plan?.story && (
        <View className="mb-3 items-start">
          <StoryExtentBadge plan={work.plan} />
        </View>
      )}
      <StoryContent work={work} />
    </BottomSheet>
  );
}
