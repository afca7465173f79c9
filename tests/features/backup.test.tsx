import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { advanceTime, openSettings, pressButton, relaunchApp, renderJournal } from '../support/app';
import { corruptFirstPhoto, createBackup } from '../support/backup';
import { listAllFiles, readStoredEntries, seedEntries } from '../support/journal';
import { createTestServices } from '../support/testServices';

const FIRST_BACKUP_ADVICE = 'Export one to keep your journal if this phone is lost.';
const CALL_DELAY_MS = 2000;

let backup;

beforeAll(async () => {
  backup = await createBackup([{ note: 'Windy' }, {}, {}, {}, {}]);
});

async function chooseBackup(services, zipBytes = backup.zipBytes) {
  services.archive.selections.push(zipBytes);
  await pressButton('Import backup');
}

/** Makes each call of `methodName` take `CALL_DELAY_MS` of fake time. */
function delayCalls(service, methodName) {
  const method = service[methodName];
  service[methodName] = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, CALL_DELAY_MS));
    return method(...parameters);
  };
}

describe('status', () => {
  test('shows the size of the journal', async () => {
    await openSettings({ entryCount: 2 });

    expect(screen.getByText(/^Journal · 2 entries, \d+ KB$/)).toBeVisible();
  });

  test('asks for a first backup', async () => {
    await openSettings({ entryCount: 2 });

    expect(screen.getByText('No backup yet')).toBeVisible();
    expect(screen.getByText(FIRST_BACKUP_ADVICE)).toBeVisible();
  });

  test('an empty journal cannot be exported', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: 'Export backup' })).toBeDisabled();
  });

  test('an empty journal is not asked for a backup', async () => {
    await openSettings();

    expect(screen.queryByText(FIRST_BACKUP_ADVICE)).toBeNull();
  });

  async function exportBackupFiftyDaysAgo() {
    await openSettings({ entryCount: 1 });
    await pressButton('Export backup');
    await pressButton('OK');
    jest.setSystemTime(new Date(2027, 2, 1));
    await advanceTime(15_000);
  }

  test('an earlier backup shows its date', async () => {
    await exportBackupFiftyDaysAgo();

    expect(screen.getByText('Last backup: January 10')).toBeOnTheScreen();
  });

  test('an old backup is called old', async () => {
    await exportBackupFiftyDaysAgo();

    expect(screen.getByText(/over a month ago/)).toBeOnTheScreen();
  });

  test('counts an entry that was saved after the backup and Delete all entries', async () => {
    const services = await openSettings({ entryCount: 2 });
    for (const name of ['Export backup', 'OK', 'Delete all entries', 'Continue', 'Delete all']) {
      await pressButton(name);
    }
    await seedEntries(services, [{}]);
    await relaunchApp(services, '/settings');

    expect(screen.getByText('1 entry is in no backup.')).toBeVisible();
  });

  test('does not count the entries that came from a backup', async () => {
    await chooseBackup(await openSettings({ entryCount: 2 }));
    await pressButton('Import');
    await pressButton('OK');

    expect(screen.getByText('2 entries are in no backup.')).toBeOnTheScreen();
  });

  test('an impossible lastBackupAt counts as absent', async () => {
    const services = createTestServices();
    const settings = { schemaVersion: 1, photoPermissionAsked: true, lastBackupAt: 1e20 };
    await services.storage.setItem('settings', JSON.stringify(settings));
    await renderJournal([{}], '/settings', services);

    expect(screen.getByText('No backup yet')).toBeVisible();
  });
});

describe('Export backup', () => {
  test('a free user saves a backup under a dated name', async () => {
    const services = await openSettings({ entryCount: 2 });
    await pressButton('Export backup');

    expect([...services.archive.savedFiles.keys()]).toEqual([
      expect.stringMatching(/^Evenline-backup-2027-01-10-\d{6}\.zip$/),
    ]);
  });

  test('the report names the file', async () => {
    const services = await openSettings({ entryCount: 2 });
    await pressButton('Export backup');

    const [fileName] = services.archive.savedFiles.keys();
    expect(screen.getByText(fileName)).toBeOnTheScreen();
  });

  test('the report counts the entries', async () => {
    await openSettings({ entryCount: 2 });
    await pressButton('Export backup');

    expect(screen.getByText('2 entries saved')).toBeOnTheScreen();
  });

  test('its date replaces the advice, also after a relaunch', async () => {
    const services = await openSettings({ entryCount: 1 });
    await pressButton('Export backup');
    await relaunchApp(services, '/settings');

    expect(screen.getByText('Last backup: today')).toBeVisible();
    expect(screen.queryByText(FIRST_BACKUP_ADVICE)).toBeNull();
  });

  async function exportFirstOfTwoEntries() {
    const services = await openSettings({ entryCount: 2 });
    delayCalls(services.files, 'readBytes');
    await pressButton('Export backup');
    await advanceTime(CALL_DELAY_MS);
    return services;
  }

  test('the progress bar follows the exported entries', async () => {
    await exportFirstOfTwoEntries();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('Cancel saves nothing', async () => {
    const services = await exportFirstOfTwoEntries();
    await pressButton('Cancel');
    await advanceTime(CALL_DELAY_MS);

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
    expect(services.archive.savedFiles.size).toBe(0);
  });

  test('a double tap opens one picker', async () => {
    const services = await openSettings({ entryCount: 1 });
    const pickDirectory = jest.spyOn(services.archive, 'pickDirectory');
    const row = screen.getByRole('button', { name: 'Export backup' });
    fireEvent.press(row);
    fireEvent.press(row);
    await advanceTime(500);

    expect(pickDirectory).toHaveBeenCalledTimes(1);
  });

  test('a destination that refuses the file is reported', async () => {
    const services = await openSettings({ entryCount: 1 });
    jest.spyOn(services.archive, 'moveToDirectory').mockRejectedValue(new Error('EACCES'));
    await pressButton('Export backup');

    expect(screen.getByText("The export didn't finish")).toBeOnTheScreen();
  });
});

describe('Import backup', () => {
  test('the summary says what it will add', async () => {
    await chooseBackup(await renderJournal([backup.entries[0]], '/settings'));

    expect(screen.getByText('4 entries will be added')).toBeOnTheScreen();
  });

  test('the summary names a damaged photo', async () => {
    await chooseBackup(await openSettings(), corruptFirstPhoto(backup.zipBytes));

    expect(screen.getByText('1 photo missing or damaged in the backup')).toBeOnTheScreen();
    expect(screen.getByText('March 5, 2026')).toBeOnTheScreen();
  });

  test('nothing is written before the confirmation', async () => {
    const services = await openSettings();
    await chooseBackup(services);

    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([]);
  });

  test('the check of the photos shows its progress', async () => {
    const services = await renderJournal(backup.entries, '/settings');
    delayCalls(services.files, 'readBytes');
    await chooseBackup(services);
    await advanceTime(CALL_DELAY_MS);

    expect(screen.getByText('Checking photos…')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 20 });
  });

  test.each(['4 entries added', '1 entry skipped: already in your journal'])(
    'the report says "%s"',
    async (expectedText) => {
      await chooseBackup(await renderJournal([backup.entries[0]], '/settings'));
      await pressButton('Import');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a free user gets every entry, beyond the quota', async () => {
    const services = await openSettings();
    await chooseBackup(services);
    await pressButton('Import');

    expect(await readStoredEntries(services)).toEqual(backup.entries);
  });

  test('imported entries count against the quota for a new entry', async () => {
    await chooseBackup(await openSettings());
    for (const name of ['Import', 'OK', 'Back', "Today's horizon"]) await pressButton(name);

    expect(screen).toHavePathname('/paywall');
  });

  test("Cancel at the summary deletes the picker's copy", async () => {
    const services = await openSettings();
    await chooseBackup(services);
    expect(listAllFiles(services)).toHaveLength(1);
    await pressButton('Cancel');

    expect(listAllFiles(services)).toEqual([]);
  });

  test("unmounting at the summary deletes the picker's copy", async () => {
    const services = await openSettings();
    await chooseBackup(services);
    expect(listAllFiles(services)).toHaveLength(1);
    screen.unmount();
    await advanceTime();

    expect(listAllFiles(services)).toEqual([]);
  });

  test('a refusal names its cause', async () => {
    await chooseBackup(await openSettings(), strToU8('Not a zip'));

    expect(screen.getByText("This isn't an Evenline backup")).toBeOnTheScreen();
  });
});
