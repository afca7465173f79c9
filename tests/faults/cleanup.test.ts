import { createAppContext } from '@/actions/context';
import { deleteAllEntries } from '@/actions/deleteAllEntries';
import { cleanUpOrphans } from '@/actions/launch/cleanUpOrphans';
import { launchApp, runMaintenance } from '@/actions/launch/launchApp';
import { rebuildMissingThumbnails } from '@/actions/photo/rebuildThumbnails';
import { saveEntry } from '@/actions/saveEntry';
import { PICKER_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
  launchProcess,
  relaunchProcess,
  runWithFault,
} from '../support/appProcess';
import { createFileJournalServices, hideLastRow } from '../support/databaseFile';
import { launchWithDraft } from '../support/draft';
import { FAULT_KINDS, runAtEveryStep, suspendNextCall } from '../support/faults';
import { listAllFiles, listNotes, seedEntries } from '../support/journal';
import { createJournalServices, TWO_ENTRIES } from '../support/scenarios';
import { createSqliteDatabase } from '../support/sqliteDatabase';

describe('orphan cleanup', () => {
  test('deletes the files that neither an entry nor the draft refers to', async () => {
    const { context, services } = await launchWithDraft();
    const referencedPaths = listAllFiles(services);
    for (const path of ['photos/orphan.jpg', 'thumbnails/orphan.jpg', 'draft/orphan.jpg']) {
      await services.files.writeBytes(path, new Uint8Array(1));
    }

    await cleanUpOrphans(context);

    expect(listAllFiles(services)).toEqual(referencedPaths);
  });

  test('keeps the files of a row that was inserted after the entries were loaded', async () => {
    const { context, services } = await launchJournal(TWO_ENTRIES);
    const [{ photoPath }] = await seedEntries(services, [{ photoWidth: 8, photoHeight: 6 }]);

    await cleanUpOrphans(context);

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

    const cleaning = cleanUpOrphans(context);
    await yieldToEventLoop();
    resumeInsert();
    await Promise.all([saving, cleaning]);

    expect(listNotes(await expectConsistentJournal(appProcess))).toContain('Draft');
  });

  test('changes nothing when the database has been damaged since launch', async () => {
    const { context, services } = await launchProcess(await createFileJournalServices(TWO_ENTRIES));
    await services.files.writeBytes('photos/orphan.jpg', new Uint8Array(1));
    const expectedPaths = listAllFiles(services);
    await hideLastRow(services.database, 'entries_wall_order');

    await expect(cleanUpOrphans(context)).rejects.toThrow('integrity_check');

    expect(listAllFiles(services)).toEqual(expectedPaths);
  });

  test('moves an orphan photo to recovery while an entry lacks its photo', async () => {
    const appProcess = await launchJournal(TWO_ENTRIES);
    const { files } = appProcess.services;
    await files.moveFile(getEntries(appProcess)[0].photoPath, 'photos/renamed.jpg');

    await cleanUpOrphans(appProcess.context);

    expect(await files.listFiles(RECOVERY_DIRECTORY)).toEqual(['recovery/renamed.jpg']);
  });

  test("spares the draft's photo when the database is lost", async () => {
    const appProcess = await launchWithDraft();
    appProcess.services.database = createSqliteDatabase();
    const nextProcess = await relaunchProcess(appProcess);

    await saveEntry(nextProcess.context);

    expect(listNotes(await expectConsistentJournal(nextProcess))).toEqual(['Draft']);
  });
});

test('a recreated activity uses the connection of the previous one', async () => {
  const services = await createJournalServices(TWO_ENTRIES);
  const openConnection = jest.spyOn(services.database, 'openConnection');

  await launchApp(createAppContext(services));
  await launchApp(createAppContext(services));

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test("a launch that fails still deletes the picker's copies", async () => {
  const services = await createJournalServices();
  await services.cache.writeBytes(`${PICKER_DIRECTORY}/original.jpg`, new Uint8Array(1));

  const { context } = await launchProcess(services, {
    kind: 'failure',
    stepPattern: /openConnection/,
  });

  expect(context.stores.launch.getState().status).toBe('unreadable');
  expect(listAllFiles(services)).toEqual([]);
});

describe('Delete all', () => {
  async function launchRepairedJournal() {
    const services = await createFileJournalServices(TWO_ENTRIES);
    await hideLastRow(services.database, 'entries');
    return launchProcess(services);
  }

  test('deletes recovered photos and damaged databases', async () => {
    const { context, services } = await launchRepairedJournal();
    expect(listAllFiles(services).join()).toMatch(/recovery\/.*repair\/damaged/);

    await deleteAllEntries(context);

    expect(listAllFiles(services)).toEqual([]);
  });

  test("clears Home's notice", async () => {
    const { context } = await launchRepairedJournal();

    await deleteAllEntries(context);

    const expectedState = { repairReport: null, recoveredPhotoCount: 0 };
    expect(context.stores.launch.getState()).toMatchObject(expectedState);
  });

  test('clears the error log', async () => {
    const { context, services } = await launchRepairedJournal();
    expect(await services.logger.readLines()).not.toEqual([]);

    await deleteAllEntries(context);

    expect(await services.logger.readLines()).toEqual([]);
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
