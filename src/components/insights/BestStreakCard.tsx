import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CARD_CLASSES } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ThumbnailStrip } from '@/components/photo/ThumbnailStrip';
import { filterByDateRange, formatDateRange } from '@/domain/browsing/dateRange';
import { findBestStreak } from '@/domain/insights/streaks';
import type { Entry } from '@/domain/journal/entry';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

import { Finding } from './Finding';
import { useOpenRange } from './useOpenRange';

interface BestStreakCardProps {
  entries: Entry[];
  today: string;
}

/** Covers the whole journal, whatever the selected range. One day is not a streak. */
export function BestStreakCard({ entries, today }: BestStreakCardProps): ReactElement | null {
  const openRange = useOpenRange();
  const streak = findBestStreak(entries);
  if (!streak || streak.dayCount < 2) return null;

  const title = `Best streak: ${formatCount(streak.dayCount, 'day')}`;
  const detail = formatDateRange(streak, today);
  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${detail}`}
      className={`${CARD_CLASSES} active:opacity-80`}
      onPress={() => openRange(streak)}
    >
      <ThumbnailStrip entries={filterByDateRange(entries, streak).toReversed()} />
      <View className="flex-row items-center gap-3 py-3 pl-4 pr-3">
        <Finding title={title} detail={detail} />
        <Icon name="chevron-right" size={20} color={colors.secondary} />
      </View>
    </Pressable>
  );
}
