import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE_PT = 16;
const SWIPE_DISTANCE_PT = 72;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
/** The fraction of the finger's movement that the content follows towards a missing neighbour. */
const OVERSCROLL_FACTOR = 0.25;
/** Left free for the iOS back swipe. */
const BACK_GESTURE_WIDTH_PT = 24;

interface SwipeableViewProps {
  isEnabled: boolean;
  onSwipeLeft: (() => void) | undefined;
  onSwipeRight: (() => void) | undefined;
  children: ReactNode;
}

export function SwipeableView({
  isEnabled,
  onSwipeLeft,
  onSwipeRight,
  children,
}: SwipeableViewProps): ReactElement {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const swipeGesture = Gesture.Pan()
    .withTestId('entry-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .hitSlop({ left: -BACK_GESTURE_WIDTH_PT })
    .activeOffsetX([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .onUpdate(({ translationX }) => {
      const onSwipe = translationX < 0 ? onSwipeLeft : onSwipeRight;
      offsetX.set(onSwipe ? translationX : translationX * OVERSCROLL_FACTOR);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const onSwipe = distance < 0 ? onSwipeLeft : onSwipeRight;
      if (isSuccessful && onSwipe && Math.abs(distance) > SWIPE_DISTANCE_PT) scheduleOnRN(onSwipe);
      else offsetX.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
