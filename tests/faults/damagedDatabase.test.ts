import { prepareJournalForImport } from '@/actions/backup/prepareJournalForImport';
import { editEntry } from '@/actions/editEntry';
import { runJournalWrite } from '@/actions/journalWrite';
import { readCheckedEntries } from '@/actions/launch/checkedEntries';
import { REPAIR_DIRECTORY } from '@/domain/journal/repairPaths';
import { PHOTO_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';

import { getEntries, launchProcess, relaunchProcess, runWithFault } from '../support/appProcess';
import {
  createFileJournalServices,
  createNewerJournalServices,
  damageFile,
  getRootPageOffset,
  hideLastRow,
  PAGE_BYTES,
} from '../support/databaseFile';
import { choosePhoto } from '../support/draft';
import { FAULT_KINDS, runAtEveryStep } from '../support/faults';
import { createFormat1Services, readFormat1Json } from '../support/format1';
import { listAllFiles, listNotes, readStoredEntries } from '../support/journal';
import { TWO_ENTRIES } from '../support/scenarios';

const WRITE_VERSION_OFFSET = 18;
const USER_VERSION_OFFSET = 60;

function getLaunchState({ context }) {
  return context.stores.launch.getState();
}

function setUserVersion(database, version) {
  return damageFile(database, (bytes) => bytes.writeInt32BE(version, USER_VERSION_OFFSET));
}

function replaceText(database, text, replacement) {
  return damageFile(database, (bytes) => bytes.write(replacement, bytes.indexOf(text)));
}

function zeroHeader(database) {
  return damageFile(database, (bytes) => bytes.fill(0, 0, 100));
}

async function expectOneKeptDatabase({ files }, expectedBytes) {
  const paths = (await files.listFiles(REPAIR_DIRECTORY)).filter((path) => path.endsWith('.db'));
  expect(paths.map((path) => expectedBytes.equals(files.contents.get(path)))).toEqual([true]);
}

const LOSSLESS_DAMAGE = [
  ['a zeroed header', zeroHeader],
  [
    'a zeroed first page',
    (database) => damageFile(database, (bytes) => bytes.fill(0, 0, PAGE_BYTES)),
  ],
  [
    'a header that says read-only',
    (database) => damageFile(database, (bytes) => bytes.writeUInt8(5, WRITE_VERSION_OFFSET)),
  ],
  ...[0, 1, 2, 3, 258, -1].map((version) => [
    `user_version ${version}`,
    (database) => setUserVersion(database, version),
  ]),
  ['a schema that does not parse', (database) => replaceText(database, 'CREATE', 'CREATD')],
  ['a changed column name', (database) => replaceText(database, 'confidence', 'confidencd')],
  ['a changed constraint', (database) => replaceText(database, "'level'", "'levem'")],
  ['a changed photoPath', (database) => replaceText(database, 'photos/', 'qhotos/')],
  [
    'a missing index page',
    (database) => damageFile(database, (bytes) => bytes.subarray(0, -PAGE_BYTES)),
  ],
];

describe.each(LOSSLESS_DAMAGE)('with %s', (_damage, applyDamage) => {
  test('a current journal opens whole', async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    const expectedEntries = await readStoredEntries(services);
    await applyDamage(services.database);

    const appProcess = await launchProcess(services);

    expect(getEntries(appProcess)).toEqual(expectedEntries);
    expect(await services.files.listFiles(PHOTO_DIRECTORY)).toHaveLength(2);
  });

  test('a current journal takes an edit', async () => {
    const services = await createFileJournalServices([{ id: 'first' }]);
    await applyDamage(services.database);
    const { context } = await launchProcess(services);

    await editEntry(context, 'first', { note: 'Edited', angleDeg: 0 });

    expect(listNotes(await readStoredEntries(services))).toEqual(['Edited']);
  });

  test('a version 1 journal opens whole', async () => {
    const services = await createFormat1Services();
    await applyDamage(services.database);

    const appProcess = await launchProcess(services);

    expect(getEntries(appProcess)).toMatchObject(readFormat1Json('entries.json'));
    expect(await services.files.listFiles(RECOVERY_DIRECTORY)).toEqual([]);
  });
});

describe('a rebuild', () => {
  test('keeps the damaged file, byte for byte', async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    await hideLastRow(services.database, 'entries_wall_order');
    const expectedBytes = await services.database.readFile();

    await launchProcess(services);

    await expectOneKeptDatabase(services, expectedBytes);
  });

  test('is reported after a relaunch too', async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    await zeroHeader(services.database);

    const appProcess = await relaunchProcess(await launchProcess(services));

    expect(getLaunchState(appProcess).repairReport).toEqual({ entryCount: 2, reviewIds: [] });
  });

  test('reports the entry whose date it replaced', async () => {
    const createdAt = new Date(2026, 0, 3, 12).getTime();
    const services = await createFileJournalServices([
      { id: 'first', entryDate: '2026-81-03', createdAt },
    ]);

    const appProcess = await launchProcess(services);

    expect(getEntries(appProcess)).toMatchObject([{ entryDate: '2026-01-03' }]);
    expect(getLaunchState(appProcess).repairReport.reviewIds).toEqual(['first']);
  });

  test('reads a damaged size from the photo', async () => {
    const services = await createFileJournalServices([{ photoWidth: 48, photoHeight: 64 }]);
    services.database.sqlite.exec('UPDATE entries SET photoWidth = -48');

    const appProcess = await launchProcess(services);

    expect(getEntries(appProcess)).toMatchObject([{ photoWidth: 48, photoHeight: 64 }]);
  });

  test('moves the photos of lost rows to recovery', async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    const offset = getRootPageOffset(services.database, 'entries');
    await damageFile(services.database, (bytes) => bytes.fill(0, offset, offset + PAGE_BYTES));

    const appProcess = await launchProcess(services);

    expect(getLaunchState(appProcess)).toMatchObject({ status: 'ready', recoveredPhotoCount: 2 });
  });

  test('takes back the photos that release 1.0.0 moved to recovery', async () => {
    const services = await createFileJournalServices([{ id: 'first' }]);
    await setUserVersion(services.database, 0);
    await services.files.moveFile('photos/first.jpg', 'recovery/first.jpg');

    await launchProcess(services);

    expect(await services.files.listFiles(PHOTO_DIRECTORY)).toEqual(['photos/first.jpg']);
  });

  test('does not follow from an error that is not damage', async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    const expectedPaths = listAllFiles(services);

    const appProcess = await launchProcess(services, { kind: 'failure', stepPattern: /integrity/ });

    expect(getLaunchState(appProcess).status).toBe('unreadable');
    expect(listAllFiles(services)).toEqual(expectedPaths);
  });
});

describe.each(FAULT_KINDS)('%s at every step of a rebuild', (kind) => {
  /** Calls `checkOutcome(nextProcess, damagedBytes)` after the relaunch that follows each fault. */
  async function checkEveryStep(checkOutcome) {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const services = await createFileJournalServices([...TWO_ENTRIES, { id: 'lost' }]);
      await hideLastRow(services.database, 'entries');
      const damagedBytes = await services.database.readFile();
      const appProcess = await launchProcess(services, fault);

      await checkOutcome(await relaunchProcess(appProcess), damagedBytes);
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^database\.moveFile/));
  }

  test('loses no row and no photo', () =>
    checkEveryStep(async (nextProcess) => {
      const { files } = nextProcess.services;
      expect(listNotes(getEntries(nextProcess))).toEqual(['First', 'Second']);
      expect(await files.listFiles(PHOTO_DIRECTORY)).toHaveLength(2);
      expect(await files.listFiles(RECOVERY_DIRECTORY)).toEqual(['recovery/lost.jpg']);
    }));

  test('keeps the damaged file once', () =>
    checkEveryStep(({ services }, damagedBytes) => expectOneKeptDatabase(services, damagedBytes)));

  test('reports the saved entries', () =>
    checkEveryStep((nextProcess) =>
      expect(getLaunchState(nextProcess).repairReport.entryCount).toBe(2),
    ));
});

test('a database from a newer version is not written to', async () => {
  const services = await createNewerJournalServices();
  const expectedBytes = await services.database.readFile();

  const appProcess = await launchProcess(services);

  expect(getLaunchState(appProcess).status).toBe('newerVersion');
  expect(expectedBytes.equals(await services.database.readFile())).toBe(true);
});

describe('readCheckedEntries', () => {
  test('returns the entries that damage since launch has hidden', async () => {
    const { context, services } = await launchProcess(await createFileJournalServices(TWO_ENTRIES));
    await hideLastRow(services.database, 'entries');

    const { entries } = await readCheckedEntries(context);

    expect(listNotes(entries)).toEqual(['First', 'Second']);
  });

  test('counts the lost rows of a rebuild that a full disk has stopped', async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    await hideLastRow(services.database, 'entries');
    const { context } = await launchProcess(services, { kind: 'diskFull', stepPattern: /INSERT/ });

    const result = await readCheckedEntries(context);

    expect(result).toMatchObject({ entries: [{ note: 'First' }], unreadableCount: 1 });
  });

  test("does not count an unsaved draft's photo as a lost row", async () => {
    const services = await createFileJournalServices(TWO_ENTRIES);
    await choosePhoto(await launchProcess(services));
    const { context } = await launchProcess(services, {
      kind: 'failure',
      stepPattern: /integrity/,
    });
    await zeroHeader(services.database);

    const { unreadableCount } = await readCheckedEntries(context);

    expect(unreadableCount).toBe(0);
  });

  test('returns the entries of a newer version', async () => {
    const { context } = await launchProcess(await createNewerJournalServices());

    const { entries } = await readCheckedEntries(context);

    expect(listNotes(entries)).toEqual(['First', 'Second']);
  });
});

describe('prepareJournalForImport', () => {
  const prepareJournal = (context) =>
    runJournalWrite(context, () => prepareJournalForImport(context));

  async function launchAndDamageJournal() {
    const appProcess = await launchProcess(await createFileJournalServices(TWO_ENTRIES));
    await hideLastRow(appProcess.services.database, 'entries');
    return appProcess;
  }

  test('rebuilds a database that has been damaged since launch', async () => {
    const appProcess = await launchAndDamageJournal();

    await prepareJournal(appProcess.context);
    await editEntry(appProcess.context, getEntries(appProcess)[1].id, { note: 'Edited' });

    expect(listNotes(await readStoredEntries(appProcess.services))).toEqual(['First', 'Edited']);
  });

  test('closes the journal if a full disk stops that rebuild', async () => {
    const appProcess = await launchAndDamageJournal();

    await runWithFault(appProcess, { kind: 'diskFull', stepPattern: /INSERT/ }, prepareJournal);

    expect(getLaunchState(appProcess).status).toBe('storageFull');
  });

  test('rebuilds a database from a newer version, and keeps its file', async () => {
    const services = await createNewerJournalServices();
    const expectedBytes = await services.database.readFile();
    const appProcess = await launchProcess(services);

    await prepareJournal(appProcess.context);

    expect(listNotes(getEntries(await relaunchProcess(appProcess)))).toEqual(['First', 'Second']);
    await expectOneKeptDatabase(services, expectedBytes);
  });
});
