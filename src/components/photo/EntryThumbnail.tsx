import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import type { Entry } from '@/domain/journal/entry';
import { useFileUri } from '@/hooks/useFileUri';
import { colors } from '@/theme/tokens';

import { PhotoImage } from './PhotoImage';

interface EntryThumbnailProps {
  entry: Entry;
}

/** Fills its parent with the thumbnail, or with an icon while the file is missing. */
export function EntryThumbnail({ entry }: EntryThumbnailProps): ReactElement {
  const uri = useFileUri(entry.thumbPath);
  // Holds the entry, not a flag, because a list recycles this component for other entries.
  const [failedEntry, setFailedEntry] = useState<Entry | null>(null);

  if (failedEntry === entry) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-surface">
        <Icon name="image-off-outline" color={colors.secondary} />
      </View>
    );
  }
  return <PhotoImage uri={uri} recyclingKey={entry.id} onError={() => setFailedEntry(entry)} />;
}
