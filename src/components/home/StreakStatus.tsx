import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { Streak } from '@/domain/insights/streaks';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

interface StreakStatusProps {
  streak: Streak;
  today: string;
}

function listStatusTexts({ streak, today }: StreakStatusProps): string[] {
  return [
    ...(streak.endDate === today ? ['Logged today'] : []),
    ...(streak.dayCount > 1 ? [`${formatCount(streak.dayCount, 'day')} in a row`] : []),
  ];
}

/** What a screen reader says, with the check mark in words. */
export function formatStreakStatus(streak: Streak, today: string): string {
  return listStatusTexts({ streak, today }).join(', ');
}

/** Says only what is done: it never warns of a streak's end, or shows a missed day. */
export function StreakStatus({ streak, today }: StreakStatusProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      {streak.endDate === today && <Icon name="check-circle" size={16} color={colors.level} />}
      <AppText variant="caption" tone="secondary" className="shrink">
        {listStatusTexts({ streak, today }).at(-1)}
      </AppText>
    </View>
  );
}
