import { getRemainingFreeEntries, isWithinQuota } from './quota';

test('the remaining count is never negative', () => {
  expect(getRemainingFreeEntries(10)).toBe(0);
});

test.each([
  [2, false, true],
  [3, false, false],
  [3000, true, true],
])('isWithinQuota(%d, isPaid = %s) is %s', (entryCount, isPaid, expected) => {
  expect(isWithinQuota(entryCount, isPaid)).toBe(expected);
});
