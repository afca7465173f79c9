import { formatByteCount } from '@/utils/formatByteCount';

import { isBackupOld } from './backupStatus';

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [980_000_000, '980 MB'],
  [999_600_000, '1 GB'],
  [8_740_000_000, '8.7 GB'],
])('%i bytes read "%s"', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
  ['2026-12-11', false],
  ['2026-12-10', true],
  ['2027-01-11', false],
])('on 10 January 2027, isBackupOld(%s) is %s', (lastBackupDate, expectedResult) => {
  expect(isBackupOld(lastBackupDate, '2027-01-10')).toBe(expectedResult);
});
