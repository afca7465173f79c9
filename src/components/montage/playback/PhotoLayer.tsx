import { type ReactElement, useEffect, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { logError } from '@/actions/errorLog';
import { AppText } from '@/components/common/AppText';
import { type Entry, getPhotoSize } from '@/domain/journal/entry';
import { getDecodeSize, placePhoto, REDUCED_PIXEL_COUNT } from '@/domain/montage/placement';
import { getBoundedSize, type Size } from '@/domain/photo/photoSize';
import { useAppContext } from '@/hooks/useAppContext';

import { LevelledImage } from './LevelledImage';

/** Small, so that the extended edge is soft. */
const EXTENSION_SIDE_PX = 256;

interface PhotoLayerProps {
  entry: Entry;
  stageSize: Size;
  /** False while the photo loads out of sight. */
  isShown: boolean;
  fadeDurationMs: number;
  /** Also called when neither of the entry's files can be shown. */
  onLoad: () => void;
}

export function PhotoLayer({
  entry,
  stageSize,
  isShown,
  fadeDurationMs,
  onLoad,
}: PhotoLayerProps): ReactElement {
  const context = useAppContext();
  const [failureCount, setFailureCount] = useState(0);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (isShown) opacity.set(withTiming(1, { duration: fadeDurationMs, easing: Easing.linear }));
  }, [isShown, fadeDurationMs, opacity]);

  const paths = [entry.photoPath, entry.thumbPath];
  const path = paths[failureCount];
  const placement = placePhoto(entry, stageSize);

  function handleError({ error }: { error: string }): void {
    logError(context, 'loadPlaybackPhoto', error);
    setFailureCount(failureCount + 1);
    if (failureCount + 1 === paths.length) onLoad();
  }

  return (
    <Animated.View
      // Android would otherwise fade the overlapping children one by one.
      needsOffscreenAlphaCompositing={!placement.coversFrame}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      {path === undefined ? (
        <View className="flex-1 justify-center bg-surface">
          <View className="h-px bg-secondary" />
          <AppText tone="secondary" className="absolute inset-x-0 bottom-1/2 mb-4 text-center">
            This photo is missing
          </AppText>
        </View>
      ) : (
        <>
          {!placement.coversFrame && (
            <View className="absolute inset-0 bg-surface">
              <LevelledImage
                entry={entry}
                path={entry.thumbPath}
                stageSize={stageSize}
                placement={placement}
                decodeSize={getBoundedSize(getPhotoSize(entry), EXTENSION_SIDE_PX)}
                isEdgeExtension
              />
            </View>
          )}
          <LevelledImage
            entry={entry}
            path={path}
            stageSize={stageSize}
            placement={placement}
            decodeSize={getDecodeSize(
              entry,
              placement.scale * PixelRatio.get(),
              REDUCED_PIXEL_COUNT,
            )}
            onLoad={onLoad}
            onError={handleError}
          />
        </>
      )}
    </Animated.View>
  );
}
