import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { logError } from '@/actions/errorLog';
import { Icon } from '@/components/common/Icon';
import { TileLine } from '@/components/tilt/TileLine';
import type { Entry } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';
import { useFileUri } from '@/hooks/useFileUri';
import { useImageRevision } from '@/hooks/useImageRevision';
import { getFocalPoint, type PhotoHorizon } from '@/rendering/horizonCrop';
import { colors } from '@/theme/tokens';

import { PhotoImage } from './PhotoImage';

/** An entry, or the same fields of a photo that is not saved yet. */
export type ThumbnailSource = PhotoHorizon & Pick<Entry, 'thumbPath'> & Partial<Pick<Entry, 'id'>>;

interface EntryThumbnailProps {
  entry: ThumbnailSource;
  hasLine?: boolean;
}

/** Fills its parent with a crop that keeps the horizon, or with an icon while the file is missing. */
export const EntryThumbnail = memo(function EntryThumbnail({
  entry,
  hasLine = false,
}: EntryThumbnailProps): ReactElement {
  const context = useAppContext();
  const uri = useFileUri(entry.thumbPath);
  const imageKey = `${entry.thumbPath}-${useImageRevision(entry.id ?? '')}`;
  // A key, not a flag, so that a rewritten file or a recycled tile's next entry is loaded.
  const [failedImageKey, setFailedImageKey] = useState<string | null>(null);

  if (failedImageKey === imageKey) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-surface">
        <Icon name="image-off-outline" color={colors.secondary} />
      </View>
    );
  }
  return (
    <>
      <PhotoImage
        uri={uri}
        focalPoint={getFocalPoint(entry)}
        recyclingKey={imageKey}
        onError={({ error }) => {
          logError(context, 'loadThumbnail', error);
          setFailedImageKey(imageKey);
        }}
      />
      {hasLine && <TileLine angleDeg={entry.angleDeg} />}
    </>
  );
});
