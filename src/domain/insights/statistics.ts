import { getMedian } from '@/utils/median';

import { type Entry, isEstimate } from '../journal/entry';
import { type Direction, roundAngleDeg } from '../tilt/tilt';

const MIN_LEAN_ENTRY_COUNT = 7;
/** The two-sided 95% critical value of the standard normal distribution. */
export const CRITICAL_Z_SCORE = 1.96;

export type Lean =
  | { type: 'tooFewEntries'; missingCount: number }
  | { type: 'mostlyLevel' }
  | { type: 'balanced' }
  | { type: 'leaning'; direction: Direction; typicalTiltDeg: number };

export function getTilt({ angleDeg }: Entry): number {
  return Math.abs(angleDeg);
}

/**
 * Returns the median distance from level in degrees, because one steep photo must not shift the
 * result. `entries` must not be empty.
 */
export function getTypicalTilt(entries: Entry[]): number {
  return roundAngleDeg(getMedian(entries.map(getTilt)));
}

export function countByDirection(entries: Entry[]): Record<Direction, number> {
  const counts = { level: 0, clockwise: 0, counterclockwise: 0 };
  for (const { direction } of entries) counts[direction] += 1;
  return counts;
}

export function excludeEstimates(entries: Entry[]): Entry[] {
  return entries.filter((entry) => !isEstimate(entry));
}

/** Reports a lean only if one direction is more frequent than chance explains, by a sign test. */
export function getLean(entries: Entry[]): Lean {
  if (entries.length < MIN_LEAN_ENTRY_COUNT) {
    return { type: 'tooFewEntries', missingCount: MIN_LEAN_ENTRY_COUNT - entries.length };
  }
  const { clockwise, counterclockwise } = countByDirection(entries);
  const tiltedCount = clockwise + counterclockwise;
  if (Math.abs(clockwise - counterclockwise) <= CRITICAL_Z_SCORE * Math.sqrt(tiltedCount)) {
    return { type: tiltedCount < MIN_LEAN_ENTRY_COUNT ? 'mostlyLevel' : 'balanced' };
  }
  const direction = clockwise > counterclockwise ? 'clockwise' : 'counterclockwise';
  const leaningEntries = entries.filter((entry) => entry.direction === direction);
  return { type: 'leaning', direction, typicalTiltDeg: getTypicalTilt(leaningEntries) };
}
