import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CARD_CLASSES } from '@/components/common/Card';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { HorizonOverlay } from '@/components/tilt/HorizonOverlay';
import { TiltBadge } from '@/components/tilt/TiltBadge';
import { formatRelativeDate } from '@/domain/calendar/dateFormat';
import type { Entry } from '@/domain/journal/entry';
import { getFirstLine } from '@/domain/journal/note';
import { formatTiltLabel } from '@/domain/tilt/tilt';
import { useFileUri } from '@/hooks/useFileUri';
import { useLayoutSize } from '@/hooks/useLayoutSize';

interface LatestEntryCardProps {
  entry: Entry;
  today: string;
  onOpen: (entry: Entry) => void;
}

/** The photo takes the height that the screen has to spare. */
export function LatestEntryCard({ entry, today, onOpen }: LatestEntryCardProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const photoUri = useFileUri(entry.photoPath);
  const date = formatRelativeDate(entry.entryDate, today);
  const firstLine = getFirstLine(entry.note);

  return (
    <Pressable
      role="button"
      aria-label={`Latest entry. ${date}. ${formatTiltLabel(entry.angleDeg)}. ${firstLine}`}
      className={`${CARD_CLASSES} max-h-[680px] grow active:opacity-80`}
      onPress={() => onOpen(entry)}
    >
      <View className="min-h-44 grow" onLayout={handleLayout}>
        <EntryThumbnail entry={entry} />
        <PhotoImage uri={photoUri} recyclingKey={entry.id} />
        {size && <HorizonOverlay size={size} angleDeg={entry.angleDeg} />}
        <TiltBadge angleDeg={entry.angleDeg} />
      </View>
      <View className="gap-1 px-4 py-3">
        <AppText variant="caption" tone="secondary">
          {date}
        </AppText>
        {firstLine !== '' && <AppText numberOfLines={1}>{firstLine}</AppText>}
      </View>
    </Pressable>
  );
}
