import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Entry } from '@/domain/journal/entry';

import { EntryThumbnail } from './EntryThumbnail';

const MAX_THUMBNAIL_COUNT = 7;

interface ThumbnailStripProps {
  /** Oldest first. Only the last few are shown. */
  entries: Entry[];
}

export function ThumbnailStrip({ entries }: ThumbnailStripProps): ReactElement {
  return (
    <View className="h-24 flex-row gap-px">
      {entries.slice(-MAX_THUMBNAIL_COUNT).map((entry) => (
        <View key={entry.id} className="flex-1 overflow-hidden">
          <EntryThumbnail entry={entry} />
        </View>
      ))}
    </View>
  );
}
