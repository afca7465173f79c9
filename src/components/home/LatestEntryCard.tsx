import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CARD_CLASSES } from '@/components/common/Card';
import { formatRelativeDate } from '@/domain/calendar/dateFormat';
import type { Streak } from '@/domain/insights/streaks';
import type { Entry } from '@/domain/journal/entry';
import { getFirstLine } from '@/domain/journal/note';
import { formatTiltLabel } from '@/domain/tilt/tilt';

import { LatestPhoto } from './LatestPhoto';
import { formatStreakStatus, StreakStatus } from './StreakStatus';

interface LatestEntryCardProps {
  entry: Entry;
  streak: Streak | undefined;
  today: string;
  onOpen: (entry: Entry) => void;
}

export function LatestEntryCard({
  entry,
  streak,
  today,
  onOpen,
}: LatestEntryCardProps): ReactElement {
  const date = formatRelativeDate(entry.entryDate, today);
  const firstLine = getFirstLine(entry.note);
  const status = streak && formatStreakStatus(streak, today);
  const labelParts = ['Latest entry', date, formatTiltLabel(entry.angleDeg), status, firstLine];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join('. ')}
      className={`${CARD_CLASSES} active:opacity-80`}
      onPress={() => onOpen(entry)}
    >
      <LatestPhoto entry={entry} />
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="caption" tone="secondary">
            {date}
          </AppText>
          {streak && <StreakStatus streak={streak} today={today} />}
        </View>
        {firstLine !== '' && <AppText numberOfLines={1}>{firstLine}</AppText>}
      </View>
    </Pressable>
  );
}
