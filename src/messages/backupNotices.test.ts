import { describeExport } from './backupNotices';

test('an export reports a missing photo', () => {
  const { lines } = describeExport({ fileName: 'backup.zip', entryCount: 2, missingPhotoCount: 1 });

  expect(lines).toContainEqual({
    kind: 'warning',
    text: '1 photo left out: missing from this phone',
  });
});
