import { deleteAllEntries } from '@/actions/deleteAllEntries';
import { deleteOrphans } from '@/actions/launch/deleteOrphans';
import { runMaintenance } from '@/actions/launch/launchApp';
import { rebuildMissingThumbnails } from '@/actions/rebuildThumbnails';
import { saveEntry } from '@/actions/saveEntry';
import { PHOTO_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';
import { DATABASE_VERSION } from '@/services/repository/migrations';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
  launchProcess,
  relaunchProcess,
  runWithFault,
} from '../support/appProcess';
import { createDatabaseFile, hideLastIndexedRow } from '../support/databaseFile';
import { launchWithDraft } from '../support/draft';
import { FAULT_KINDS, runAtEveryStep, suspendNextCall } from '../support/faults';
import { listAllFiles, listNotes, storeEntries } from '../support/journal';
import { createJournalServices, TWO_ENTRIES } from '../support/scenarios';
import { createSqliteDatabase } from '../support/sqliteDatabase';

const PAGE_BYTES = 4096;

describe('orphan cleanup', () => {
  test('deletes the files that neither an entry nor the draft refers to', async () => {
    const { context, services } = await launchWithDraft();
    const referencedPaths = listAllFiles(services);
    for (const path of ['photos/orphan.jpg', 'thumbnails/orphan.jpg', 'draft/orphan.jpg']) {
      await services.files.writeBytes(path, new Uint8Array(1));
    }

    await deleteOrphans(context);

    expect(listAllFiles(services)).toEqual(referencedPaths);
  });

  test('keeps the files of a row that was inserted after the entries were loaded', async () => {
    const { context, services } = await launchJournal(TWO_ENTRIES);
    const [{ photoPath }] = await storeEntries(services, [{ photoWidth: 8, photoHeight: 6 }]);

    await deleteOrphans(context);

    expect(listAllFiles(services)).toContain(photoPath);
  });

  test('waits for a save that has moved its files but not inserted its row', async () => {
    const appProcess = await launchWithDraft();
    const { context, services } = appProcess;
    const resumeInsert = suspendNextCall(services.database.connection, 'runAsync');
    const saving = saveEntry(context);
    await yieldToEventLoop();
    // Without the draft, nothing refers to the moved files until the insert.
    context.stores.draft.getState().setDraft(null);

    const cleaning = deleteOrphans(context);
    await yieldToEventLoop();
    resumeInsert();
    await Promise.all([saving, cleaning]);

    expect(listNotes(await expectConsistentJournal(appProcess))).toContain('Draft');
  });

  test('keeps the photo of a row that a damaged index omits', async () => {
    const databaseFile = createDatabaseFile();
    const services = await createJournalServices(TWO_ENTRIES, { database: databaseFile.open() });
    hideLastIndexedRow(databaseFile, 'entries_wall_order');
    services.database = databaseFile.open();

    const appProcess = await launchProcess(services);

    expect(getEntries(appProcess)).toHaveLength(1);
    expect(await services.files.listFiles(PHOTO_DIRECTORY)).toHaveLength(2);
  });
});

test.each([
  ['launch maintenance', runMaintenance],
  ['Delete all', deleteAllEntries],
])("%s deletes temporary archives and the file picker's copy", async (_name, runAction) => {
  const { context, services } = await launchJournal();
  await services.cache.writeBytes('exports/backup.zip', new Uint8Array(1));
  services.archive.selections.push(new Uint8Array(1));
  await services.archive.pickArchive();

  await runAction(context);

  expect(listAllFiles(services)).toEqual([]);
});

test.each([
  {
    condition: 'has a damaged header',
    damageFile: (file) => file.writeBytes(file.readBytes().fill(7, 0, 100)),
    expectedStatus: 'unreadable',
  },
  {
    condition: 'is truncated',
    damageFile: (file) => file.writeBytes(file.readBytes().subarray(0, PAGE_BYTES)),
    expectedStatus: 'unreadable',
  },
  {
    condition: 'has damaged tables',
    damageFile: (file) => file.writeBytes(file.readBytes().fill(7, PAGE_BYTES)),
    expectedStatus: 'unreadable',
  },
  {
    condition: 'is from a newer version',
    damageFile: (file) => file.open().sqlite.exec(`PRAGMA user_version = ${DATABASE_VERSION + 1}`),
    expectedStatus: 'newerVersion',
  },
])(
  'a launch on a database that $condition ends as $expectedStatus and changes nothing on disk',
  async ({ damageFile, expectedStatus }) => {
    const databaseFile = createDatabaseFile();
    const services = await createJournalServices(TWO_ENTRIES, { database: databaseFile.open() });
    damageFile(databaseFile);
    const expectedBytes = databaseFile.readBytes();
    const expectedPaths = listAllFiles(services);

    const { context } = await launchProcess({ ...services, database: databaseFile.open() });

    expect(context.stores.launch.getState().status).toBe(expectedStatus);
    expect(databaseFile.readBytes().equals(expectedBytes)).toBe(true);
    expect(listAllFiles(services)).toEqual(expectedPaths);
  },
);

describe.each(FAULT_KINDS)('%s at every step', (kind) => {
  test('of a launch loses no entry', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchProcess(await createJournalServices(TWO_ENTRIES), fault);

      const entries = await expectConsistentJournal(await relaunchProcess(appProcess));
      expect(listNotes(entries)).toEqual(['First', 'Second']);
      return appProcess.injector;
    });

    expect(stepNames).toContain('database.openConnection');
  });

  test('of a launch without the database leaves every photo in recovery on later launches', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const services = await createJournalServices(TWO_ENTRIES);
      services.database = createSqliteDatabase();
      const appProcess = await launchProcess(services, fault);

      const { context } = await relaunchProcess(await relaunchProcess(appProcess));

      expect(await services.files.listFiles(RECOVERY_DIRECTORY)).toHaveLength(2);
      expect(context.stores.launch.getState().recoveredPhotoCount).toBe(2);
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.moveFile photos/));
  });

  test('of a thumbnail rebuild is repaired by the next launch', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchJournal(TWO_ENTRIES);
      await appProcess.services.files.deleteFile(getEntries(appProcess)[0].thumbPath);
      await runWithFault(appProcess, fault, rebuildMissingThumbnails);

      await expectConsistentJournal(await relaunchProcess(appProcess));
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.writeBytes/));
  });
});
