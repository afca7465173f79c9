import { formatFullDate } from '@/domain/calendar/dateFormat';
import type { Entry } from '@/domain/journal/entry';
import { formatTiltLabel } from '@/domain/tilt/tilt';

function formatHorizon({ horizonY, horizonVisibleX }: Entry): string {
  if (horizonY === null || horizonVisibleX === null) return 'Horizon not marked';
  return `Horizon ${Math.round(100 * horizonY)}% from the top`;
}

/** One per editable field, or pair of fields, in the order of display. */
const FIELD_FORMATTERS: ((entry: Entry) => string)[] = [
  ({ note }) => (note === '' ? 'No note' : `“${note}”`),
  ({ entryDate }) => formatFullDate(entryDate),
  ({ angleDeg }) => formatTiltLabel(angleDeg),
  formatHorizon,
  ({ isFavorite }) => (isFavorite ? 'Favourite' : 'Not a favourite'),
];

/** Returns what `entry` has wherever it differs from `otherEntry`, one text per field. */
export function listDifferences(entry: Entry, otherEntry: Entry): string[] {
  const differences = FIELD_FORMATTERS.filter(
    (formatField) => formatField(entry) !== formatField(otherEntry),
  ).map((formatField) => formatField(entry));
  // An adjustment can be smaller than the displayed precision.
  return differences.length > 0 ? differences : ['A slightly different horizon line'];
}
