import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { getRecentDays } from '@/domain/browsing/memories';
import { formatDayAndMonth, formatWeekdayInitial } from '@/domain/calendar/dateFormat';
import type { Entry } from '@/domain/journal/entry';
import { formatEntryLabel } from '@/domain/journal/entryLabel';
import { colors } from '@/theme/tokens';

interface EmptyDayProps {
  isToday: boolean;
}

function EmptyDay({ isToday }: EmptyDayProps): ReactElement {
  const borderClasses = isToday ? 'border-dashed border-level' : 'border-border bg-surface';
  return (
    <View className={`flex-1 items-center justify-center rounded-tile border ${borderClasses}`}>
      <Icon name="plus" size={18} color={isToday ? colors.level : colors.secondary} />
    </View>
  );
}

interface WeekStripProps {
  entries: Entry[];
  today: string;
  onOpen: (entry: Entry) => void;
  onAdd: (entryDate: string) => void;
}

export function WeekStrip({ entries, today, onOpen, onAdd }: WeekStripProps): ReactElement {
  return (
    <View className="-mx-1 flex-row">
      {getRecentDays(entries, today).map(({ entryDate, entry }) => (
        <Pressable
          key={entryDate}
          role="button"
          aria-label={
            entry ? formatEntryLabel(entry) : `Add a horizon for ${formatDayAndMonth(entryDate)}`
          }
          className="flex-1 items-center gap-1 p-1 active:opacity-60"
          onPress={() => (entry ? onOpen(entry) : onAdd(entryDate))}
        >
          <View className="aspect-square w-full overflow-hidden rounded-tile">
            {entry ? <EntryThumbnail entry={entry} /> : <EmptyDay isToday={entryDate === today} />}
          </View>
          <AppText variant="caption" tone={entryDate === today ? 'foreground' : 'secondary'}>
            {formatWeekdayInitial(entryDate)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
