import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { formatMonthAndYear, formatShortMonth } from '@/domain/calendar/dateFormat';
import type { CalendarMonth } from '@/domain/insights/yearCalendar';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
const CELL_SIZE = 0.82;

function getCellOpacity(tiltDeg: number): number {
  if (tiltDeg < 0.25) return 1;
  if (tiltDeg < 1) return 0.7;
  return tiltDeg < 2.5 ? 0.45 : 0.25;
}

interface MonthGridProps {
  calendarMonth: CalendarMonth;
  onOpen: (month: string) => void;
}

export function MonthGrid({ calendarMonth, onOpen }: MonthGridProps): ReactElement {
  const { month, firstWeekdayIndex, dayTilts, loggedDayCount } = calendarMonth;
  return (
    <Pressable
      role="button"
      aria-label={`${formatMonthAndYear(month)}, ${formatCount(loggedDayCount, 'day')} logged`}
      disabled={loggedDayCount === 0}
      className="w-1/4 gap-0.5 rounded-tile px-1.5 py-1 active:bg-border"
      onPress={() => onOpen(month)}
    >
      <AppText variant="caption" tone={loggedDayCount > 0 ? 'foreground' : 'secondary'}>
        {formatShortMonth(month)}
      </AppText>
      <View pointerEvents="none" style={{ aspectRatio: COLUMN_COUNT / ROW_COUNT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}>
          {dayTilts.map((tiltDeg, dayIndex) => (
            <Rect
              key={dayIndex}
              x={(firstWeekdayIndex + dayIndex) % COLUMN_COUNT}
              y={Math.floor((firstWeekdayIndex + dayIndex) / COLUMN_COUNT)}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={CELL_SIZE / 4}
              fill={tiltDeg === null ? colors.border : colors.level}
              fillOpacity={tiltDeg === null ? 1 : getCellOpacity(tiltDeg)}
            />
          ))}
        </Svg>
      </View>
    </Pressable>
  );
}
