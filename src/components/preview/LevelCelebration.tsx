import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { colors } from '@/theme/tokens';

const RAY_ANGLES_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const RAY_STYLE = {
  position: 'absolute',
  width: 8,
  height: 3,
  borderRadius: 2,
  backgroundColor: colors.level,
} as const;
/** The screen has finished sliding in by then. */
const DELAY_MS = 250;
const TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

interface RayProps {
  angleDeg: number;
  progress: SharedValue<number>;
}

function Ray({ angleDeg, progress }: RayProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${angleDeg}deg` },
      { translateX: interpolate(progress.get(), [0, 1], [12, 32]) },
    ],
  }));
  return <Animated.View style={[RAY_STYLE, style]} />;
}

/** A tick that pops once in a burst of rays. Under reduced motion, Reanimated shows only the tick. */
export function LevelCelebration(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(DELAY_MS, withTiming(1, TIMING))), [progress]);
  const tickStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.6, 1], [0.4, 1.25, 1]) }],
  }));

  return (
    <View testID="level-celebration" className="items-center justify-center">
      {RAY_ANGLES_DEG.map((angleDeg) => (
        <Ray key={angleDeg} angleDeg={angleDeg} progress={progress} />
      ))}
      <Animated.View style={tickStyle}>
        <Icon name="check-circle" size={32} color={colors.level} />
      </Animated.View>
    </View>
  );
}
