import { createEntry } from '../../../tests/support/createEntry';
import { getAdjacentMonth, parseMonth } from './navigation';

const TODAY = '2027-01-10';
const ENTRIES = ['2026-08-15', '2026-03-05', '2024-11-20'].map((entryDate) =>
  createEntry({ entryDate }),
);

test('a past month in a link is used', () => {
  expect(parseMonth('2026-03', ENTRIES, TODAY)).toBe('2026-03');
});

test.each([undefined, '', '2026-13', '2026', '2027-02', ['2026-03']])(
  'parameter %p opens the current month',
  (parameter) => {
    expect(parseMonth(parameter, ENTRIES, TODAY)).toBe('2027-01');
  },
);

test.each([
  ['month', '2027-01', -1, '2026-12'],
  ['month', '2027-01', 1, null],
  ['month', '2024-11', -1, null],
  ['year', '2027-01', -1, '2026-08'],
  ['year', '2026-08', -1, '2025-01'],
  ['year', '2026-08', 1, '2027-01'],
  ['year', '2024-11', -1, null],
])('in the %s view, %s stepped by %i is %s', (view, month, step, expectedMonth) => {
  expect(getAdjacentMonth({ view, month }, step, ENTRIES, TODAY)).toBe(expectedMonth);
});
