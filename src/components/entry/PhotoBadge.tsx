import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TiltBadge } from '@/components/tilt/TiltBadge';
import type { Entry } from '@/domain/journal/entry';
import { BADGE_METRICS } from '@/rendering/badge';
import { getBadgeCorner } from '@/rendering/gauge';
import type { Rect } from '@/rendering/geometry';

import { HEADER_HEIGHT_PT } from './photoLayout';

const BADGE_ROW_HEIGHT_PT = BADGE_METRICS.height + 2 * BADGE_METRICS.margin;
/** In a lower photo, the badge would cover the centre line. */
const MIN_PHOTO_HEIGHT_PT = 2 * BADGE_ROW_HEIGHT_PT + 24;
/** In a narrower photo, the label would wrap. */
const MIN_FRAME_WIDTH_PT = 320;

interface PhotoBadgeProps {
  entry: Entry;
  /** In screen coordinates. */
  photoRect: Rect;
}

/**
 * Places the badge in the part of the photo that the controls leave free, or above a panorama. Its
 * parent is that free area, which begins under the header.
 */
export function PhotoBadge({ entry, photoRect }: PhotoBadgeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isPanorama = photoRect.height < MIN_PHOTO_HEIGHT_PT;
  const photoTop = photoRect.y - insets.top - HEADER_HEIGHT_PT;
  const top = Math.max(0, isPanorama ? photoTop - BADGE_ROW_HEIGHT_PT : photoTop);
  const width = Math.max(MIN_FRAME_WIDTH_PT, photoRect.width);
  const left = Math.max(0, photoRect.x - insets.left - (width - photoRect.width) / 2);

  return (
    <View
      className="shrink"
      style={{ marginTop: top, paddingLeft: left, height: photoTop + photoRect.height - top }}
    >
      <View className="flex-1" style={{ maxWidth: width }}>
        <TiltBadge
          angleDeg={entry.angleDeg}
          corner={isPanorama ? { isTop: true, isLeft: true } : getBadgeCorner(entry)}
        />
      </View>
    </View>
  );
}
