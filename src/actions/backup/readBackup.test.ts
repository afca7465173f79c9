import { randomUUID } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { getBackupPhotoName, MANIFEST_NAME } from '@/domain/backup/backupManifest';
import { getToday, shiftEntryDate } from '@/domain/calendar/entryDate';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
} from '../../../tests/support/appProcess';
import {
  createBackup,
  editFirstRecord,
  editItems,
  editManifest,
  getImportPlan,
  runImport,
} from '../../../tests/support/backup';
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
  return editFirstRecord(backup.zipBytes, fields);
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
    'syntax',
    (zipBytes) => encodeManifestText(zipBytes, (text) => strToU8(text.slice(0, -9))),
  ],
  [
    'a Latin-1 manifest',
    'encoding',
    (zipBytes) => encodeManifestText(zipBytes, (text) => Buffer.from(text, 'latin1')),
  ],
  [
    'a manifest without entries',
    'invalidRecords',
    (zipBytes) => setManifestFields(zipBytes, { entries: null }),
  ],
  [
    'a trailing comma',
    'syntax',
    (zipBytes) => encodeManifestText(zipBytes, (text) => strToU8(text.replace(/}$/, ',}'))),
  ],
  [
    'a UTF-16 manifest',
    'encoding',
    (zipBytes) => encodeManifestText(zipBytes, (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')),
  ],
  [
    'UTF-16 without a byte order mark',
    'encoding',
    (zipBytes) => encodeManifestText(zipBytes, () => Buffer.from('{}', 'utf16le')),
  ],
  [
    'only invalid records',
    'invalidRecords',
    (zipBytes) => setManifestFields(zipBytes, { entries: [{}, {}] }),
  ],
  [
    'a zip of a zipped backup',
    'nested',
    (zipBytes) => zipSync({ 'Evenline-backup-2027.zip': zipBytes }),
  ],
  [
    'a manifest with millions of values',
    'tooLarge',
    (zipBytes) => encodeManifestText(zipBytes, () => strToU8(`[${'{},'.repeat(1_000_000)}{}]`)),
  ],
  [
    'version 3',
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
    ['createdAt', 9e15],
    ['note', 7],
  ])('an invalid %s skips only its entry', async (field, value) => {
    const app = await launchJournal();

    const report = await runImport(app, setFirstRecordFields({ [field]: value }));

    expect(report).toMatchObject({ addedCount: 1, invalidCount: 1 });
    expect(await expectConsistentJournal(app)).toEqual([backup.entries[1]]);
  });

  test.each([
    [1, 1],
    [2, 0],
    [20_000, 0],
  ])('a date %i days ahead is imported as %i days ahead', async (dayCount, expectedDayCount) => {
    const app = await launchJournal();
    await runImport(app, setFirstRecordFields({ entryDate: shiftEntryDate(getToday(), dayCount) }));

    expect(getEntries(app)[0].entryDate).toBe(shiftEntryDate(getToday(), expectedDayCount));
  });

  test('the plan names a date in the future', async () => {
    const zipBytes = setFirstRecordFields({ entryDate: '2999-01-01' });

    expect((await getImportPlan(await launchJournal(), zipBytes)).futureDates).toEqual([
      '2999-01-01',
    ]);
  });

  test('a note that is too long is shortened and reported', async () => {
    const app = await launchJournal();

    const report = await runImport(app, setFirstRecordFields({ note: 'a'.repeat(281) }));

    expect(report).toMatchObject({ addedCount: 2, shortenedNoteDates: ['2026-03-05'] });
    expect((await expectConsistentJournal(app))[0].note).toBe('a'.repeat(280));
  });

  test('a NUL character does not cut a note short', async () => {
    const app = await launchJournal();
    await runImport(app, setFirstRecordFields({ note: 'Before \0after' }));

    expect((await expectConsistentJournal(app))[0].note).toBe('Before after');
  });

  test('a repaired entry is not imported again', async () => {
    const app = await launchJournal();
    const zipBytes = setFirstRecordFields({ entryDate: '2999-01-01', note: 'a'.repeat(281) });
    await runImport(app, zipBytes);

    expect(await runImport(app, zipBytes)).toMatchObject({ status: 'unchanged', futureDates: [] });
  });

  test.each([
    ['direction', 'Clockwise.', 'clockwise'],
    ['note', null, ''],
    ['horizonY', 1.2, 1.2],
    ['horizonY', 'top', null],
    ['fingerprint', 'Not hexadecimal', null],
  ])('%s %j is imported as %j', async (field, value, expectedValue) => {
    const app = await launchJournal();
    await runImport(app, setFirstRecordFields({ [field]: value }));

    expect(getEntries(app)[0]).toEqual({ ...backup.entries[0], [field]: expectedValue });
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

describe('several backups in one zip', () => {
  function zipBackups(olderZipBytes) {
    return zipSync({
      Backups: { old: unzipSync(olderZipBytes), newest: unzipSync(backup.zipBytes) },
    });
  }

  test('are merged, and the newer version of an entry wins', async () => {
    const app = await launchJournal();
    const deletedId = randomUUID();
    const olderZipBytes = editManifest(backup.zipBytes, ({ entries }) => {
      Object.assign(entries[0], { note: 'Older', updatedAt: 1 });
      Object.assign(entries[1], { id: deletedId, createdAt: 1 });
    });
    await runImport(app, zipBackups(olderZipBytes));

    expect(await expectConsistentJournal(app)).toMatchObject([
      ...backup.entries,
      { id: deletedId },
    ]);
  });

  test('supply a photo that one of them has lost', async () => {
    const app = await launchJournal();
    const olderZipBytes = editItems(backup.zipBytes, (items) =>
      items[getBackupPhotoName(backup.entries[0])].fill(0),
    );
    await runImport(app, zipBackups(olderZipBytes));

    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
  });

  test('one that cannot be read is reported beside the others', async () => {
    const zipBytes = zipBackups(encodeManifestText(backup.zipBytes, () => strToU8('{,}')));

    expect(await getImportPlan(await launchJournal(), zipBytes)).toMatchObject({
      addedCount: 2,
      unreadableBackupCount: 1,
    });
  });

  test("another app's journal.json is ignored", async () => {
    const zipBytes = zipBackups(zipSync({ [MANIFEST_NAME]: strToU8('{}') }));

    expect(await getImportPlan(await launchJournal(), zipBytes)).toMatchObject({
      backupCount: 1,
      unreadableBackupCount: 0,
    });
  });
});

test('50,000 entries are within every limit', async () => {
  const zipBytes = editManifest(backup.zipBytes, (manifest) => {
    const record = {
      ...manifest.entries[0],
      note: '{[,"\\'.repeat(8),
      photo: { name: '', crc32: 0 },
    };
    manifest.entries = Array.from({ length: 50_000 }, () => ({ ...record, id: randomUUID() }));
  });

  expect((await getImportPlan(await launchJournal(), zipBytes)).addedCount).toBe(50_000);
}, 120_000);
