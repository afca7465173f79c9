import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8, unzipSync } from 'fflate';

import {
  advanceTime,
  openSettings,
  pressButton,
  relaunchApp,
  renderApp,
  renderJournal,
} from '../support/app';
import { createBackup, getSavedZip } from '../support/backup';
import { createPhoto, listAllFiles, readStoredEntries } from '../support/journal';
import { createTestServices } from '../support/testServices';

const FIRST_REMINDER = 'Export one to keep your journal if this phone is lost.';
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
  test('shows the size of the journal and a reminder while there is no backup', async () => {
    await openSettings({ entryCount: 2 });

    expect(screen.getByText(/^Journal · 2 entries, \d+ KB$/)).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
    expect(screen.getByText(FIRST_REMINDER)).toBeVisible();
  });

  test('an empty journal has nothing to export', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: 'Export backup' })).toBeDisabled();
    expect(screen.queryByText(FIRST_REMINDER)).toBeNull();
  });

  test('an old backup shows its date and a reminder', async () => {
    await openSettings({ entryCount: 1 });
    await pressButton('Export backup');
    await pressButton('OK');
    jest.setSystemTime(new Date(2027, 2, 1));
    await advanceTime(15_000);

    expect(screen.getByText('Last backup: January 10')).toBeOnTheScreen();
    expect(screen.getByText(/over a month ago/)).toBeOnTheScreen();
  });
});

describe('Export backup', () => {
  test('a free user saves a backup and sees its name', async () => {
    const services = await openSettings({ entryCount: 2 });
    await pressButton('Export backup');

    const [fileName] = services.archive.savedFiles.keys();
    expect(fileName).toMatch(/^Evenline-backup-2027-01-10-\d{6}\.zip$/);
    expect(screen.getByText(fileName)).toBeOnTheScreen();
    expect(screen.getByText('2 entries saved')).toBeOnTheScreen();
  });

  test('its date replaces the reminder, also after a relaunch', async () => {
    const services = await openSettings({ entryCount: 1 });
    await pressButton('Export backup');
    await relaunchApp(services, '/settings');

    expect(screen.getByText('Last backup: today')).toBeVisible();
    expect(screen.queryByText(FIRST_REMINDER)).toBeNull();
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
  test('says what it will add before it writes anything', async () => {
    const services = await renderJournal([backup.entries[0]], '/settings');
    await chooseBackup(services);

    expect(screen.getByText('4 entries will be added')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toHaveLength(1);
  });

  test('reports what it added and skipped', async () => {
    await chooseBackup(await renderJournal([backup.entries[0]], '/settings'));
    await pressButton('Import');

    expect(screen.getByText('4 entries added')).toBeOnTheScreen();
    expect(screen.getByText('1 entry skipped: already in your journal')).toBeOnTheScreen();
  });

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
    await pressButton('Cancel');

    expect(listAllFiles(services)).toEqual([]);
  });

  test("unmounting at the summary deletes the picker's copy", async () => {
    const services = await openSettings();
    await chooseBackup(services);
    screen.unmount();
    await advanceTime();

    expect(listAllFiles(services)).toEqual([]);
  });

  test('a refusal names its cause', async () => {
    await chooseBackup(await openSettings(), strToU8('Not a zip'));

    expect(screen.getByText("This isn't an Evenline backup")).toBeOnTheScreen();
  });
});

describe('after the database is lost', () => {
  async function launchWithoutDatabase() {
    const services = createTestServices();
    await services.files.writeBytes('photos/a.jpg', createPhoto({ width: 64, height: 48 }).bytes);
    return renderApp(services);
  }

  test('Home exports the recovered photos and keeps them', async () => {
    const services = await launchWithoutDatabase();
    await pressButton('Export photos');

    const expectedBytes = await services.files.readBytes('recovery/a.jpg');
    expect(unzipSync(getSavedZip(services))).toEqual({ 'a.jpg': expectedBytes });
  });

  test('Delete removes them and the notice only after a confirmation', async () => {
    const services = await launchWithoutDatabase();
    expect(screen.getByText('1 photo recovered')).toBeVisible();
    await pressButton('Delete');
    expect(listAllFiles(services)).toEqual(['recovery/a.jpg']);

    await pressButton('Delete photos');

    expect(listAllFiles(services)).toEqual([]);
    expect(screen.queryByText('1 photo recovered')).toBeNull();
  });
});
