import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { getTrend, type Trend } from '@/domain/insights/trend';
import type { Entry } from '@/domain/journal/entry';
import { formatDegrees } from '@/domain/tilt/tilt';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

import { Finding } from './Finding';

const TREND_STYLES: Record<Trend['type'], { title: string; icon: IconName; color: string }> = {
  tooFewEntries: {
    title: 'Are you getting steadier?',
    icon: 'timer-sand',
    color: colors.secondary,
  },
  decreasing: { title: "You're getting steadier", icon: 'trending-down', color: colors.level },
  increasing: { title: 'More tilt lately', icon: 'trending-up', color: colors.foreground },
  unchanged: {
    title: 'As steady as before',
    icon: 'approximately-equal',
    color: colors.foreground,
  },
};

function describeTrend(trend: Trend): string {
  if (trend.type === 'tooFewEntries') {
    return `${formatCount(trend.missingCount, 'more measured horizon')} will tell`;
  }
  const [recent, earlier] = [trend.recentTiltDeg, trend.earlierTiltDeg].map(formatDegrees);
  if (recent === earlier) return `Typically ${recent}, then and now`;
  const comparison = `Typically ${recent} lately, and ${earlier} before`;
  return trend.type === 'unchanged' ? `${comparison}, which chance explains` : comparison;
}

interface TrendCardProps {
  entries: Entry[];
}

export function TrendCard({ entries }: TrendCardProps): ReactElement {
  const trend = getTrend(entries);
  const { title, icon, color } = TREND_STYLES[trend.type];
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3">
      <Finding title={title} detail={describeTrend(trend)} />
      <Icon name={icon} size={28} color={color} />
    </Card>
  );
}
