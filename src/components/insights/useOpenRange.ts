import { useRouter } from 'expo-router';

import type { DateRange } from '@/domain/browsing/dateRange';
import type { Direction } from '@/domain/tilt/tilt';

/** Returns a function that lists the entries of a range, optionally those of one direction. */
export function useOpenRange(): (range: DateRange, direction?: Direction) => void {
  const router = useRouter();
  return ({ startDate, endDate }, direction) =>
    router.navigate({ pathname: '/range', params: { startDate, endDate, direction } });
}
