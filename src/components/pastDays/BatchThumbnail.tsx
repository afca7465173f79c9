import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { getEntryPaths } from '@/domain/journal/storagePaths';
import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { colors } from '@/theme/tokens';

const UNKNOWN_HORIZON = { angleDeg: 0, horizonY: null, horizonVisibleX: null };

interface BatchThumbnailProps {
  photo: UnsavedPhoto;
}

/** Shows only the stored thumbnail, since the picker's copy would be another full-size decode. */
export function BatchThumbnail({ photo }: BatchThumbnailProps): ReactElement {
  const { id, analysis, storedSize } = photo;
  const isMeasured = analysis.status === 'measured';

  return (
    <View className="h-20 w-24 items-center justify-center overflow-hidden rounded-tile bg-border">
      {storedSize && (
        <EntryThumbnail
          entry={{
            ...(isMeasured ? analysis : UNKNOWN_HORIZON),
            ...getEntryPaths(id),
            photoWidth: storedSize.width,
            photoHeight: storedSize.height,
          }}
          hasLine={isMeasured}
        />
      )}
      {!storedSize && <Icon name="image-outline" color={colors.secondary} />}
    </View>
  );
}
