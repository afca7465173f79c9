import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/domain/photo/photoSize';
import { OVERLAY_STROKES } from '@/theme/tokens';

const [OUTLINE, LINE] = OVERLAY_STROKES;

interface ZoomedLineProps {
  size: Size;
  angleDeg: number;
  /** The magnification of an enclosing view, which the line's width compensates for. */
  zoomScale: SharedValue<number>;
}

/** The centre line as a view, which stays sharp where a magnified Skia canvas would blur. */
export function ZoomedLine({ size, angleDeg, zoomScale }: ZoomedLineProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-angleDeg}deg` }, { scaleY: 1 / zoomScale.get() }],
  }));
  const outlineStyle = {
    width: Math.hypot(size.width, size.height),
    height: OUTLINE.width,
    backgroundColor: OUTLINE.color,
    justifyContent: 'center',
  } as const;

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Animated.View testID="zoomed-line" style={[outlineStyle, animatedStyle]}>
        <View style={{ height: LINE.width, backgroundColor: LINE.color }} />
      </Animated.View>
    </View>
  );
}
