import { createEntry } from '../../../tests/support/createEntry';
import { findMemories, formatMemoryAge, formatRemainingMemories, getRecentDays } from './memories';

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
  expect(formatMemoryAge(findMemories(createEntries(entryDates), TODAY)[0])).toBe(expectedAge);
});

test("today's entry and other days of the month are not memories", () => {
  expect(findMemories(createEntries([TODAY, '2026-01-11']), TODAY)).toEqual([]);
});

test('every earlier year has its memory', () => {
  const entries = createEntries(['2026-12-10', '2026-01-10', '2024-01-10', '2017-01-10']);

  expect(findMemories(entries, TODAY).map(formatMemoryAge)).toEqual([
    'One year ago today',
    '3 years ago today',
    '10 years ago today',
  ]);
});

test.each([
  ['2027-02-28', 1],
  ['2028-02-28', 0],
  ['2028-02-29', 1],
])('on %s, an entry of 29 February 2024 gives %d memories', (today, expectedCount) => {
  expect(findMemories(createEntries(['2024-02-29']), today)).toHaveLength(expectedCount);
});

test.each([
  [['2026-01-10'], undefined],
  [['2026-01-10', '2026-01-10'], '1 more horizon'],
  [['2026-01-10', '2025-01-10', '2025-01-10', '2020-01-10'], '2 more years'],
])('entries on %j leave %j after the first memory', (entryDates, expectedText) => {
  const memories = findMemories(createEntries(entryDates), TODAY);

  expect(formatRemainingMemories(memories)).toBe(expectedText);
});
