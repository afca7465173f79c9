import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Size } from '@/domain/photo/photoSize';
import { drawGauge, type Gauge } from '@/rendering/gauge';

import { useSweptAngle } from './useSweptAngle';

interface GaugeOverlayProps {
  size: Size;
  gauge: Gauge;
  /** Starts level and sweeps to the gauge's angle. */
  hasSweep?: boolean;
}

/** Covers its parent, which is a photo of `size`. */
export function GaugeOverlay({ size, gauge, hasSweep = false }: GaugeOverlayProps): ReactElement {
  const angleDeg = useSweptAngle(gauge.angleDeg, hasSweep);
  const picture = useDerivedValue(() =>
    createPicture((canvas) => drawGauge(canvas, size, { ...gauge, angleDeg: angleDeg.get() })),
  );

  return (
    <View testID="horizon-overlay" pointerEvents="none" className="absolute inset-0">
      <Canvas style={size}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
