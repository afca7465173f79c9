import { Canvas, Line } from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import {
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Size } from '@/domain/photo/photoSize';
import { getOverlayLine } from '@/rendering/geometry';
import { OVERLAY_STROKES } from '@/rendering/overlayLine';

const [OUTLINE, LINE] = OVERLAY_STROKES;
const SWEEP_DURATION_MS = 600;

interface HorizonOverlayProps {
  size: Size;
  angleDeg: number;
  /** Starts level and sweeps to `angleDeg`. Reanimated skips this under reduced motion. */
  hasSweep?: boolean;
  /** The magnification of an enclosing view, which the strokes compensate for. */
  zoomScale?: SharedValue<number>;
}

export function HorizonOverlay({
  size,
  angleDeg,
  hasSweep = false,
  zoomScale,
}: HorizonOverlayProps): ReactElement {
  const drawnAngleDeg = useSharedValue(hasSweep ? 0 : angleDeg);
  const start = useDerivedValue(() => getOverlayLine(size, drawnAngleDeg.get()).start);
  const end = useDerivedValue(() => getOverlayLine(size, drawnAngleDeg.get()).end);
  const outlineWidth = useDerivedValue(() => OUTLINE.width / (zoomScale?.get() ?? 1));
  const lineWidth = useDerivedValue(() => LINE.width / (zoomScale?.get() ?? 1));

  useEffect(() => {
    drawnAngleDeg.set(
      withTiming(angleDeg, { duration: SWEEP_DURATION_MS, easing: Easing.out(Easing.exp) }),
    );
  }, [angleDeg, drawnAngleDeg]);

  return (
    <View testID="horizon-overlay" pointerEvents="none" className="absolute inset-0">
      <Canvas style={size}>
        <Line p1={start} p2={end} color={OUTLINE.color} strokeWidth={outlineWidth} />
        <Line p1={start} p2={end} color={LINE.color} strokeWidth={lineWidth} />
      </Canvas>
    </View>
  );
}
