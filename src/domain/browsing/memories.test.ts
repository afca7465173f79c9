import { createEntry } from '../../../tests/support/createEntry';
import { findMemory, formatMemoryAge, getRecentDays } from './memories';

const TODAY = '2027-01-10';

function createEntries(entryDates) {
  return entryDates.map((entryDate) => createEntry({ entryDate }));
}

test('the recent days end today and cross a year boundary', () => {
  expect(getRecentDays([], '2027-01-02').map(({ entryDate }) => entryDate.slice(5))).toEqual([
    '12-27',
    '12-28',
    '12-29',
    '12-30',
    '12-31',
    '01-01',
    '01-02',
  ]);
});

test.each([
  [['2026-12-10', '2026-01-10'], 'One year ago today'],
  [['2024-01-10'], '3 years ago today'],
  [['2026-12-10', '2026-11-10'], 'One month ago today'],
  [['2026-07-10'], '6 months ago today'],
])('entries on %j give the memory "%s"', (entryDates, expectedAge) => {
  expect(formatMemoryAge(findMemory(createEntries(entryDates), TODAY))).toBe(expectedAge);
});

test("today's entry and other days of the month are not memories", () => {
  expect(findMemory(createEntries([TODAY, '2026-01-11']), TODAY)).toBeUndefined();
});
