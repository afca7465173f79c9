import { Platform } from 'react-native';

import { createTestServices } from '../../tests/support/testServices';
import { createAppContext } from './context';
import { loadSettings, updateSettings } from './settings';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const TIMESTAMP = 1_799_496_000_000;

afterEach(() => jest.restoreAllMocks());

/** On Android, its storage rejects the read of a value that exceeds a `CursorWindow`. */
function createPlatformContext(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const services = createTestServices();
  const { getItem } = services.storage;
  services.storage.getItem = async (key) => {
    const json = await getItem(key);
    if (platform === 'android' && json?.length > CURSOR_WINDOW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return json;
  };
  return createAppContext(services);
}

/** Records a backup of `entryCount` entries, and returns the settings that a relaunch loads. */
async function reloadSettingsAfterBackup(platform, entryCount) {
  const context = createPlatformContext(platform);
  // As long as a UUID.
  const ids = Array.from({ length: entryCount }, (_, index) => String(index).padStart(36, '0'));
  const backedUpVersions = Object.fromEntries(ids.map((id) => [id, TIMESTAMP]));
  await updateSettings(context, { lastBackupAt: TIMESTAMP, backedUpVersions });
  await loadSettings(context);
  return context.stores.settings.getState().settings;
}

test('on Android, a backup of 50,000 entries keeps its lastBackupAt', async () => {
  const { lastBackupAt } = await reloadSettingsAfterBackup('android', 50_000);

  expect(lastBackupAt).toBe(TIMESTAMP);
});

test.each([
  ['android', 37_000, 37_000],
  ['android', 50_000, 37_716],
  ['ios', 50_000, 50_000],
])(
  'on %s, a backup of %i entries keeps %i versions',
  async (platform, entryCount, expectedCount) => {
    const { backedUpVersions } = await reloadSettingsAfterBackup(platform, entryCount);

    expect(Object.keys(backedUpVersions)).toHaveLength(expectedCount);
  },
);
