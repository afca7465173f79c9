import { StorageFullError } from '@/domain/errors';

import { expectConsistentJournal, relaunchProcess } from '../../../tests/support/appProcess';
import {
  createBackup,
  getEntries,
  launchJournal,
  runExport,
  runImport,
} from '../../../tests/support/backup';
import { FAULT_KINDS, runAtEveryStep } from '../../../tests/support/faults';
import { listAllFiles, readStoredEntries } from '../../../tests/support/journal';
import { deleteAllEntries } from '../deleteAllEntries';

let backup;

beforeAll(async () => {
  backup = await createBackup([{ note: 'Newer', updatedAt: 2000 }, {}, {}]);
});

/** Runs `startTransfer` with `fault`, and asserts that a full disk is reported as one. */
async function runWithFault({ injector }, fault, startTransfer) {
  injector.injectFault(fault);
  const [result] = await Promise.allSettled([startTransfer()]);
  injector.clearFault();
  if (result.status === 'rejected' && fault.kind === 'diskFull') {
    expect(result.reason).toBeInstanceOf(StorageFullError);
  }
  return result;
}

describe.each(FAULT_KINDS)('%s at every step', (kind) => {
  test('import leaves each entry whole or absent, and a second import completes it', async () => {
    const olderEntry = { ...backup.entries[0], note: 'Older', updatedAt: 1000 };

    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const app = await launchJournal([olderEntry]);
      await runWithFault(app, fault, () => runImport(app, backup.zipBytes));
      expect(getEntries(app)).toEqual(await readStoredEntries(app.services));

      const relaunchedApp = await relaunchProcess(app);
      const [storedEntry, ...addedEntries] = await expectConsistentJournal(relaunchedApp);
      expect([olderEntry, backup.entries[0]]).toContainEqual(storedEntry);
      expect(backup.entries).toEqual(expect.arrayContaining(addedEntries));

      app.services.archive.selections.length = 0;
      await runImport(relaunchedApp, backup.zipBytes);
      expect(await expectConsistentJournal(relaunchedApp)).toEqual(backup.entries);
      return app.injector;
    });

    expect(stepNames.join()).toMatch(/transferToCache.*UPDATE.*writeBytes.*INSERT.*COMMIT/);
  });

  test('a photo that import restores is whole or still missing', async () => {
    const [{ photoPath }] = backup.entries;

    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const app = await launchJournal(backup.entries);
      app.services.archive.copiesPickedFile = false;
      const photoBytes = await app.services.files.readBytes(photoPath);
      await app.services.files.deleteFile(photoPath);
      const otherPaths = listAllFiles(app.services);
      await runWithFault(app, fault, () => runImport(app, backup.zipBytes));

      expect(getEntries(await relaunchProcess(app))).toEqual(backup.entries);
      expect([undefined, photoBytes]).toContainEqual(app.services.files.contents.get(photoPath));
      expect(listAllFiles(app.services).filter((path) => path !== photoPath)).toEqual(otherPaths);
      return app.injector;
    });

    expect(stepNames.join()).toMatch(/files\.writeBytes.*files\.moveFile/);
  });

  test('export records a backup only if it saved one, and leaves no temporary file', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const app = await launchJournal([{}]);
      const { status } = await runWithFault(app, fault, () => runExport(app));

      const relaunchedApp = await relaunchProcess(app);
      const { lastBackupAt } = relaunchedApp.context.stores.settings.getState().settings;
      expect(app.services.archive.savedFiles.size).toBe(status === 'fulfilled' ? 1 : 0);
      if (status === 'rejected') expect(lastBackupAt).toBeNull();
      expect(await expectConsistentJournal(relaunchedApp)).toHaveLength(1);
      return app.injector;
    });

    expect(stepNames.join()).toMatch(/archive\.writeBytes.*moveToDirectory.*setItem/);
  });
});

test("launch deletes the picker's copy after a kill before it is moved", async () => {
  const app = await launchJournal();
  const fault = { kind: 'kill', stepPattern: /transferToCache/ };
  await runWithFault(app, fault, () => runImport(app, backup.zipBytes));
  await relaunchProcess(app);

  expect(listAllFiles(app.services)).toEqual([]);
});

test("Delete all entries deletes a temporary archive and the picker's copy", async () => {
  const { context, services } = await launchJournal([{}]);
  await services.cache.writeBytes('exports/import.zip', backup.zipBytes);
  services.archive.selections.push(backup.zipBytes);
  await services.archive.pickArchive();
  await deleteAllEntries(context);

  expect(listAllFiles(services)).toEqual([]);
});
