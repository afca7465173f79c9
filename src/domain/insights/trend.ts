import type { Entry } from '../journal/entry';
import { getDisplayTilt } from '../tilt/tilt';
import { CRITICAL_Z_SCORE, excludeEstimates, getTilt, getTypicalTilt } from './statistics';

const MIN_TREND_ENTRY_COUNT = 10;

export type Trend =
  | { type: 'tooFewEntries'; missingCount: number }
  | {
      type: 'decreasing' | 'increasing' | 'unchanged';
      earlierTiltDeg: number;
      recentTiltDeg: number;
    };

/** Counts the pairs in which the value from `left` is greater. Both arrays are ascending. */
function countGreaterPairs(left: Float64Array, right: Float64Array): number {
  let pairCount = 0;
  let smallerCount = 0;
  for (const value of left) {
    while ((right[smallerCount] ?? Infinity) < value) smallerCount += 1;
    pairCount += smallerCount;
  }
  return pairCount;
}

function sortTilts(entries: Entry[]): Float64Array {
  return new Float64Array(entries.map(getTilt)).sort();
}

/** Returns the z-score of the Mann-Whitney U test. It is positive when `recent` tilts more. */
function getRankZScore(recent: Entry[], earlier: Entry[]): number {
  const recentTilts = sortTilts(recent);
  const earlierTilts = sortTilts(earlier);
  const pairDifference =
    countGreaterPairs(recentTilts, earlierTilts) - countGreaterPairs(earlierTilts, recentTilts);
  const variance = (recent.length * earlier.length * (recent.length + earlier.length + 1)) / 3;
  return pairDifference / Math.sqrt(variance);
}

/**
 * Compares the recent half of the measured `entries`, which are in wall order, with the earlier
 * half. Reports a change only if it is greater than chance explains, and shows in the medians.
 */
export function getTrend(entries: Entry[]): Trend {
  const measured = excludeEstimates(entries);
  if (measured.length < MIN_TREND_ENTRY_COUNT) {
    return { type: 'tooFewEntries', missingCount: MIN_TREND_ENTRY_COUNT - measured.length };
  }
  const middleIndex = Math.floor(measured.length / 2);
  const recent = measured.slice(0, middleIndex);
  const earlier = measured.slice(middleIndex);
  const tilts = { earlierTiltDeg: getTypicalTilt(earlier), recentTiltDeg: getTypicalTilt(recent) };
  const changeDeg = getDisplayTilt(tilts.recentTiltDeg) - getDisplayTilt(tilts.earlierTiltDeg);
  const zScore = getRankZScore(recent, earlier);

  if (changeDeg < 0 && zScore < -CRITICAL_Z_SCORE) return { type: 'decreasing', ...tilts };
  if (changeDeg > 0 && zScore > CRITICAL_Z_SCORE) return { type: 'increasing', ...tilts };
  return { type: 'unchanged', ...tilts };
}
