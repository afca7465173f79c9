import { createEntry } from '../../../tests/support/createEntry';
import { findSliceIndex, getStripWidth, layOutSlices, sampleEntries } from './slices';

/** Returns the slices of a 31-day month whose first `entryCount` days have an entry. */
function layOutMonth(entryCount) {
  const days = Array.from({ length: 31 }, (_, index) => ({
    date: String(index),
    entry: index < entryCount ? createEntry() : null,
  }));
  return layOutSlices(days);
}

test.each([0, 1, 3, 12, 31])('the slices of %i entries span the strip', (entryCount) => {
  const slices = layOutMonth(entryCount);
  expect(slices[0].start).toBe(0);
  expect(slices.at(-1).end).toBeCloseTo(1);
});

test.each([1, 3, 12, 30])('%i entries fill over three quarters of the strip', (entryCount) => {
  expect(layOutMonth(entryCount)[entryCount - 1].end).toBeGreaterThan(0.75);
});

test('a few entries fit the viewport', () => {
  expect(getStripWidth(layOutMonth(12), 390)).toBe(390);
});

test('a full month is wider than a phone, at 32 pt a day', () => {
  expect(getStripWidth(layOutMonth(31), 390)).toBe(31 * 32);
});

test('an empty month also pans, so that its days are wide enough for their labels', () => {
  expect(getStripWidth(layOutMonth(0), 390)).toBe(31 * 32);
});

test.each([
  [-0.1, 0],
  [0.3, 1],
  [1.1, 2],
])('position %f is in slice %i', (position, index) => {
  expect(findSliceIndex([0.25, 0.5, 1], position)).toBe(index);
});

test('a sample is evenly spaced', () => {
  expect(sampleEntries([0, 1, 2, 3, 4, 5, 6], 3)).toEqual([0, 3, 6]);
});
