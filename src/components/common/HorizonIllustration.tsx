import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Rect, Stop } from 'react-native-svg';

import type { Size } from '@/domain/photo/photoSize';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getOverlayLine } from '@/rendering/geometry';
import { colors, illustrationColors } from '@/theme/tokens';

const TILT_DEG = -4;

function Artwork({ width, height }: Size): ReactElement {
  const skyId = useId();
  const groundId = useId();
  const horizonY = height * 0.6;
  const { start, end } = getOverlayLine({ width, height: 2 * horizonY }, TILT_DEG);
  const sunRadius = Math.min(width * 0.17, height * 0.24);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={illustrationColors.zenith} />
          <Stop offset="0.62" stopColor={illustrationColors.horizon} />
        </LinearGradient>
        <LinearGradient id={groundId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={illustrationColors.ground} />
          <Stop offset="1" stopColor={illustrationColors.zenith} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${skyId})`} />
      <Circle
        cx={width / 2}
        cy={horizonY}
        r={sunRadius * 1.65}
        fill={illustrationColors.sun}
        opacity={0.08}
      />
      <Circle cx={width / 2} cy={horizonY} r={sunRadius} fill={illustrationColors.sun} />
      <Polygon
        points={`${start.x},${start.y} ${end.x},${end.y} ${end.x},${height} ${start.x},${height}`}
        fill={`url(#${groundId})`}
      />
      <Line
        x2={width}
        y1={horizonY}
        y2={horizonY}
        stroke={colors.level}
        strokeDasharray="4 5"
        opacity={0.7}
      />
      <Line
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={colors.overlayLine}
        strokeWidth={2}
      />
    </Svg>
  );
}

interface HorizonIllustrationProps {
  /** Must give the illustration a height. */
  className: string;
}

export function HorizonIllustration({ className }: HorizonIllustrationProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      aria-hidden
      className={`overflow-hidden rounded-card ${className}`}
      onLayout={handleLayout}
    >
      <View className="absolute">{size && <Artwork {...size} />}</View>
    </View>
  );
}
