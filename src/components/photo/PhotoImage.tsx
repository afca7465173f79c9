import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Point } from '@/domain/photo/rect';

const FADE_DURATION_MS = 180;
const CENTER: Point = { x: 0.5, y: 0.5 };

export interface PhotoImageProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'blurRadius' | 'enforceEarlyResizing' | 'onError' | 'recyclingKey'
> {
  /** A file's URI, or a bundled image's module id. */
  uri: string | number;
  /** From `getFocalPoint`. The crop is then that of `getHorizonCrop`. */
  focalPoint?: Point;
}

/** Fills its parent by cropping. Stretching would change the visible angle. */
export function PhotoImage({
  uri,
  focalPoint = CENTER,
  ...imageProps
}: PhotoImageProps): ReactElement {
  return (
    <Image
      source={typeof uri === 'string' ? { uri } : uri}
      contentFit="cover"
      contentPosition={{ left: `${focalPoint.x * 100}%`, top: `${focalPoint.y * 100}%` }}
      // A disk cache would keep the original's EXIF data, and a photo after its entry is deleted.
      cachePolicy="memory"
      transition={useReducedMotion() ? 0 : FADE_DURATION_MS}
      pointerEvents="none"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
