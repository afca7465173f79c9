import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { formatCompactDate } from '@/domain/calendar/dateFormat';
import { countByDirection, getLean, type Lean } from '@/domain/insights/statistics';
import type { TiltSeries } from '@/domain/insights/tiltSeries';
import { formatDegrees, formatDirection, getDirection } from '@/domain/tilt/tilt';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

import { TiltChart } from './TiltChart';

const LEGEND = [
  { icon: 'arrow-up', color: colors.counterclockwise, label: 'Counter-clockwise' },
  { icon: 'arrow-down', color: colors.clockwise, label: 'Clockwise' },
] as const;

function describeLean(lean: Lean): { title: string; detail: string } {
  switch (lean.type) {
    case 'tooFewEntries':
      return {
        title: 'Tilt over time',
        detail: `${formatCount(lean.missingCount, 'more horizon')} will show which way you lean`,
      };
    case 'balanced':
      return { title: 'No steady lean', detail: 'Neither direction stands out' };
    case 'leaning':
      return {
        title: `You lean ${formatDirection(getDirection(lean.angleDeg))}`,
        detail: `By ${formatDegrees(lean.angleDeg)} on a typical day`,
      };
  }
}

function summarizeSeries({ entries }: TiltSeries): string {
  const { clockwise, counterclockwise, level } = countByDirection(entries);
  return `Chart of tilt over time: ${clockwise} clockwise, ${counterclockwise} counter-clockwise, ${level} level`;
}

interface TiltCardProps {
  series: TiltSeries;
}

export function TiltCard({ series }: TiltCardProps): ReactElement {
  const { startDate, endDate, daysPerBar } = series;
  const { title, detail } = describeLean(getLean(series.entries));
  return (
    <Card className="gap-3 p-4">
      <View>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </View>
      <View accessible role="img" aria-label={summarizeSeries(series)}>
        <TiltChart anglesDeg={series.anglesDeg} />
        <View className="ml-8 flex-row flex-wrap justify-between gap-x-2">
          {[startDate, endDate].map((date) => (
            <AppText key={date} variant="caption" tone="secondary">
              {formatCompactDate(date, endDate)}
            </AppText>
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1 border-t border-border pt-3">
        {LEGEND.map(({ icon, color, label }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </View>
        ))}
        {daysPerBar > 1 && (
          <AppText variant="caption" tone="secondary">
            {daysPerBar} days a bar
          </AppText>
        )}
      </View>
    </Card>
  );
}
