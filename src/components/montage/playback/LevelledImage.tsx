import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import type { Entry } from '@/domain/journal/entry';
import type { Placement } from '@/domain/montage/placement';
import type { Size } from '@/domain/photo/photoSize';
import { useFileUri } from '@/hooks/useFileUri';

/** The fraction of the photo's height that an edge extension shows, and how far it is stretched. */
const EDGE_FRACTION = 0.01;
const EDGE_STRETCH = 40;

interface LevelledImageProps extends Pick<ImageProps, 'onError' | 'onLoad'> {
  entry: Entry;
  path: string;
  stageSize: Size;
  placement: Placement;
  /** In pixels. */
  decodeSize: Size;
  /** Stretches the photo's edge nearest to the horizon outwards, as Skia's clamping does. */
  isEdgeExtension?: boolean;
}

/**
 * Shows the entry's photo with its horizon level on the stage's middle row. The native decoders
 * take their bound from the view's layout, so the view has `decodeSize` and a transform enlarges it.
 */
export function LevelledImage({
  entry,
  path,
  stageSize,
  placement: { anchorX, anchorY, scale },
  decodeSize,
  isEdgeExtension = false,
  ...imageProps
}: LevelledImageProps): ReactElement {
  const width = decodeSize.width / PixelRatio.get();
  const height = decodeSize.height / PixelRatio.get();
  const edgeOffsetY = Math.sign(anchorY - 0.5) * (0.5 - EDGE_FRACTION) * height;
  const edgeTransform = [
    { translateY: edgeOffsetY },
    { scaleY: EDGE_STRETCH },
    { translateY: -edgeOffsetY },
  ];
  const transform = [
    { translateX: (stageSize.width - width) / 2 },
    { translateY: (stageSize.height - height) / 2 },
    { rotate: `${entry.angleDeg}deg` },
    { scale: (scale * entry.photoWidth) / width },
    { translateX: (0.5 - anchorX) * width },
    { translateY: (0.5 - anchorY) * height },
    ...(isEdgeExtension ? edgeTransform : []),
  ];

  return (
    <Image
      source={{ uri: useFileUri(path) }}
      contentFit="cover"
      // A memory cache would keep every photo that has played.
      cachePolicy="none"
      enforceEarlyResizing
      accessibilityIgnoresInvertColors
      style={{ position: 'absolute', top: 0, left: 0, width, height, transform }}
      {...imageProps}
    />
  );
}
