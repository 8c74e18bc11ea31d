import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useBottomPadding } from '@/components/Screen';
import { Text } from '@/components/Text';

import { ArtworkThumbnail } from './ArtworkThumbnail';

interface PersonalityTeaserProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The frame of every state without a result. `children` say what to do next. */
export function PersonalityTeaser({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<PersonalityTeaserProps>) {
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingBottom: useBottomPadding(),
      }}
    >
      <View className="items-center px-8 py-4">
        <View className="items-center justify-center">
          <View
            className="absolute opacity-70"
            style={{ transform: [{ translateX: -76 }, { rotate: '-12deg' }] }}
          >
            <ArtworkThumbnail type="morningLark" size={112} />
          </View>
          <View
            className="absolute opacity-70"
            style={{ transform: [{ translateX: 76 }, { rotate: '12deg' }] }}
          >
            <ArtworkThumbnail type="deepDiver" size={112} />
          </View>
          <ArtworkThumbnail type="nightPhilosopher" size={144} />
        </View>
        <View className="-mt-6 rounded-full border-4 border-background bg-ai-surface p-3">
          <Icon icon={icon} color="ai" />
        </View>
        <Text variant="title" role="heading" className="mt-4 text-center">
          {title}
        </Text>
        <Text className="mt-2 max-w-sm text-center text-secondary">{message}</Text>
        <View className="mt-6 w-full max-w-xs gap-3">{children}</View>
      </View>
    </ScrollView>
  );
}
