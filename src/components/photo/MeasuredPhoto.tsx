import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GaugeOverlay } from '@/components/tilt/GaugeOverlay';
import { TiltBadge } from '@/components/tilt/TiltBadge';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getBadgeCorner, getGauge } from '@/rendering/gauge';
import { getFocalPoint, type PhotoHorizon } from '@/rendering/horizonCrop';

import { PhotoImage, type PhotoImageProps } from './PhotoImage';

interface MeasuredPhotoProps {
  /** A file's URI, or a bundled image's module id. */
  uri: string | number;
  photo: PhotoHorizon;
  /** Shown until the photo has loaded, usually an `EntryThumbnail`. */
  placeholder?: ReactNode;
  hasGauge?: boolean;
  hasBadge?: boolean;
  /** Replaces the tilt label in the badge. */
  badgeLabel?: string;
  /** Starts the gauge level and sweeps it to the photo's angle. */
  hasSweep?: boolean;
  imageProps?: Pick<PhotoImageProps, 'allowDownscaling' | 'onError'>;
}

/** Fills its parent with a photo under the gauge. A parent of another shape crops the photo. */
export function MeasuredPhoto({
  uri,
  photo,
  placeholder,
  hasGauge = true,
  hasBadge = true,
  badgeLabel,
  hasSweep,
  imageProps,
}: MeasuredPhotoProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="measured-photo" className="absolute inset-0" onLayout={handleLayout}>
      {placeholder}
      <PhotoImage
        uri={uri}
        focalPoint={getFocalPoint(photo)}
        recyclingKey={String(uri)}
        {...imageProps}
      />
      {hasGauge && size && (
        <GaugeOverlay size={size} gauge={getGauge(photo, size)} hasSweep={hasSweep} />
      )}
      {hasBadge && (
        <TiltBadge angleDeg={photo.angleDeg} corner={getBadgeCorner(photo)} label={badgeLabel} />
      )}
    </View>
  );
}
