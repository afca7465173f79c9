import { InsufficientSpaceError } from '@/domain/backup/backupErrors';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
} from '../../../tests/support/appProcess';
import {
  createBackup,
  createCancellingOptions,
  getSavedZip,
  runExport,
  runImport,
} from '../../../tests/support/backup';
import { listAllFiles } from '../../../tests/support/journal';

let backup;

beforeAll(async () => {
  backup = await createBackup([
    { note: '👨‍👩‍👧 "100%" שלום\nSecond line', detectedAngleDeg: 1.25, updatedAt: 2000 },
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

  test('updates the entries store once', async () => {
    const app = await launchJournal();
    const listener = jest.fn();
    app.context.stores.entries.subscribe(listener);
    await runImport(app, backup.zipBytes);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('continues after a photo that was already undecodable at export', async () => {
    const source = await launchJournal([{}, {}]);
    await source.services.files.writeBytes(getEntries(source)[0].photoPath, new Uint8Array(10));
    await runExport(source);

    const report = await runImport(await launchJournal(), getSavedZip(source.services));

    expect(report).toMatchObject({ status: 'completed', addedCount: 2 });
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

    expect(report).toMatchObject({ addedCount: 2, updatedNoteCount: 1 });
    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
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

    expect(await runImport(app, backup.zipBytes, { confirmImport: async () => false })).toBeNull();
    expect(listAllFiles(app.services)).toEqual([]);
  });

  test('after the first entry keeps that entry', async () => {
    const app = await launchJournal();

    const report = await runImport(app, backup.zipBytes, createCancellingOptions(1));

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
