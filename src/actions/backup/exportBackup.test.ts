import { unzipSync } from 'fflate';

import { InsufficientSpaceError } from '@/domain/backup/backupErrors';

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

  expect(await runExport(app)).toMatchObject({ entryCount: 2, missingPhotoCount: 1 });
  const [record] = readManifest(getSavedZip(app.services)).entries;
  expect(record).toMatchObject({ note: 'No photo', photo: null });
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

  expect(await runExport(app, createCancellingOptions(1))).toBeNull();
  expectNothingExported(app);
});

test('too little space is refused before the directory picker opens', async () => {
  const app = await launchJournal([{}]);
  app.services.files.getAvailableBytes = () => 32_000_000;

  await expect(runExport(app)).rejects.toThrow(InsufficientSpaceError);
  expect(app.injector.stepNames).not.toContain('archive.pickDirectory');
});
