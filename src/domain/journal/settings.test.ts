import { DEFAULT_SETTINGS, settingsSchema } from './settings';

test('version 1 opens whole, as version 2', () => {
  const storedValue = { schemaVersion: 1, photoPermissionAsked: true, lastBackupAt: 5000 };

  expect(settingsSchema.parse(storedValue)).toEqual({
    ...DEFAULT_SETTINGS,
    ...storedValue,
    schemaVersion: 2,
  });
});

test.each([
  ['lastBackupAt', 1e20],
  ['lastBackupAt', 8e15],
  ['lastBackupAt', -1e20],
  ['lastBackupAt', 'yesterday'],
  ['backedUpVersions', { id: 'text' }],
  ['backupPromptDismissedAt', 1e20],
])('%s with the value %j is absent, and the other fields stay', (field, value) => {
  const settings = settingsSchema.parse({ photoPermissionAsked: true, [field]: value });

  expect(settings).toMatchObject({ photoPermissionAsked: true, [field]: null });
});
