import { formatFullDate } from '../calendar/dateFormat';
import { formatDegrees, formatDirection, formatTiltLabel, getDirection } from '../tilt/tilt';
import type { Entry } from './entry';

/** What a screen reader says for an entry's thumbnail. */
export function formatEntryLabel({ entryDate, angleDeg }: Entry): string {
  return `${formatFullDate(entryDate)}, ${formatTiltLabel(angleDeg)}`;
}

/** Returns, for example, "Adjusted from 2.3° clockwise" or "Adjusted from level". */
export function formatAdjustment(detectedAngleDeg: number): string {
  const direction = getDirection(detectedAngleDeg);
  if (direction === 'level') return 'Adjusted from level';
  return `Adjusted from ${formatDegrees(detectedAngleDeg)} ${formatDirection(direction)}`;
}
