import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SectionHeader } from '@/components/browsing/SectionHeader';
import { formatMonthAndYear } from '@/domain/calendar/dateFormat';
import { formatCount } from '@/utils/plural';

interface MonthHeaderProps {
  /** YYYY-MM. */
  month: string;
  entryCount: number;
}

export function MonthHeader({ month, entryCount }: MonthHeaderProps): ReactElement {
  const router = useRouter();
  const title = formatMonthAndYear(month);
  const countText = formatCount(entryCount, 'horizon');
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${countText}. See them as one horizon`}
      className="min-h-12 justify-center pl-4 pr-3 pt-1 active:opacity-60"
      onPress={() => router.navigate({ pathname: '/montage', params: { month } })}
    >
      <SectionHeader title={title} linkText={countText} />
    </Pressable>
  );
}
