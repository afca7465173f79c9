import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SegmentedTabs } from '@/components/browsing/SegmentedTabs';
import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { BestStreakCard } from '@/components/insights/BestStreakCard';
import { CalendarCard } from '@/components/insights/CalendarCard';
import { Readouts } from '@/components/insights/Readouts';
import { RecordCards } from '@/components/insights/RecordCards';
import { TiltCard } from '@/components/insights/TiltCard';
import { TrendCard } from '@/components/insights/TrendCard';
import { findCurrentStreak } from '@/domain/insights/streaks';
import { createTiltSeries, type TimeRange } from '@/domain/insights/tiltSeries';
import { useEntries } from '@/hooks/useEntries';
import { useToday } from '@/hooks/useToday';

const RANGE_TABS = [
  { value: 'month', label: '30 days' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

const EMPTY_RANGE_TITLES: Record<TimeRange, string> = {
  month: 'No horizons in the last 30 days',
  year: 'No horizons in the last year',
  all: 'No horizons to measure yet',
};

export function InsightsScreen(): ReactElement {
  const router = useRouter();
  const entries = useEntries();
  const today = useToday();
  const [range, setRange] = useState<TimeRange>('month');
  const series = createTiltSeries(entries, range, today);

  return (
    <Screen>
      <ScreenHeader title="Insights" leading={<BackButton />} />
      <ScrollContent>
        <SegmentedTabs tabs={RANGE_TABS} selectedValue={range} onSelect={setRange} />
        {series.entries.length > 0 ? (
          <>
            <RecordCards entries={series.entries} today={today} />
            <Readouts series={series} currentStreak={findCurrentStreak(entries, today)} />
            <TrendCard entries={series.entries} />
            <TiltCard series={series} />
          </>
        ) : (
          <Card className="py-2">
            <StatusMessage icon="calendar-blank-outline" title={EMPTY_RANGE_TITLES[range]}>
              {range !== 'all' && entries.length > 0 && (
                <Button variant="secondary" label="Show all" onPress={() => setRange('all')} />
              )}
            </StatusMessage>
          </Card>
        )}
        <BestStreakCard entries={entries} today={today} />
        <CalendarCard
          entries={entries}
          today={today}
          onOpenMonth={(month) => router.navigate({ pathname: '/wall', params: { month } })}
        />
      </ScrollContent>
    </Screen>
  );
}
