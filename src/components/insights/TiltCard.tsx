import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusChip } from '@/components/browsing/StatusChip';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { formatDayAndMonth, formatFullDate } from '@/domain/calendar/dateFormat';
import { getEntryYear } from '@/domain/calendar/entryDate';
import { countByDirection, getLean, type Lean } from '@/domain/insights/statistics';
import type { TiltBar, TiltSeries } from '@/domain/insights/tiltSeries';
import { type Direction, formatDegrees, formatDirection } from '@/domain/tilt/tilt';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

import { Finding, type FindingProps } from './Finding';
import { TiltChart } from './TiltChart';
import { useOpenRange } from './useOpenRange';

/** Keeps each date under its end of the chart. */
const MAX_AXIS_FONT_SCALE = 1.2;

/** Each icon shows which way that direction's bars point. */
const LEGEND: { direction: Direction; icon: IconName }[] = [
  { direction: 'counterclockwise', icon: 'arrow-up' },
  { direction: 'clockwise', icon: 'arrow-down' },
];

function describeLean(lean: Lean): FindingProps {
  switch (lean.type) {
    case 'tooFewEntries':
      return {
        title: 'Tilt over time',
        detail: `${formatCount(lean.missingCount, 'more horizon')} will show which way you lean`,
      };
    case 'mostlyLevel':
      return { title: 'Tilt over time', detail: 'Too few tilted shots to show a lean' };
    case 'balanced':
      return { title: 'No steady lean', detail: 'Neither direction stands out' };
    case 'leaning':
      return {
        title: `You lean ${formatDirection(lean.direction)}`,
        detail: `Typically by ${formatDegrees(lean.typicalTiltDeg)}`,
      };
  }
}

interface TiltCardProps {
  series: TiltSeries;
}

export function TiltCard({ series }: TiltCardProps): ReactElement {
  const openEntry = useOpenEntry();
  const openRange = useOpenRange();
  const { startDate, endDate, daysPerBar, entries } = series;
  const counts = countByDirection(entries);
  const formatAxisDate =
    getEntryYear(startDate) === getEntryYear(endDate) ? formatDayAndMonth : formatFullDate;

  function openBar(bar: TiltBar): void {
    const [entry] = bar.entries;
    // A bar is narrower than a finger, so the neighbours of a single entry are a swipe away.
    if (entry && bar.entries.length === 1) openEntry(entry, entries);
    else openRange(bar);
  }

  return (
    <Card className="gap-3 px-4 pb-2 pt-3">
      <Finding {...describeLean(getLean(entries))} />
      <View>
        <TiltChart series={series} onOpenBar={openBar} />
        <View className="ml-8 flex-row flex-wrap justify-between gap-x-2">
          {[startDate, endDate].map((date) => (
            <AppText
              key={date}
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            >
              {formatAxisDate(date)}
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="caption" tone="secondary">
        {daysPerBar === 1
          ? 'Green is a level shot. Tap a bar to open its day.'
          : `A bar is your typical tilt each way over ${daysPerBar} days. Green is a level shot. Tap a bar to open its days.`}
      </AppText>
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {LEGEND.filter(({ direction }) => counts[direction] > 0).map(({ direction, icon }) => (
          <StatusChip
            key={direction}
            label={`${counts[direction].toLocaleString()} ${formatDirection(direction)}`}
            indicator={<Icon name={icon} size={14} color={colors[direction]} />}
            onPress={() => openRange(series, direction)}
          />
        ))}
      </View>
    </Card>
  );
}
