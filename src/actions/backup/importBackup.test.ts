import { InsufficientSpaceError } from '@/domain/backup/backupErrors';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
} from '../../../tests/support/appProcess';
import {
  createBackup,
  createCancellingOptions,
  editFirstRecord,
  editManifest,
  getImportPlan,
  runImport,
} from '../../../tests/support/backup';
import { listAllFiles } from '../../../tests/support/journal';

let backup;

beforeAll(async () => {
  backup = await createBackup([
    {
      note: '👨‍👩‍👧 "100%" שלום\nSecond line',
      detectedAngleDeg: 1.25,
      updatedAt: 2000,
      isFavorite: true,
      horizonY: 0.25,
      horizonVisibleX: 0.5,
      fingerprint: 'a'.repeat(64),
    },
    { note: '🌊'.repeat(280) },
    { entryDate: '2016-02-29' },
  ]);
});

describe('into an empty journal', () => {
  test('restores every field', async () => {
    const app = await launchJournal();
    await runImport(app, backup.zipBytes);

    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
  });

  test('restores identical photos', async () => {
    const app = await launchJournal();
    await runImport(app, backup.zipBytes);

    for (const { photoPath } of backup.entries) {
      const expectedBytes = Uint8Array.from(backup.fileContents.get(photoPath));
      expect(await app.services.files.readBytes(photoPath)).toEqual(expectedBytes);
    }
  });

  test('adds all entries to their store at once', async () => {
    const app = await launchJournal();
    const entryCounts = new Set();
    app.context.stores.entries.subscribe(({ entries }) => entryCounts.add(entries.length));
    await runImport(app, backup.zipBytes);

    expect([...entryCounts].filter((count) => count > 0)).toEqual([3]);
  });
});

describe('merge', () => {
  test('a repeated import changes nothing', async () => {
    const app = await launchJournal();
    await runImport(app, backup.zipBytes);
    const entries = getEntries(app);

    const report = await runImport(app, backup.zipBytes);

    expect(report).toMatchObject({ status: 'unchanged', addedCount: 0, unchangedCount: 3 });
    expect(getEntries(app)).toBe(entries);
  });

  test('an entry that is not in the backup stays, in wall order', async () => {
    const app = await launchJournal([{ entryDate: '2020-01-01' }]);
    const [localEntry] = getEntries(app);
    await runImport(app, backup.zipBytes);

    expect(await expectConsistentJournal(app)).toEqual(backup.entries.toSpliced(2, 0, localEntry));
  });

  test('a newer note in the backup replaces the stored one', async () => {
    const app = await launchJournal([{ ...backup.entries[0], note: 'Older', updatedAt: 1999 }]);

    const report = await runImport(app, backup.zipBytes);

    expect(report).toMatchObject({ addedCount: 2, updatedCount: 1 });
    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
  });

  test.each([
    ['entryDate', '2026-03-01'],
    ['angleDeg', -4],
    ['horizonY', 0.75],
    ['horizonVisibleX', 0.1],
    ['isFavorite', false],
  ])('a newer %s in the backup replaces the stored one', async (field, storedValue) => {
    const app = await launchJournal([{ ...backup.entries[0], [field]: storedValue, updatedAt: 1 }]);
    await runImport(app, backup.zipBytes);

    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
  });

  test('a newer record without a horizon leaves the stored one', async () => {
    const app = await launchJournal(backup.entries);
    const fields = { note: 'Newer', updatedAt: 3000 };
    const horizon = { horizonY: null, horizonVisibleX: null };
    await runImport(app, editFirstRecord(backup.zipBytes, { ...fields, ...horizon }));

    expect(getEntries(app)[0]).toEqual({ ...backup.entries[0], ...fields });
  });

  test('a newer record of version 1 changes only the note', async () => {
    const app = await launchJournal(backup.entries);
    const fields = { note: 'Newer', updatedAt: 3000 };
    const zipBytes = editManifest(backup.zipBytes, (manifest) => {
      manifest.version = 1;
      Object.assign(manifest.entries[0], fields, { angleDeg: 9, isFavorite: undefined });
    });
    await runImport(app, zipBytes);

    expect(getEntries(app)[0]).toEqual({ ...backup.entries[0], ...fields });
  });

  test('a newer record with the same content is no change', async () => {
    const app = await launchJournal(backup.entries);

    const report = await runImport(app, editFirstRecord(backup.zipBytes, { updatedAt: 3000 }));

    expect(report.status).toBe('unchanged');
  });

  test('the plan has both versions of each entry that would change', async () => {
    const storedEntry = { ...backup.entries[0], note: 'Mine', updatedAt: 1 };

    const { changes } = await getImportPlan(await launchJournal([storedEntry]), backup.zipBytes);

    expect(changes).toEqual([{ storedEntry, backupEntry: backup.entries[0] }]);
  });

  test('an entry that the user keeps stays while the others are added', async () => {
    const storedEntry = { ...backup.entries[0], note: 'Mine', updatedAt: 1 };
    const app = await launchJournal([storedEntry]);
    const confirmImport = async () => ({ keptIds: new Set([storedEntry.id]) });

    const report = await runImport(app, backup.zipBytes, { confirmImport });

    expect(report).toMatchObject({
      addedCount: 2,
      updatedCount: 0,
      keptCount: 1,
      unchangedCount: 0,
    });
    expect(await expectConsistentJournal(app)).toEqual(backup.entries.with(0, storedEntry));
  });

  test('an analysis that finishes during the confirmation is not overwritten', async () => {
    const app = await launchJournal([{ ...backup.entries[0], note: 'Older', updatedAt: 1 }]);
    const fingerprint = 'b'.repeat(64);
    async function confirmImport() {
      await app.context.repository.updateEntry({ ...getEntries(app)[0], fingerprint });
      return { keptIds: new Set() };
    }
    await runImport(app, backup.zipBytes, { confirmImport });

    expect(getEntries(app)[0]).toEqual({ ...backup.entries[0], fingerprint });
  });

  test.each([2000, 2001])('a stored note with updatedAt %i stays', async (updatedAt) => {
    const app = await launchJournal([{ ...backup.entries[0], note: 'Local', updatedAt }]);
    await runImport(app, backup.zipBytes);

    expect((await expectConsistentJournal(app))[0]).toMatchObject({ note: 'Local', updatedAt });
  });

  test('the missing files of a stored entry are restored', async () => {
    const app = await launchJournal(backup.entries);
    await app.services.files.deleteFile(backup.entries[0].photoPath);
    await app.services.files.deleteFile(backup.entries[0].thumbPath);

    const report = await runImport(app, backup.zipBytes);

    expect(report).toMatchObject({ addedCount: 0, restoredPhotoCount: 1, unchangedCount: 2 });
    await expectConsistentJournal(app);
  });
});

describe('cancellation', () => {
  test('in the picker resolves with null', async () => {
    expect(await runImport(await launchJournal(), undefined)).toBeNull();
  });

  test('at the summary leaves no file', async () => {
    const app = await launchJournal();

    expect(await runImport(app, backup.zipBytes, { confirmImport: async () => null })).toBeNull();
    expect(listAllFiles(app.services)).toEqual([]);
  });

  test('during the check of the photos leaves no file', async () => {
    const app = await launchJournal();

    expect(await runImport(app, backup.zipBytes, createCancellingOptions('checking'))).toBeNull();
    expect(listAllFiles(app.services)).toEqual([]);
  });

  test('after the first entry keeps that entry', async () => {
    const app = await launchJournal();

    const report = await runImport(app, backup.zipBytes, createCancellingOptions('importing'));

    expect(report).toMatchObject({ status: 'stopped', addedCount: 1 });
    expect(await expectConsistentJournal(app)).toEqual([backup.entries[0]]);
  });
});

test.each([true, false])(
  'too little space is refused and leaves no file, with copiesPickedFile %s',
  async (copiesPickedFile) => {
    const app = await launchJournal();
    app.services.archive.copiesPickedFile = copiesPickedFile;
    app.services.files.getAvailableBytes = () => 32_000_000;

    await expect(runImport(app, backup.zipBytes)).rejects.toThrow(InsufficientSpaceError);
    expect(listAllFiles(app.services)).toEqual([]);
  },
);
