import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { getBackupPhotoName, MANIFEST_NAME } from '@/domain/backup/backupManifest';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
} from '../../../tests/support/appProcess';
import { createBackup, editItems, editManifest, runImport } from '../../../tests/support/backup';
import { listAllFiles } from '../../../tests/support/journal';

let backup;

beforeAll(async () => {
  backup = await createBackup([{ note: 'Café\nSecond line' }, {}]);
});

function renameItems(zipBytes, getName) {
  const items = Object.entries(unzipSync(zipBytes));
  return Object.fromEntries(items.map(([name, bytes]) => [getName(name), bytes]));
}

function encodeManifestText(zipBytes, encodeText) {
  return editItems(zipBytes, (items) => {
    items[MANIFEST_NAME] = Uint8Array.from(encodeText(strFromU8(items[MANIFEST_NAME])));
  });
}

function setManifestFields(zipBytes, fields) {
  return editManifest(zipBytes, (manifest) => Object.assign(manifest, fields));
}

function setFirstRecordFields(fields) {
  return editManifest(backup.zipBytes, ({ entries }) => Object.assign(entries[0], fields));
}

test.each([
  ['deflated', (zipBytes) => zipSync(unzipSync(zipBytes))],
  [
    'in a top directory, with __MACOSX items',
    (zipBytes) =>
      zipSync({
        __MACOSX: { 'Sauvegarde été': { '._journal.json': new Uint8Array(4) } },
        'Sauvegarde été': { '.DS_Store': new Uint8Array(4), ...unzipSync(zipBytes) },
      }),
  ],
  [
    'with backslashes',
    (zipBytes) => zipSync(renameItems(zipBytes, (name) => `Backup\\${name.replace('/', '\\')}`)),
  ],
  [
    'with a byte order mark and CRLF',
    (zipBytes) =>
      encodeManifestText(zipBytes, (text) => strToU8(`\uFEFF${text.replaceAll('\n', '\r\n')}`)),
  ],
])('a backup that was zipped again %s imports like the original', async (_name, createZip) => {
  const app = await launchJournal();
  await runImport(app, createZip(backup.zipBytes));

  expect(await expectConsistentJournal(app)).toEqual(backup.entries);
});

test.each([
  ['a file that is not a zip', 'foreign', () => strToU8('Not a zip')],
  ['a zip without a manifest', 'foreign', () => zipSync({ 'notes.txt': strToU8('Hello') })],
  ["another app's journal.json", 'foreign', () => zipSync({ [MANIFEST_NAME]: strToU8('{}') })],
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['half of a backup', 'damaged', (zipBytes) => zipBytes.slice(0, zipBytes.length / 2)],
  ['a backup without its last byte', 'damaged', (zipBytes) => zipBytes.slice(0, -1)],
  [
    'a truncated manifest',
    'damaged',
    (zipBytes) => encodeManifestText(zipBytes, (text) => strToU8(text.slice(0, -9))),
  ],
  [
    'a Latin-1 manifest',
    'damaged',
    (zipBytes) => encodeManifestText(zipBytes, (text) => Buffer.from(text, 'latin1')),
  ],
  [
    'a manifest without entries',
    'damaged',
    (zipBytes) => setManifestFields(zipBytes, { entries: null }),
  ],
  [
    'version 2',
    'newerVersion',
    (zipBytes) => setManifestFields(zipBytes, { version: 3, entries: null }),
  ],
  [
    '50,001 entries',
    'tooLarge',
    (zipBytes) => setManifestFields(zipBytes, { entries: Array(50_001).fill(0) }),
  ],
])('%s is refused as %s and leaves no file', async (_name, problem, createZip) => {
  const app = await launchJournal();

  await expect(runImport(app, createZip(backup.zipBytes))).rejects.toMatchObject({ problem });
  expect(listAllFiles(app.services)).toEqual([]);
});

describe('records', () => {
  test.each([
    ['id', '../SQLite/evenline.db'],
    ['entryDate', '2026-02-30'],
    ['angleDeg', 45.01],
    ['photoWidth', 0],
    ['updatedAt', '1000'],
    ['note', 'a'.repeat(281)],
  ])('an invalid %s skips only its entry', async (field, value) => {
    const app = await launchJournal();

    const report = await runImport(app, setFirstRecordFields({ [field]: value }));

    expect(report).toMatchObject({ addedCount: 1, invalidCount: 1 });
    expect(await expectConsistentJournal(app)).toEqual([backup.entries[1]]);
  });

  test('a date after today is kept', async () => {
    const app = await launchJournal();
    await runImport(app, setFirstRecordFields({ entryDate: '2999-01-01' }));

    expect(getEntries(app)[0].entryDate).toBe('2999-01-01');
  });

  test('the newer of two records with one id is imported', async () => {
    const app = await launchJournal();
    const zipBytes = editManifest(backup.zipBytes, ({ entries }) =>
      entries.push({ ...entries[0], note: 'Older', updatedAt: 1 }),
    );
    await runImport(app, zipBytes);

    expect(getEntries(app)).toEqual(backup.entries);
  });

  test('names and paths in the archive do not decide where files are written', async () => {
    const app = await launchJournal();
    const items = renameItems(backup.zipBytes, (name) => name.replace('photos/', '../../'));
    const zipBytes = editManifest(zipSync(items), ({ entries }) => {
      for (const record of entries) {
        record.photo.name = record.photo.name.replace('photos/', '../../');
        record.photoPath = 'SQLite/evenline.db';
      }
    });
    await runImport(app, zipBytes);

    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
  });
});

describe('photos', () => {
  const getPhotoName = () => getBackupPhotoName(backup.entries[0]);
  // The first photo's data covers this range of the archive.
  const corruptPhoto = (zipBytes) => zipBytes.slice().fill(0x55, 300, 310);

  test.each([
    ['corrupted', corruptPhoto],
    ['deleted', (zipBytes) => editItems(zipBytes, (items) => delete items[getPhotoName()])],
    ['replaced', (zipBytes) => editItems(zipBytes, (items) => items[getPhotoName()].reverse())],
  ])('an entry whose photo was %s is imported without it', async (_name, createZip) => {
    const app = await launchJournal();

    const report = await runImport(app, createZip(backup.zipBytes));

    expect(report).toMatchObject({ addedCount: 2, missingPhotoCount: 1 });
    expect(await app.services.files.listFiles('photos')).toEqual([backup.entries[1].photoPath]);
  });

  test('an intact backup restores the photo that a damaged one lacked', async () => {
    const app = await launchJournal();
    await runImport(app, corruptPhoto(backup.zipBytes));
    await runImport(app, backup.zipBytes);

    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
  });
});
