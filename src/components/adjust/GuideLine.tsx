import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Point } from '@/domain/photo/rect';

const OUTLINE_WIDTH = 1;

interface GuideLineProps {
  center: Point;
  angleDeg: number;
  length: number;
  width: number;
}

/** The parent clips it. */
export function GuideLine({ center, angleDeg, length, width }: GuideLineProps): ReactElement {
  const height = width + 2 * OUTLINE_WIDTH;
  return (
    <View
      pointerEvents="none"
      className="absolute left-0 top-0 justify-center bg-overlayOutline"
      style={{
        width: length,
        height,
        // A transform, because layout would round the position to whole pixels.
        transform: [
          { translateX: center.x - length / 2 },
          { translateY: center.y - height / 2 },
          { rotate: `${-angleDeg}deg` },
        ],
      }}
    >
      <View className="bg-overlayLine" style={{ height: width }} />
    </View>
  );
}
