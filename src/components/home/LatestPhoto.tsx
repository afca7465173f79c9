import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { MeasuredPhoto } from '@/components/photo/MeasuredPhoto';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { TiltBadge } from '@/components/tilt/TiltBadge';
import type { Entry } from '@/domain/journal/entry';
import { useFileUri } from '@/hooks/useFileUri';
import { useImageRevision } from '@/hooks/useImageRevision';
import { useViewport, type Viewport } from '@/hooks/useViewport';
import { getBadgeCorner } from '@/rendering/gauge';
import { layout } from '@/theme/tokens';

/** Of the screen's height. The card's caption and the week then show without scrolling. */
const MAX_HEIGHT_FRACTION = 0.57;
/** A wider frame would be mostly covered by the badge. */
const MAX_FRAME_ASPECT_RATIO = 2;
const BACKDROP_BLUR_RADIUS = 30;

function getFrameAspectRatio(photoAspectRatio: number, viewport: Viewport): number {
  const columnWidth = viewport.isLandscape ? viewport.width / 2 : viewport.width;
  const frameWidth = Math.min(columnWidth, layout.maxContentWidth) - 2 * layout.margin;
  const minAspectRatio = frameWidth / (viewport.height * MAX_HEIGHT_FRACTION);
  return Math.max(minAspectRatio, Math.min(photoAspectRatio, MAX_FRAME_ASPECT_RATIO));
}

interface LatestPhotoProps {
  entry: Entry;
}

/** Shows the whole photo. A very tall or wide one is centred on a blurred copy of itself. */
export const LatestPhoto = memo(function LatestPhoto({ entry }: LatestPhotoProps): ReactElement {
  const photoUri = useFileUri(entry.photoPath);
  const thumbnailUri = useFileUri(entry.thumbPath);
  const imageRevision = useImageRevision(entry.id);
  const photoAspectRatio = entry.photoWidth / entry.photoHeight;
  const frameAspectRatio = getFrameAspectRatio(photoAspectRatio, useViewport());
  const widthFraction = Math.min(1, photoAspectRatio / frameAspectRatio);

  return (
    <View
      className="w-full items-center justify-center overflow-hidden"
      style={{ aspectRatio: frameAspectRatio }}
    >
      {photoAspectRatio !== frameAspectRatio && (
        <View className="absolute inset-0 opacity-40">
          <PhotoImage uri={thumbnailUri} blurRadius={BACKDROP_BLUR_RADIUS} />
        </View>
      )}
      <View
        testID="latest-photo"
        style={{ width: `${widthFraction * 100}%`, aspectRatio: photoAspectRatio }}
      >
        <MeasuredPhoto
          key={imageRevision}
          uri={photoUri}
          photo={entry}
          placeholder={<EntryThumbnail entry={entry} />}
          hasBadge={false}
        />
      </View>
      <TiltBadge angleDeg={entry.angleDeg} corner={getBadgeCorner(entry)} />
    </View>
  );
});
