import { formatDateRange } from './dateRange';

test.each([
  ['2027-01-09', '2027-01-09', 'January 9'],
  ['2027-01-04', '2027-01-10', 'January 4 – January 10'],
  ['2026-01-11', '2027-01-10', 'January 11, 2026 – January 10, 2027'],
])('on 10 January 2027, %s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate }, '2027-01-10')).toBe(expectedText);
});
