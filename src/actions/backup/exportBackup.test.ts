import { unzipSync } from 'fflate';

import { EmptyJournalError, InsufficientSpaceError } from '@/domain/backup/backupErrors';

import { getEntries, launchJournal } from '../../../tests/support/appProcess';
import {
  createBackup,
  createCancellingOptions,
  getSavedZip,
  readManifest,
  runExport,
} from '../../../tests/support/backup';

function expectNothingExported({ context, services }) {
  expect(services.archive.savedFiles.size).toBe(0);
  expect(services.cache.contents.size).toBe(0);
  expect(context.stores.settings.getState().settings.lastBackupAt).toBeNull();
}

test('the zip holds each photo unchanged under a dated name', async () => {
  const { zipBytes, entries, fileContents } = await createBackup([{ entryDate: '2026-03-05' }]);
  const [{ id, photoPath }] = entries;
  const photoName = `photos/2026-03-05_${id}.jpg`;
  const items = unzipSync(zipBytes);

  expect(Object.keys(items)).toEqual([photoName, 'journal.json']);
  expect(items[photoName]).toEqual(Uint8Array.from(fileContents.get(photoPath)));
});

test('the manifest is versioned and holds every stored field except the paths', async () => {
  const { zipBytes, entries } = await createBackup([{ detectedAngleDeg: 1.25, note: 'Windy' }]);
  const expectedRecord = { ...entries[0], photoPath: undefined, thumbPath: undefined };

  expect(readManifest(zipBytes)).toEqual({
    format: 'evenline-backup',
    version: 2,
    exportedAt: expect.any(String),
    entries: [{ ...expectedRecord, photo: expect.any(Object) }],
  });
});

test('an entry whose photo is missing is exported without it', async () => {
  const app = await launchJournal([{ note: 'No photo' }, {}]);
  await app.services.files.deleteFile(getEntries(app)[0].photoPath);

  expect(await runExport(app)).toMatchObject({ entryCount: 2, missingPhotoDates: ['2026-03-05'] });
  const [record] = readManifest(getSavedZip(app.services)).entries;
  expect(record).toMatchObject({ note: 'No photo', photo: null });
});

describe('a damaged photo', () => {
  async function exportDamagedPhoto(damageBytes) {
    const app = await launchJournal([{ entryDate: '2026-03-09' }, {}]);
    const [entry] = getEntries(app);
    const bytes = damageBytes(await app.services.files.readBytes(entry.photoPath));
    await app.services.files.writeBytes(entry.photoPath, bytes);
    const report = await runExport(app);
    return { report, entry, bytes, zipBytes: getSavedZip(app.services) };
  }

  test.each([
    ['empty', () => new Uint8Array()],
    ['truncated', (bytes) => bytes.slice(0, -20)],
    ['zeroed at its start', (bytes) => bytes.fill(0, 0, 100)],
  ])('that is %s is named by its date', async (_name, damageBytes) => {
    const { report } = await exportDamagedPhoto(damageBytes);

    expect(report).toMatchObject({ entryCount: 2, damagedPhotoDates: ['2026-03-09'] });
  });

  test('is not claimed by its record', async () => {
    const { zipBytes } = await exportDamagedPhoto((bytes) => bytes.slice(0, -20));

    expect(readManifest(zipBytes).entries[0].photo).toBeNull();
  });

  test('keeps its remaining bytes in the zip', async () => {
    const { zipBytes, entry, bytes } = await exportDamagedPhoto((all) => all.slice(0, -20));

    expect(unzipSync(zipBytes)[`damaged-photos/2026-03-09_${entry.id}.jpg`]).toEqual(bytes);
  });
});

test('the entries come from the database, not from what launch loaded', async () => {
  const app = await launchJournal([{}, {}]);
  app.context.stores.entries.getState().setEntries([]);

  expect(await runExport(app)).toMatchObject({ entryCount: 2, unreadableCount: 0 });
});

test('a journal without a readable entry is refused', async () => {
  await expect(runExport(await launchJournal())).rejects.toThrow(EmptyJournalError);
});

test('a clock in 1970 does not prevent the export', async () => {
  const app = await launchJournal([{}]);
  jest.useFakeTimers({ now: new Date(1970, 0, 2), advanceTimers: true });

  const report = await runExport(app).finally(() => jest.useRealTimers());

  expect(report.fileName).toMatch(/^Evenline-backup-1970-01-02-/);
});

test('each photo is written before the next is read', async () => {
  const app = await launchJournal([{}, {}]);
  await runExport(app);

  expect(app.injector.stepNames.join()).toMatch(/readBytes.*archive\.writeBytes.*readBytes/);
});

test('cancelling the directory picker exports nothing', async () => {
  const app = await launchJournal([{}]);
  app.services.archive.directoryUri = null;

  expect(await runExport(app)).toBeNull();
  expectNothingExported(app);
});

test('cancelling after the first entry exports nothing', async () => {
  const app = await launchJournal([{}, {}]);

  expect(await runExport(app, createCancellingOptions('exporting'))).toBeNull();
  expectNothingExported(app);
});

test('too little space is refused before the directory picker opens', async () => {
  const app = await launchJournal([{}]);
  app.services.files.getAvailableBytes = () => 32_000_000;

  await expect(runExport(app)).rejects.toThrow(InsufficientSpaceError);
  expect(app.injector.stepNames).not.toContain('archive.pickDirectory');
});
