import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TiltBadge } from '@/components/tilt/TiltBadge';
import type { Entry } from '@/domain/journal/entry';
import type { Rect } from '@/domain/photo/rect';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewport } from '@/hooks/useViewport';

import { getBadgePlacement, HEADER_HEIGHT_PT } from './photoLayout';

interface PhotoBadgeProps {
  entry: Entry;
  /** In screen coordinates. */
  photoRect: Rect;
}

/** Fills the area that the header and the panel leave free, and places the badge in it. */
export function PhotoBadge({ entry, photoRect }: PhotoBadgeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const viewport = useViewport();
  const [freeSize, handleLayout] = useLayoutSize();
  const relativeRect = {
    ...photoRect,
    x: photoRect.x - insets.left,
    y: photoRect.y - insets.top - HEADER_HEIGHT_PT,
  };
  const placement = getBadgePlacement(entry, relativeRect, freeSize ?? viewport);

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {placement && (
        <View className="absolute" style={placement.frame}>
          <TiltBadge angleDeg={entry.angleDeg} corner={placement.corner} />
        </View>
      )}
    </View>
  );
}
