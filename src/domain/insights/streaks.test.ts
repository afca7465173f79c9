import { createEntry } from '../../../tests/support/createEntry';
import { findBestStreak, findCurrentStreak } from './streaks';

function createEntries(entryDates) {
  return entryDates.map((entryDate) => createEntry({ entryDate }));
}

test.each([
  ['includes today', ['2027-01-10', '2027-01-09'], 2],
  ['survives until today ends', ['2027-01-09', '2027-01-08'], 2],
  ['stops at a missed day', ['2027-01-10', '2027-01-08'], 1],
  ['counts a day once', ['2027-01-10', '2027-01-10'], 1],
  ['ignores a future date', ['2072-01-01', '2027-01-10'], 1],
  ['has ended after a missed yesterday', ['2027-01-08'], undefined],
])('the current streak %s', (_description, entryDates, expectedDayCount) => {
  expect(findCurrentStreak(createEntries(entryDates), '2027-01-10')?.dayCount).toBe(
    expectedDayCount,
  );
});

test('the best streak is the longest, also across a new year', () => {
  const entries = createEntries(['2027-01-10', '2027-01-01', '2026-12-31', '2026-12-29']);

  expect(findBestStreak(entries)).toEqual({
    startDate: '2026-12-31',
    endDate: '2027-01-01',
    dayCount: 2,
  });
});

test('the latest of two equal streaks is the best', () => {
  expect(findBestStreak(createEntries(['2027-01-10', '2027-01-01'])).endDate).toBe('2027-01-10');
});
