import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getUnsavedPhotoSource } from '@/actions/photo/unsavedPhotos';
import { Icon } from '@/components/common/Icon';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { GaugeOverlay } from '@/components/tilt/GaugeOverlay';
import { hasImage, type UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { scaleSize, type Size } from '@/domain/photo/photoSize';
import type { Point } from '@/domain/photo/rect';
import { useAppContext } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewport } from '@/hooks/useViewport';
import { getGauge } from '@/rendering/gauge';
import { getFocalPoint } from '@/rendering/horizonCrop';
import { colors } from '@/theme/tokens';

/** For a file whose size the picker could not read. */
const DEFAULT_SIZE: Size = { width: 4, height: 3 };
const CENTER: Point = { x: 0.5, y: 0.5 };
/** Below this, the form scrolls instead. */
const MIN_HEIGHT = 112;
/** A wider panorama is cropped, because the gauge would not show on it. */
const MAX_ASPECT_RATIO = 2.4;

/** Takes the height that the form leaves, up to that of the whole photo. */
function usePortraitStyle({ width, height }: Size): ViewStyle {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return {
    flexGrow: 1,
    height: isKeyboardVisible ? 0 : MIN_HEIGHT,
    maxHeight: useViewport().width / Math.min(MAX_ASPECT_RATIO, width / height),
  };
}

/**
 * Covers `frame` with the whole photo, in the crop of `getHorizonCrop`. The frame clips it, because
 * an image decodes again whenever its own size changes, as it would while the keyboard slides in.
 */
function getImageStyle(photo: Size, frame: Size, focalPoint: Point = CENTER): ViewStyle {
  const scale = Math.max(frame.width / photo.width, frame.height / photo.height);
  const { width, height } = scaleSize(photo, scale);
  return {
    position: 'absolute',
    width,
    height,
    left: `${focalPoint.x * 100}%`,
    top: `${focalPoint.y * 100}%`,
    transform: [{ translateX: -focalPoint.x * width }, { translateY: -focalPoint.y * height }],
  };
}

interface DraftPhotoViewProps {
  photo: UnsavedPhoto;
}

/** The photo under its gauge, cropped around the horizon where it does not fit. */
export const DraftPhotoView = memo(function DraftPhotoView({
  photo,
}: DraftPhotoViewProps): ReactElement {
  const { analysis } = photo;
  const { isLandscape } = useViewport();
  const [frameSize, handleLayout] = useLayoutSize();
  const source = getUnsavedPhotoSource(useAppContext(), photo);
  const size = source.width > 0 ? source : DEFAULT_SIZE;
  const portraitStyle = usePortraitStyle(size);
  const horizon =
    analysis.status === 'measured'
      ? { ...analysis, photoWidth: size.width, photoHeight: size.height }
      : undefined;

  return (
    <View
      testID="draft-photo"
      accessible
      role="img"
      aria-label="Chosen photo"
      className={`items-center justify-center overflow-hidden bg-surface ${isLandscape ? 'mx-4 rounded-card' : ''}`}
      style={isLandscape ? { flex: 1 } : portraitStyle}
      onLayout={handleLayout}
    >
      {!hasImage(photo) && <Icon name="image-broken-variant" size={48} color={colors.secondary} />}
      {hasImage(photo) && frameSize && (
        <View style={getImageStyle(size, frameSize, horizon && getFocalPoint(horizon))}>
          {/* Without early resizing, iOS decodes the original at its full size. */}
          <PhotoImage uri={source.uri} enforceEarlyResizing />
        </View>
      )}
      {horizon && frameSize && (
        <GaugeOverlay size={frameSize} gauge={getGauge(horizon, frameSize)} hasSweep />
      )}
    </View>
  );
});
