import { createAppContext } from '@/actions/context';
import { deleteAllEntries } from '@/actions/deleteAllEntries';
import { deleteOrphans } from '@/actions/launch/deleteOrphans';
import { launchApp, runMaintenance } from '@/actions/launch/launchApp';
import { rebuildMissingThumbnails } from '@/actions/rebuildThumbnails';
import { saveEntry } from '@/actions/saveEntry';
import { yieldToEventLoop } from '@/actions/yieldToEventLoop';
import { PHOTO_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/storagePaths';

import { expectConsistentJournal, launchProcess } from '../support/appProcess';
import { createFaultInjector, FAULT_KINDS, runAtEveryStep } from '../support/faults';
import { listAllFiles, storeEntries } from '../support/journal';
import { createSqliteDatabase } from '../support/sqliteDatabase';
import { createDatabaseFile, hideLastIndexedRow } from './databaseFile';
import {
  createJournalServices,
  getEntries,
  launchJournal,
  launchWithDraft,
  listNotes,
  relaunchJournal,
  runWithFault,
  suspendNextCall,
} from './journalScenario';

async function launchWithFault(services, fault) {
  const injector = createFaultInjector(services);
  const context = createAppContext(injector.services);
  injector.injectFault(fault);
  await launchApp(context);
  if (context.stores.launch.getState().status === 'ready') await runMaintenance(context);
  return { context, injector, services };
}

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
    const { context, services } = await launchJournal();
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
    const services = await createJournalServices(undefined, { database: databaseFile.open() });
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
  const { context, services } = await launchJournal([]);
  await services.cache.writeBytes('exports/backup.zip', new Uint8Array(1));
  services.archive.selections.push(new Uint8Array(1));
  await services.archive.pickArchive();

  await runAction(context);

  expect(listAllFiles(services)).toEqual([]);
});

describe.each(FAULT_KINDS)('%s at every step', (kind) => {
  test('of a launch loses no entry', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchWithFault(await createJournalServices(), fault);

      const entries = await expectConsistentJournal(await relaunchJournal(appProcess));
      expect(listNotes(entries)).toEqual(['First', 'Second']);
      return appProcess.injector;
    });

    expect(stepNames).toContain('database.openConnection');
  });

  test('of a launch without the database leaves every photo in recovery on later launches', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const services = await createJournalServices();
      services.database = createSqliteDatabase();
      const appProcess = await launchWithFault(services, fault);

      const { context } = await relaunchJournal(await relaunchJournal(appProcess));

      expect(await services.files.listFiles(RECOVERY_DIRECTORY)).toHaveLength(2);
      expect(context.stores.launch.getState().recoveredPhotoCount).toBe(2);
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.moveFile photos/));
  });

  test('of a thumbnail rebuild is repaired by the next launch', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchJournal();
      await appProcess.services.files.deleteFile(getEntries(appProcess)[0].thumbPath);
      await runWithFault(appProcess, fault, rebuildMissingThumbnails);

      await expectConsistentJournal(await relaunchJournal(appProcess));
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.writeBytes/));
  });
});
