import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

interface PhotoImageProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'enforceEarlyResizing' | 'onError' | 'recyclingKey'
> {
  uri: string;
}

/** Fills its parent by cropping. Stretching would change the visible angle. */
export function PhotoImage({ uri, ...imageProps }: PhotoImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      contentFit="cover"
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
