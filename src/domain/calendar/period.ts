import { add } from 'date-fns/add';

import { formatCount } from '@/utils/plural';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** `timestamp` and the result are epoch milliseconds. */
export function addPeriod(timestamp: number, { unit, count }: Period): number {
  return add(timestamp, { [`${unit}s`]: count }).getTime();
}

/** Writes weeks as days: "7 days", "1 month". */
export function formatPeriod({ unit, count }: Period): string {
  if (unit === 'week') return formatPeriod({ unit: 'day', count: count * 7 });
  return formatCount(count, unit);
}
