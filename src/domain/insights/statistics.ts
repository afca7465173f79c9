import { getMedian } from '@/utils/median';

import { getDayNumber } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import { getDirection, roundAngleDeg } from '../tilt/tilt';

const MIN_LEAN_ENTRY_COUNT = 7;
/** Two-sided 95% critical value of the sign test, by its normal approximation. */
const LEAN_Z_SCORE = 1.96;

export type Lean =
  | { type: 'tooFewEntries'; missingCount: number }
  | { type: 'balanced' }
  | { type: 'leaning'; angleDeg: number };

/** The median, because one steep photo must not shift the result. Null for no values. */
function getMedianDeg(anglesDeg: number[]): number | null {
  return anglesDeg.length > 0 ? roundAngleDeg(getMedian(anglesDeg)) : null;
}

/** Returns the median distance from level, in degrees. */
export function getTypicalTilt(entries: Entry[]): number | null {
  return getMedianDeg(entries.map(({ angleDeg }) => Math.abs(angleDeg)));
}

export function getMedianAngle(entries: Entry[]): number | null {
  return getMedianDeg(entries.map(({ angleDeg }) => angleDeg));
}

export function countByDirection(entries: Entry[]): Record<Entry['direction'], number> {
  const counts = { level: 0, clockwise: 0, counterclockwise: 0 };
  for (const { direction } of entries) counts[direction] += 1;
  return counts;
}

/** Counts consecutive days with an entry. Today without one does not end the streak yet. */
export function getStreak(entries: Entry[], today: string): number {
  const loggedDays = new Set(entries.map(({ entryDate }) => getDayNumber(entryDate)));
  const todayNumber = getDayNumber(today);
  const lastDay = loggedDays.has(todayNumber) ? todayNumber : todayNumber - 1;
  let streak = 0;
  while (loggedDays.has(lastDay - streak)) streak += 1;
  return streak;
}

/** Reports a lean only if one direction is more frequent than chance explains. */
export function getLean(entries: Entry[]): Lean {
  const angleDeg = getMedianAngle(entries);
  if (angleDeg === null || entries.length < MIN_LEAN_ENTRY_COUNT) {
    return { type: 'tooFewEntries', missingCount: MIN_LEAN_ENTRY_COUNT - entries.length };
  }
  const { clockwise, counterclockwise } = countByDirection(entries);
  const isSignificant =
    Math.abs(clockwise - counterclockwise) > LEAN_Z_SCORE * Math.sqrt(clockwise + counterclockwise);
  return isSignificant && getDirection(angleDeg) !== 'level'
    ? { type: 'leaning', angleDeg }
    : { type: 'balanced' };
}
