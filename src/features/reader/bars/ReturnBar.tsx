import { View } from 'react-native';

import { Chip } from '@/components/Chip';

import type { ReaderController } from '../navigation/readerController';

/** Takes the footer's position and height during a visit to a link, search result or annotation. */
export function ReturnBar({ controller }: { controller: ReaderController }) {
  return (
    <View className="h-11 flex-row items-center justify-center gap-2 px-2">
      <Chip
        label="Back to my place"
        isSelected
        onPress={() => controller.startJump({ intent: 'restore' })}
      />
      <Chip label="Read from here" onPress={controller.stayOnPage} />
    </View>
  );
}
