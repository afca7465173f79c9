import { createEntry } from '../../../tests/support/createEntry';
import { createYearCalendar } from './yearCalendar';

test('February of a leap year has 29 days', () => {
  expect(createYearCalendar([], 2024)[1].dayTilts).toHaveLength(29);
});

test('a month that starts on Sunday starts in the last column', () => {
  expect(createYearCalendar([], 2026)[2].firstWeekdayIndex).toBe(6);
});

test("a day holds the typical tilt of that year's entries on it", () => {
  const entries = [
    createEntry({ entryDate: '2026-03-02', angleDeg: -1 }),
    createEntry({ entryDate: '2026-03-02', angleDeg: 3 }),
    createEntry({ entryDate: '2025-03-01', angleDeg: 9 }),
  ];

  expect(createYearCalendar(entries, 2026)[2].dayTilts.slice(0, 3)).toEqual([null, 2, null]);
});
