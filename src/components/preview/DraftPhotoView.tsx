import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { HorizonOverlay } from '@/components/tilt/HorizonOverlay';
import { TiltBadge } from '@/components/tilt/TiltBadge';
import { getEntryPaths } from '@/domain/journal/storagePaths';
import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import type { Size } from '@/domain/photo/photoSize';
import { useFileUri } from '@/hooks/useFileUri';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewport, type Viewport } from '@/hooks/useViewport';
import { getContainedSize } from '@/rendering/geometry';
import { colors, layout } from '@/theme/tokens';

/** For a file whose size the picker could not read. */
const DEFAULT_SIZE: Size = { width: 4, height: 3 };
/** Leaves room for the badge under a panorama. */
const MIN_FRAME_HEIGHT = 176;
/** Leaves room for the form under a portrait photo. */
const MAX_VIEWPORT_FRACTION = 0.38;

function getFrameHeight(photoSize: Size, viewport: Viewport): number {
  const bounds = {
    width: Math.min(viewport.width, layout.maxContentWidth) - 2 * layout.margin,
    height: viewport.height * MAX_VIEWPORT_FRACTION,
  };
  return Math.max(MIN_FRAME_HEIGHT, getContainedSize(photoSize, bounds).height);
}

interface DraftPhotoViewProps {
  photo: UnsavedPhoto;
}

/** The whole photo, with the spinner or the result over it. In landscape it fills its parent. */
export function DraftPhotoView({ photo }: DraftPhotoViewProps): ReactElement {
  const { source, storedSize, analysis } = photo;
  const viewport = useViewport();
  const [frameSize, handleLayout] = useLayoutSize();
  const storedUri = useFileUri(getEntryPaths(photo.id).photoPath);
  const photoSize = storedSize ?? (source.width > 0 ? source : DEFAULT_SIZE);
  const displaySize = frameSize && getContainedSize(photoSize, frameSize);
  const isUnreadable = analysis.status === 'unreadable';

  return (
    <View
      testID="draft-photo"
      className="items-center justify-center overflow-hidden rounded-card bg-surface"
      style={viewport.isLandscape ? { flex: 1 } : { height: getFrameHeight(photoSize, viewport) }}
      onLayout={handleLayout}
    >
      {isUnreadable && <Icon name="image-broken-variant" size={48} color={colors.secondary} />}
      {!isUnreadable && displaySize && (
        <View
          accessible
          role="img"
          aria-label="Chosen photo"
          className="absolute"
          style={displaySize}
        >
          {/* Without early resizing, iOS decodes the original at its full size. */}
          <PhotoImage uri={storedSize ? storedUri : source.uri} enforceEarlyResizing />
          {analysis.status === 'measured' && (
            <HorizonOverlay size={displaySize} angleDeg={analysis.angleDeg} hasSweep />
          )}
        </View>
      )}
      {analysis.status === 'measured' && <TiltBadge angleDeg={analysis.angleDeg} />}
      {analysis.status === 'measuring' && (
        <View className="items-center gap-2 rounded-control bg-badge p-4">
          <ActivityIndicator size="large" color={colors.level} aria-label="Measuring" />
          <AppText variant="captionStrong">Finding the horizon…</AppText>
        </View>
      )}
    </View>
  );
}
