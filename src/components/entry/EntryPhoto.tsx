import type { ImageErrorEventData } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { MeasuredPhoto } from '@/components/photo/MeasuredPhoto';
import type { Entry } from '@/domain/journal/entry';
import type { Size } from '@/domain/photo/photoSize';
import { useFileUri } from '@/hooks/useFileUri';
import { getStraighteningScale } from '@/rendering/geometry';

import { ZoomedLine } from './ZoomedLine';

const STRAIGHTEN_DURATION_MS = 450;

export interface EntryPhotoProps {
  entry: Entry;
  size: Size;
  zoomScale: SharedValue<number>;
  isZoomed: boolean;
  hasOverlay: boolean;
  isStraightened: boolean;
  onError: (event: ImageErrorEventData) => void;
}

/** The photo under its gauge, or under the line alone while zoomed. Straightened, it has neither. */
export function EntryPhoto({
  entry,
  size,
  zoomScale,
  isZoomed,
  hasOverlay,
  isStraightened,
  onError,
}: EntryPhotoProps): ReactElement {
  const { angleDeg } = entry;
  const photoUri = useFileUri(entry.photoPath);
  const isOverlayVisible = hasOverlay && !isStraightened;
  const rotationDeg = useDerivedValue(() =>
    withTiming(isStraightened ? angleDeg : 0, { duration: STRAIGHTEN_DURATION_MS }),
  );
  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${rotationDeg.get()}deg` },
      { scale: getStraighteningScale(size, rotationDeg.get()) },
    ],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={isStraightened ? 'Straightened photo' : 'Photo with its horizon line'}
      className="overflow-hidden"
      style={size}
    >
      <Animated.View testID="rotated-photo" style={[StyleSheet.absoluteFill, photoStyle]}>
        <MeasuredPhoto
          uri={photoUri}
          photo={entry}
          placeholder={<EntryThumbnail entry={entry} />}
          hasBadge={false}
          hasGauge={isOverlayVisible && !isZoomed}
          // Zooming needs the full resolution.
          imageProps={{ allowDownscaling: false, onError }}
        />
        {isOverlayVisible && isZoomed && (
          <ZoomedLine size={size} angleDeg={angleDeg} zoomScale={zoomScale} />
        )}
      </Animated.View>
    </View>
  );
}
