import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { getRecentDays } from '@/domain/browsing/memories';
import { formatDayAndMonth, formatWeekdayInitial } from '@/domain/calendar/dateFormat';
import { getDayOfMonth } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { formatEntryLabel } from '@/domain/journal/entryLabel';
import { useViewport } from '@/hooks/useViewport';
import { colors } from '@/theme/tokens';

/** On a narrower screen, the days extend into the margins to come closer to a 48 pt target. */
const MIN_ALIGNED_WIDTH = 360;
/** Seven captions share the screen's width. */
const MAX_FONT_SCALE = 1.3;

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
  const isNarrow = useViewport().width < MIN_ALIGNED_WIDTH;
  return (
    <View className={`flex-row ${isNarrow ? '-mx-3' : '-mx-1'}`}>
      {getRecentDays(entries, today).map(({ entryDate, entry }) => (
        <Pressable
          key={entryDate}
          role="button"
          aria-label={
            entry ? formatEntryLabel(entry) : `Add a horizon for ${formatDayAndMonth(entryDate)}`
          }
          className="flex-1 items-center gap-1 px-1 active:opacity-60"
          onPress={() => (entry ? onOpen(entry) : onAdd(entryDate))}
        >
          <View className="aspect-square w-full overflow-hidden rounded-tile bg-surface">
            {entry ? <EntryThumbnail entry={entry} /> : <EmptyDay isToday={entryDate === today} />}
          </View>
          <AppText
            variant={entryDate === today ? 'captionStrong' : 'caption'}
            tone={entryDate === today ? 'foreground' : 'secondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {formatWeekdayInitial(entryDate)} {getDayOfMonth(entryDate)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
