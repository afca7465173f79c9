import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { pressButton, relaunchApp, renderApp } from '../support/app';
import { getSavedZip, readManifest } from '../support/backup';
import {
  createFileJournalServices,
  createNewerJournalServices,
  damageFile,
  hideLastRow,
} from '../support/databaseFile';
import { readFormat1File, readFormat1Json } from '../support/format1';
import { listAllFiles, listNotes, readStoredEntries } from '../support/journal';
import { TWO_ENTRIES } from '../support/scenarios';

const REPAIRED_TITLE = 'Your journal was repaired';
const JOURNAL_NOTES = listNotes(TWO_ENTRIES);
const BACKUP_NOTES = listNotes(readFormat1Json('entries.json'));

function expectHomeScreen() {
  expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
}

/** Every query fails, with an error that is not known to be damage, until the file is replaced. */
async function launchUnreadableJournal() {
  const services = await createFileJournalServices(TWO_ENTRIES);
  const { database } = services;
  const { moveFile } = database;
  const openConnection = jest
    .spyOn(database, 'openConnection')
    .mockRejectedValue(new Error('disk I/O error'));
  database.moveFile = (path) => moveFile(path).then(() => openConnection.mockRestore());
  return renderApp(services);
}

async function launchNewerJournal() {
  return renderApp(await createNewerJournalServices());
}

/** Home throws until the next press. */
async function launchCrashingHome() {
  const services = await createFileJournalServices(TWO_ENTRIES);
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getUri = jest.spyOn(services.files, 'getUri').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp(services);
  getUri.mockRestore();
  consoleError.mockRestore();
  return services;
}

describe.each([
  { title: "Your journal couldn't be opened", launchApp: launchUnreadableJournal },
  {
    title: 'Update Evenline to open your journal',
    launchApp: launchNewerJournal,
    warningButton: 'Choose backup',
  },
  { title: 'Something went wrong', launchApp: launchCrashingHome },
])('the screen "$title"', ({ title, launchApp, warningButton }) => {
  test('says how much is readable', async () => {
    await launchApp();

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText('Ready to export · 2 entries, 2 photos')).toBeVisible();
  });

  test('exports the readable entries', async () => {
    const services = await launchApp();

    await pressButton('Export backup');

    expect(listNotes(readManifest(getSavedZip(services)).entries)).toEqual(JOURNAL_NOTES);
  });

  test('imports a backup beside those entries, and opens Home', async () => {
    const services = await launchApp();
    services.archive.selections.push(readFormat1File('backup.zip'));

    await pressButton('Import backup');
    if (warningButton) await pressButton(warningButton);
    await pressButton('Import');
    await pressButton('OK');

    expectHomeScreen();
    const notes = listNotes(await readStoredEntries(services));
    expect(notes.sort()).toEqual([...JOURNAL_NOTES, ...BACKUP_NOTES].sort());
  });

  test('opens a support draft that names the failure', async () => {
    const services = await launchApp();
    const openDraft = jest.spyOn(services.mail, 'openDraft');

    await pressButton('Contact support');

    expect(openDraft.mock.lastCall[0].body).toMatch(/openJournal: |render: /);
  });
});

describe('an unreadable journal', () => {
  test('keeps its screen after Try again', async () => {
    const { database } = await launchUnreadableJournal();
    database.openConnection.mockClear();

    await pressButton('Try again');

    expect(database.openConnection).toHaveBeenCalled();
    expect(screen.getByText("Your journal couldn't be opened")).toBeVisible();
  });

  test('exports its photos and the recovered ones', async () => {
    const services = await launchUnreadableJournal();
    await services.files.writeBytes('recovery/lost.jpg', new Uint8Array(1));

    await pressButton('Export photos');

    expect(Object.keys(unzipSync(getSavedZip(services)))).toHaveLength(3);
  });

  test('opens with its entries after Repair journal', async () => {
    await launchUnreadableJournal();

    await pressButton('Repair journal');

    expect(screen.getByText(/saved 2 entries/)).toBeVisible();
  });
});

test('a cancelled import leaves a newer journal unchanged', async () => {
  const services = await launchNewerJournal();
  const expectedBytes = await services.database.readFile();
  services.archive.selections.push(readFormat1File('backup.zip'));

  await pressButton('Import backup');
  await pressButton('Choose backup');
  await pressButton('Cancel');

  expect(expectedBytes.equals(await services.database.readFile())).toBe(true);
});

describe('after a rebuild', () => {
  async function launchWithImpossibleDate() {
    const damagedFields = { id: 'damaged', entryDate: '2027-81-03' };
    return renderApp(await createFileJournalServices([damagedFields, ...TWO_ENTRIES]));
  }

  async function launchWithLostRow() {
    const services = await createFileJournalServices([...TWO_ENTRIES, { id: 'lost' }]);
    await hideLastRow(services.database, 'entries');
    return renderApp(services);
  }

  test('Home says what was saved and what may have changed', async () => {
    await launchWithImpossibleDate();

    expect(screen.getByText(/saved 3 entries\. The date, tilt or note of 1 entry/)).toBeVisible();
  });

  test('Check entry opens the entry that may have changed', async () => {
    await launchWithImpossibleDate();

    await pressButton('Check entry');

    expect(screen).toHavePathname('/entry/damaged');
  });

  test('a dismissed notice stays away after a relaunch', async () => {
    const services = await launchWithImpossibleDate();
    expect(screen.getByText(REPAIRED_TITLE)).toBeVisible();

    await pressButton('Dismiss');
    await relaunchApp(services);

    expect(screen.queryByText(REPAIRED_TITLE)).toBeNull();
  });

  test('Home offers the photo of a lost row', async () => {
    await launchWithLostRow();

    expect(screen.getByText('1 photo recovered')).toBeVisible();
  });

  test('Export photos saves the recovered photos and keeps them', async () => {
    const services = await launchWithLostRow();

    await pressButton('Export photos');

    const expectedBytes = await services.files.readBytes('recovery/lost.jpg');
    expect(unzipSync(getSavedZip(services))).toEqual({ 'lost.jpg': expectedBytes });
  });

  test('Delete asks before it removes the recovered photos', async () => {
    const services = await launchWithLostRow();

    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Delete photos' })).toBeOnTheScreen();
    expect(listAllFiles(services)).toContain('recovery/lost.jpg');
  });

  test('Delete photos removes them and their notice', async () => {
    const services = await launchWithLostRow();

    await pressButton('Delete');
    await pressButton('Delete photos');

    expect(listAllFiles(services)).not.toContain('recovery/lost.jpg');
    expect(screen.queryByText('1 photo recovered')).toBeNull();
  });

  test('that saved no entry, Delete all entries still removes the kept files', async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    await damageFile(services.database, (bytes) => bytes.fill(7));
    await renderApp(services, '/settings');

    await pressButton('Delete all entries');
    await pressButton('Continue');
    await pressButton('Delete all');

    expect(listAllFiles(services)).toEqual([]);
  });
});
