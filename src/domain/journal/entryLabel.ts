import { formatFullDate } from '../calendar/dateFormat';
import { formatDegreesAndDirection, formatTiltLabel } from '../tilt/tilt';
import type { Entry } from './entry';

/** What a screen reader says for an entry's thumbnail. */
export function formatEntryLabel({ entryDate, angleDeg }: Entry): string {
  return `${formatFullDate(entryDate)}, ${formatTiltLabel(angleDeg)}`;
}

/** Returns, for example, "Adjusted from 2.3° clockwise" or "Adjusted from level". */
export function formatAdjustment(detectedAngleDeg: number): string {
  return `Adjusted from ${formatDegreesAndDirection(detectedAngleDeg)}`;
}
