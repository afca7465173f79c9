import { formatRelativeDate } from './dateFormat';

test.each([
  ['2027-01-10', 'Today · January 10'],
  ['2027-01-09', 'Yesterday · January 9'],
  ['2027-01-02', 'January 2'],
  ['2026-12-31', 'December 31, 2026'],
])('on 10 January 2027, %s reads "%s"', (entryDate, expectedText) => {
  expect(formatRelativeDate(entryDate, '2027-01-10')).toBe(expectedText);
});
