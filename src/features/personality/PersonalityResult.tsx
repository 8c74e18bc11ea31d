import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMutation } from '@tanstack/react-query';
import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Personality } from '@contracts/personality';

import { Button } from '@/components/Button';
import { showToast } from '@/components/overlay/Toast';
import { useServices } from '@/services/ServicesContext';

import { PersonalityCard, SHARE_IMAGE_SIZE } from './PersonalityCard';
import { ReasonsCard } from './ReasonsCard';

const MAX_CARD_WIDTH = 420;
const SCREEN_PADDING = 20;

/** `children` is a notice above the card. */
export function PersonalityResult({
  personality,
  children,
}: PropsWithChildren<{ personality: Personality }>) {
  const { sharing } = useServices();
  const insets = useSafeAreaInsets();
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - 2 * SCREEN_PADDING);
  const cardRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const reasonsOffset = useRef(0);
  const share = useMutation({
    mutationFn: () => sharing.shareViewImage(cardRef, SHARE_IMAGE_SIZE),
    onError: () =>
      showToast({
        message: 'Couldn’t share the card. Try again.',
        icon: CircleAlert,
        iconColor: 'danger',
      }),
  });

  return (
    <>
      <ScrollView ref={scrollRef} contentContainerClassName="gap-3 px-5 pb-3">
        {children}
        <PersonalityCard ref={cardRef} personality={personality} width={cardWidth} />
        <View onLayout={({ nativeEvent }) => (reasonsOffset.current = nativeEvent.layout.y)}>
          <ReasonsCard personality={personality} />
        </View>
      </ScrollView>
      <View
        className="flex-row gap-3 px-5 pt-3"
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        <Button
          label="Why this type?"
          variant="secondary"
          className="shrink"
          onPress={() => scrollRef.current?.scrollTo({ y: reasonsOffset.current })}
        />
        <Button
          label="Share"
          icon={Share2}
          className="grow"
          isLoading={share.isPending}
          onPress={() => share.mutate()}
        />
      </View>
    </>
  );
}
