import { isBackupOld } from './backupStatus';

test.each([
  ['2026-12-11', false],
  ['2026-12-10', true],
  ['2027-01-11', false],
])('on 10 January 2027, isBackupOld(%s) is %s', (lastBackupDate, expectedResult) => {
  expect(isBackupOld(lastBackupDate, '2027-01-10')).toBe(expectedResult);
});
