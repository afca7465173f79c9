import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { HorizonOverlay } from '@/components/tilt/HorizonOverlay';
import type { Entry } from '@/domain/journal/entry';
import type { Size } from '@/domain/photo/photoSize';
import { useFileUri } from '@/hooks/useFileUri';
import { getStraighteningScale } from '@/rendering/geometry';

const STRAIGHTEN_DURATION_MS = 450;

interface EntryPhotoProps {
  entry: Entry;
  size: Size;
  zoomScale: SharedValue<number>;
  isStraightened: boolean;
  onError: () => void;
}

/** The photo with its line, or levelled and cropped without it. */
export function EntryPhoto({
  entry,
  size,
  zoomScale,
  isStraightened,
  onError,
}: EntryPhotoProps): ReactElement {
  const { angleDeg } = entry;
  const photoUri = useFileUri(entry.photoPath);
  const progress = useDerivedValue(() =>
    withTiming(isStraightened ? 1 : 0, { duration: STRAIGHTEN_DURATION_MS }),
  );
  const photoStyle = useAnimatedStyle(() => {
    const rotationDeg = angleDeg * progress.get();
    return {
      transform: [
        { rotate: `${rotationDeg}deg` },
        { scale: getStraighteningScale(size, rotationDeg) },
      ],
    };
  });
  const overlayStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  return (
    <View
      accessible
      role="img"
      aria-label={isStraightened ? 'Straightened photo' : 'Photo with its horizon line'}
      className="absolute overflow-hidden"
      style={size}
    >
      <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
        <EntryThumbnail entry={entry} />
        {/* Zooming needs the full resolution. */}
        <PhotoImage uri={photoUri} allowDownscaling={false} onError={onError} />
        <Animated.View style={[StyleSheet.absoluteFill, overlayStyle]}>
          <HorizonOverlay size={size} angleDeg={angleDeg} zoomScale={zoomScale} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}
