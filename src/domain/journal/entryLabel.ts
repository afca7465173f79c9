import { formatFullDate } from '../calendar/dateFormat';
import { formatDegreesAndDirection, formatTiltLabel } from '../tilt/tilt';
import { type Entry, isEstimate } from './entry';

/** What a screen reader says for an entry's thumbnail. */
export function formatEntryLabel(entry: Entry): string {
  return `${formatFullDate(entry.entryDate)}, ${formatMeasurementLabel(entry)}`;
}

/** What a screen reader says for a tilt, and for the mark of an estimate. */
export function formatMeasurementLabel(measurement: Parameters<typeof isEstimate>[0]): string {
  const tiltLabel = formatTiltLabel(measurement.angleDeg);
  return isEstimate(measurement) ? `${tiltLabel}, estimate` : tiltLabel;
}

/** Returns, for example, "Adjusted from 2.3° clockwise" or "Adjusted from level". */
export function formatAdjustment(detectedAngleDeg: number): string {
  return `Adjusted from ${formatDegreesAndDirection(detectedAngleDeg)}`;
}
