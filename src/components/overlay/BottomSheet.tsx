import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const MAX_WIDTH = 640;

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /**
   * `scroll` fits the sheet to its children and scrolls them when they overflow. `fit` leaves
   * padding and overflow to them. `fill` does too, at full height, for a list.
   */
  layout?: 'scroll' | 'fit' | 'fill';
  isBackdropDimmed?: boolean;
}

/** A sheet that is open while it is mounted. */
export function BottomSheet(props: PropsWithChildren<BottomSheetProps>) {
  return (
    <Overlay onDismiss={props.onClose} isBackdropDimmed={props.isBackdropDimmed}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  layout = 'scroll',
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        offset.set(withTiming(windowHeight, SLIDE_TIMING, () => scheduleOnRN(onClose)));
      } else {
        offset.set(withTiming(0, SLIDE_TIMING));
      }
    });

  const flexGrow = layout === 'fill' ? 1 : 0;
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-center justify-end"
      style={{ paddingTop: insets.top + 16 }}
    >
      <Animated.View
        style={[{ width: '100%', maxWidth: MAX_WIDTH, flexShrink: 1, flexGrow }, slideStyle]}
      >
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="shrink grow overflow-hidden rounded-t-sheet border border-b-0 border-border bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pt-2.5">
              <View className="h-1 w-11 self-center rounded-full bg-track" />
              <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2">
                <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label="Close"
                  variant="plain"
                  color="secondary"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {layout === 'scroll' ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-5 pb-4 pt-1"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </Animated.View>
    </View>
  );
}
