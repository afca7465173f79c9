import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { EntryList } from '@/components/browsing/EntryList';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import {
  filterByDateRange,
  formatDateRange,
  type RangeFilter,
  rangeFilterSchema,
} from '@/domain/browsing/dateRange';
import type { Direction } from '@/domain/tilt/tilt';
import { useEntries } from '@/hooks/useEntries';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/plural';
import { STRIP_UNKNOWN_KEYS } from '@/utils/schemas';

const DIRECTION_TITLES: Record<Direction, string> = {
  level: 'Level shots',
  clockwise: 'Clockwise shots',
  counterclockwise: 'Counter-clockwise shots',
};

function RangeResults({ startDate, endDate, direction }: RangeFilter): ReactElement {
  const entries = useEntries();
  const today = useToday();
  const results = useMemo(
    () =>
      filterByDateRange(entries, { startDate, endDate }).filter(
        (entry) => !direction || entry.direction === direction,
      ),
    [entries, startDate, endDate, direction],
  );

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        title={direction ? DIRECTION_TITLES[direction] : 'Horizons'}
        leading={<BackButton />}
      />
      <AppText
        variant="caption"
        tone="secondary"
        className="w-full max-w-content self-center px-4 pb-2"
      >
        {formatDateRange({ startDate, endDate }, today)} · {formatCount(results.length, 'horizon')}
      </AppText>
      {results.length > 0 ? (
        <EntryList entries={results} />
      ) : (
        <ScrollContent>
          <StatusMessage icon="calendar-blank-outline" title="No horizons on these days" />
        </ScrollContent>
      )}
    </Screen>
  );
}

/** Lists the entries behind a readout or a bar of Insights. */
export function DateRangeScreen(): ReactElement {
  const filter = rangeFilterSchema.try(useLocalSearchParams(), STRIP_UNKNOWN_KEYS);
  return filter.ok ? <RangeResults {...filter.value} /> : <Redirect href="/" />;
}
