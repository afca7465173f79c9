import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { TiltLabel } from '@/components/tilt/TiltLabel';
import { highlightDate, highlightNote } from '@/domain/browsing/highlights';
import { formatTileLabel } from '@/domain/browsing/tileLabel';
import { formatFullDate } from '@/domain/calendar/dateFormat';
import { type Entry } from '@/domain/journal/entry';

import { FavoriteMark } from './FavoriteMark';
import { HighlightedText } from './HighlightedText';

interface EntryRowProps {
  entry: Entry;
  queryText: string;
  onOpen: (entry: Entry) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  queryText,
  onOpen,
}: EntryRowProps): ReactElement {
  return (
    <Pressable
      testID="entry-row"
      role="button"
      aria-label={[formatTileLabel(entry), entry.note].filter(Boolean).join('. ')}
      className="w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2 active:bg-surface"
      onPress={() => onOpen(entry)}
    >
      <View className="h-20 w-24 overflow-hidden rounded-tile bg-surface">
        <EntryThumbnail entry={entry} hasLine />
        {entry.isFavorite && <FavoriteMark />}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" tone="secondary" className="shrink">
            <HighlightedText spans={highlightDate(formatFullDate(entry.entryDate), queryText)} />
          </AppText>
          <TiltLabel measurement={entry} />
        </View>
        {entry.note === '' ? (
          <AppText tone="secondary">No note</AppText>
        ) : (
          <AppText numberOfLines={3}>
            <HighlightedText spans={highlightNote(entry.note, queryText)} />
          </AppText>
        )}
      </View>
    </Pressable>
  );
});
