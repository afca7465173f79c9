import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/common/BackButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { CalendarCard } from '@/components/insights/CalendarCard';
import { RangeTabs } from '@/components/insights/RangeTabs';
import { Readout } from '@/components/insights/Readout';
import { TiltCard } from '@/components/insights/TiltCard';
import { countByDirection, getStreak, getTypicalTilt } from '@/domain/insights/statistics';
import { createTiltSeries, type TimeRange } from '@/domain/insights/tiltSeries';
import { formatDegrees } from '@/domain/tilt/tilt';
import { useEntries } from '@/hooks/useEntries';
import { useToday } from '@/hooks/useToday';

export function InsightsScreen(): ReactElement {
  const router = useRouter();
  const entries = useEntries();
  const today = useToday();
  const [range, setRange] = useState<TimeRange>('month');
  const series = createTiltSeries(entries, range, today);
  const typicalTilt = getTypicalTilt(series.entries);

  return (
    <Screen>
      <ScreenHeader title="Insights" leading={<BackButton />} />
      <ScrollContent>
        <RangeTabs selectedRange={range} onSelect={setRange} />
        <View className="flex-row flex-wrap gap-2">
          <Readout
            label="Typical tilt"
            value={typicalTilt === null ? '–' : formatDegrees(typicalTilt)}
          />
          <Readout label="Level shots" value={String(countByDirection(series.entries).level)} />
          <Readout label="Day streak" value={String(getStreak(entries, today))} />
        </View>
        <TiltCard series={series} />
        <CalendarCard
          entries={entries}
          today={today}
          onOpenMonth={(month) => router.navigate({ pathname: '/wall', params: { month } })}
        />
      </ScrollContent>
    </Screen>
  );
}
