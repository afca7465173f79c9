import { describeBackupStatus } from './backupStatusText';

test.each([
  [0, 0, []],
  [1, 0, ['1 entry is in no backup.']],
  [0, 2, ['2 edits are in no backup.']],
  [3, 1, ['3 entries and 1 edit are in no backup.']],
])('%i missing and %i edited entries read %j', (missingCount, editedCount, expectedDetails) => {
  const gap = { missingEntries: Array(missingCount).fill({}), editedCount };
  const status = { lastBackupDate: '2027-01-10', today: '2027-01-10', entryCount: 9, gap };

  expect(describeBackupStatus(status).details).toEqual(expectedDetails);
});
