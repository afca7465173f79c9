import { createEntry } from '../../../tests/support/createEntry';
import { compareWallOrder } from '../journal/entry';
import { listMonthDays, selectDailyEntries } from './days';

function createJournal(...fieldSets) {
  return fieldSets.map(createEntry).sort(compareWallOrder);
}

function listIds(entries) {
  return entries.map(({ id }) => id);
}

test('a day with several entries uses its latest', () => {
  const entries = createJournal({ id: 'early', createdAt: 1 }, { id: 'late', createdAt: 2 });
  expect(listIds(selectDailyEntries(entries, '2026'))).toEqual(['late']);
});

test('a day with favourites uses the latest of them', () => {
  const entries = createJournal(
    { id: 'early', createdAt: 1, isFavorite: true },
    { id: 'middle', createdAt: 2, isFavorite: true },
    { id: 'late', createdAt: 3 },
  );
  expect(listIds(selectDailyEntries(entries, '2026'))).toEqual(['middle']);
});

test("a period's entries are oldest first", () => {
  const entries = createJournal(
    { id: 'february', entryDate: '2026-02-28' },
    { id: 'first', entryDate: '2026-03-01' },
    { id: 'last', entryDate: '2026-03-31' },
  );
  expect(listIds(selectDailyEntries(entries, '2026-03'))).toEqual(['first', 'last']);
});

test.each([
  ['a past month', '2026-12', 31],
  ['a leap February', '2024-02', 29],
  ['the current month', '2027-01', 10],
  ['a future month', '2027-02', 0],
])('%s has the days that have begun', (_name, month, dayCount) => {
  expect(listMonthDays([], month, '2027-01-10')).toHaveLength(dayCount);
});

test('an entry dated after today keeps its day', () => {
  const entries = createJournal({ id: 'ahead', entryDate: '2027-01-11' });
  expect(listMonthDays(entries, '2027-01', '2027-01-10').at(-1).entry.id).toBe('ahead');
});
