import { shiftEntryDate } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import { countEntries, type MontageDay } from './days';

/** A day and its horizontal range, as fractions of the strip's width. */
export interface Slice extends MontageDay {
  start: number;
  end: number;
}

/** The width of a missed day, relative to a day with an entry. */
const MAX_GAP_WEIGHT = 0.6;
/** The total width of the missed days, relative to the total width of the entries. */
const MAX_GAP_RATIO = 0.3;

const FUTURE_DAY_COUNT = 7;
/** The total width of the days to come, relative to the total width of the entries. */
const FUTURE_GAP_RATIO = 0.6;

const MIN_FITTED_SLICE_WIDTH_PT = 24;
const PANNED_SLICE_WIDTH_PT = 32;

function layOutWeightedDays(days: MontageDay[], gapWeight: number): Slice[] {
  const entryCount = countEntries(days);
  const totalWeight = entryCount + (days.length - entryCount) * gapWeight;
  let end = 0;
  return days.map((day) => {
    const start = end;
    end += (day.entry ? 1 : gapWeight) / totalWeight;
    return { ...day, start, end };
  });
}

/** Missed days narrow as they multiply, so that a few entries still fill most of the strip. */
export function layOutSlices(days: MontageDay[]): Slice[] {
  const entryCount = countEntries(days);
  const gapCount = days.length - entryCount;
  const gapWeight = Math.min(MAX_GAP_WEIGHT, (MAX_GAP_RATIO * entryCount) / gapCount);
  return layOutWeightedDays(days, entryCount === 0 ? 1 : gapWeight);
}

/** Returns equal slices without gaps. */
export function layOutEntries(entries: Entry[]): Slice[] {
  return layOutSlices(entries.map((entry) => ({ date: entry.entryDate, entry })));
}

/** Returns at most `maxCount` of `entries`, evenly spaced. */
export function sampleEntries(entries: Entry[], maxCount: number): Entry[] {
  const stride = Math.ceil(entries.length / maxCount);
  return entries.filter((_, index) => index % stride === 0);
}

/** Returns `entries` followed by a week of empty days. */
export function layOutWithFutureDays(entries: Entry[]): Slice[] {
  const days = entries.map((entry) => ({ date: entry.entryDate, entry }));
  const lastDate = days.at(-1)?.date;
  if (!lastDate) return [];
  const emptyDays = Array.from({ length: FUTURE_DAY_COUNT }, (_, index) => ({
    date: shiftEntryDate(lastDate, index + 1),
    entry: null,
  }));
  const gapWeight = (FUTURE_GAP_RATIO * days.length) / FUTURE_DAY_COUNT;
  return layOutWeightedDays([...days, ...emptyDays], gapWeight);
}

/** Returns the index of the slice at `position`, a fraction of the width, or of the nearest end. */
export function findSliceIndex(sliceEnds: number[], position: number): number {
  'worklet';
  const index = sliceEnds.findIndex((end) => position < end);
  return index === -1 ? sliceEnds.length - 1 : index;
}

/** Returns `viewportWidth`, or a larger width if the days would be too narrow to tell apart. */
export function getStripWidth(slices: Slice[], viewportWidth: number): number {
  const slice = slices.find(({ entry }) => entry) ?? slices[0];
  const sliceFraction = slice ? slice.end - slice.start : 1;
  if (sliceFraction * viewportWidth >= MIN_FITTED_SLICE_WIDTH_PT) return viewportWidth;
  return Math.round(PANNED_SLICE_WIDTH_PT / sliceFraction);
}
