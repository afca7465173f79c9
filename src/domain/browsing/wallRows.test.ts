import { createEntry } from '../../../tests/support/createEntry';
import { createWallRows, findMonthIndex } from './wallRows';

const entries = ['2026-03-09', '2026-03-08', '2026-03-07', '2026-03-06', '2026-01-31'].map(
  (entryDate) => createEntry({ entryDate }),
);

test('each month has a header and rows of at most three tiles', () => {
  expect(createWallRows(entries)).toMatchObject([
    { type: 'month', month: '2026-03', entryCount: 4 },
    { type: 'tiles', entries: entries.slice(0, 3) },
    { type: 'tiles', entries: entries.slice(3, 4) },
    { type: 'month', month: '2026-01', entryCount: 1 },
    { type: 'tiles', entries: entries.slice(4) },
  ]);
});

test("findMonthIndex returns the index of the month's header", () => {
  expect(findMonthIndex(createWallRows(entries), '2026-01')).toBe(3);
});

test('findMonthIndex returns 0 for a month without entries', () => {
  expect(findMonthIndex(createWallRows(entries), '2026-02')).toBe(0);
});
