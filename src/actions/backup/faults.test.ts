import { randomUUID } from 'node:crypto';

import { InsufficientSpaceError } from '@/domain/backup/backupErrors';
import { StorageFullError } from '@/domain/journal/errors';
import { getEntryPaths } from '@/domain/journal/storagePaths';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
  launchProcess,
  relaunchProcess,
  runWithFault,
} from '../../../tests/support/appProcess';
import {
  createBackup,
  getSavedZip,
  readManifest,
  runExport,
  runImport,
} from '../../../tests/support/backup';
import { createFileJournalServices, hideLastRow } from '../../../tests/support/databaseFile';
import { FAULT_KINDS, runAtEveryStep } from '../../../tests/support/faults';
import { listAllFiles, readStoredEntries } from '../../../tests/support/journal';
import { TWO_ENTRIES } from '../../../tests/support/scenarios';

let backup;

beforeAll(async () => {
  backup = await createBackup([{ note: 'Newer', updatedAt: 2000 }, {}, {}]);
});

function createOlderEntry() {
  return { ...backup.entries[0], note: 'Older', updatedAt: 1000 };
}

describe.each(FAULT_KINDS)('%s at every step', (kind) => {
  test('import leaves each entry whole or absent', async () => {
    const olderEntry = createOlderEntry();

    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const app = await launchJournal([olderEntry]);
      await runWithFault(app, fault, () => runImport(app, backup.zipBytes));
      expect(getEntries(app)).toEqual(await readStoredEntries(app.services));

      const relaunchedApp = await relaunchProcess(app);
      const [storedEntry, ...addedEntries] = await expectConsistentJournal(relaunchedApp);
      expect([olderEntry, backup.entries[0]]).toContainEqual(storedEntry);
      expect(backup.entries).toEqual(expect.arrayContaining(addedEntries));
      return app.injector;
    });

    expect(stepNames.join()).toMatch(/transferToCache.*UPDATE.*writeBytes.*INSERT.*COMMIT/s);
  });

  test('a second import completes one that was interrupted', async () => {
    await runAtEveryStep(kind, async (fault) => {
      const app = await launchJournal([createOlderEntry()]);
      await runWithFault(app, fault, () => runImport(app, backup.zipBytes));
      const relaunchedApp = await relaunchProcess(app);
      app.services.archive.selections.length = 0;

      await runImport(relaunchedApp, backup.zipBytes);

      expect(await expectConsistentJournal(relaunchedApp)).toEqual(backup.entries);
      return app.injector;
    });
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

    expect(stepNames.join()).toMatch(/files\.writeBytes.*files\.moveFile/s);
  });

  test('export records a backup only if it saved one', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const app = await launchJournal([{}]);
      const error = await runWithFault(app, fault, () => runExport(app));

      const relaunchedApp = await relaunchProcess(app);
      const { lastBackupAt } = relaunchedApp.context.stores.settings.getState().settings;
      expect(app.services.archive.savedFiles.size).toBe(error ? 0 : 1);
      if (error) expect(lastBackupAt).toBeNull();
      return app.injector;
    });

    expect(stepNames.join()).toMatch(/archive\.writeBytes.*moveToDirectory.*setItem/s);
  });

  test('export leaves no temporary file after a relaunch', async () => {
    await runAtEveryStep(kind, async (fault) => {
      const app = await launchJournal([{}]);
      await runWithFault(app, fault, () => runExport(app));

      expect(await expectConsistentJournal(await relaunchProcess(app))).toHaveLength(1);
      return app.injector;
    });
  });
});

/** Returns the step and the class of each rejection that a full disk causes in `runTransfer`. */
async function listDiskFullErrors(runTransfer) {
  const errors = [];
  await runAtEveryStep('diskFull', async (fault) => {
    const app = await launchJournal([createOlderEntry()]);
    const error = await runWithFault(app, fault, () => runTransfer(app));
    const stepName = app.injector.faultedStepName;
    if (error) errors.push({ stepName, errorClass: error.constructor });
    return app.injector;
  });
  return errors;
}

describe('a full disk at every step', () => {
  test('of an import is a StorageFullError', async () => {
    const errors = await listDiskFullErrors((app) => runImport(app, backup.zipBytes));

    expect(new Set(errors.map(({ errorClass }) => errorClass))).toEqual(
      new Set([StorageFullError]),
    );
  });

  test('of an export is a StorageFullError, unless the free-space check sees it first', async () => {
    const errors = await listDiskFullErrors(runExport);

    // A failed read of the checksums is not an error, and the check follows it.
    expect(errors.filter(({ errorClass }) => errorClass !== StorageFullError)).toEqual([
      { stepName: 'storage.getItem photoChecksums', errorClass: InsufficientSpaceError },
    ]);
    expect(errors).toContainEqual({ stepName: 'archive.writeBytes', errorClass: StorageFullError });
  });
});

test("launch deletes the picker's copy after a kill before it is moved", async () => {
  const app = await launchJournal();
  const fault = { kind: 'kill', stepPattern: /transferToCache/ };
  await runWithFault(app, fault, () => runImport(app, backup.zipBytes));
  await relaunchProcess(app);

  expect(listAllFiles(app.services)).toEqual([]);
});

describe('a database that omits a row after launch', () => {
  async function launchDamagedJournal(treeName) {
    const app = await launchProcess(await createFileJournalServices(TWO_ENTRIES));
    await hideLastRow(app.services.database, treeName);
    return app;
  }

  test.each(['entries', 'entries_wall_order'])('from %s is exported whole', async (treeName) => {
    const app = await launchDamagedJournal(treeName);
    await runExport(app);

    expect(readManifest(getSavedZip(app.services)).entries).toHaveLength(2);
  });

  test('is rebuilt by an import', async () => {
    const app = await launchDamagedJournal('entries');
    await runImport(app, backup.zipBytes);

    expect(await readStoredEntries(app.services)).toHaveLength(backup.entries.length + 2);
  });

  test('is not recorded as backed up if a photo has no readable row', async () => {
    const app = await launchDamagedJournal('entries_wall_order');
    await app.services.files.writeBytes(getEntryPaths(randomUUID()).photoPath, Uint8Array.of(1));

    expect(await runExport(app)).toMatchObject({ unreadableCount: 1 });
    expect(app.context.stores.settings.getState().settings.lastBackupAt).toBeNull();
  });
});

test('restoring a photo drops the images that were cached from the damaged one', async () => {
  const app = await launchJournal(backup.entries);
  const { files, cache, images } = app.services;
  await files.writeBytes(backup.entries[0].photoPath, new Uint8Array());
  await cache.writeBytes('montage/2026-03_a_b.jpg', new Uint8Array(1));

  await runImport(app, backup.zipBytes);

  expect(images.clearMemoryCache).toHaveBeenCalled();
  expect(await cache.listFiles('montage')).toEqual([]);
});
