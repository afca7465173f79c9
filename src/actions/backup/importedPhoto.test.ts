import { strToU8 } from 'fflate';
import sharp from 'sharp';

import { getBackupPhotoName } from '@/domain/backup/backupManifest';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
} from '../../../tests/support/appProcess';
import {
  corruptFirstPhoto,
  createBackup,
  editFirstRecord,
  editItems,
  getImportPlan,
  runImport,
} from '../../../tests/support/backup';

const EXIF = { IFD0: { Make: 'Camera' }, IFD3: { GPSLatitudeRef: 'N' } };

let backup;
let entry;
let originalBytes;

beforeAll(async () => {
  backup = await createBackup([{ entryDate: '2026-03-09' }, {}]);
  [entry] = backup.entries;
  originalBytes = Uint8Array.from(backup.fileContents.get(entry.photoPath));
});

function replacePhoto(bytes) {
  return editItems(backup.zipBytes, (items) => {
    items[getBackupPhotoName(entry)] = Uint8Array.from(bytes);
  });
}

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function importPhoto(bytes) {
  const app = await launchJournal();
  await runImport(app, replacePhoto(bytes));
  const storedBytes = await app.services.files.readBytes(entry.photoPath);
  return { storedEntry: getEntries(app)[0], storedBytes: Buffer.from(storedBytes) };
}

describe('a photo that was edited', () => {
  test.each([
    ['a JPEG with EXIF data', () => createImage(80, 60).withExif(EXIF).jpeg(), 80, 60],
    [
      'a JPEG that EXIF data rotates',
      () => createImage(80, 60).withMetadata({ orientation: 6 }).jpeg(),
      60,
      80,
    ],
    ['a PNG with EXIF data', () => createImage(80, 60).withExif(EXIF).png(), 80, 60],
    ['a JPEG above the stored limit', () => createImage(16_384, 16).jpeg(), 8192, 8],
  ])(
    '%s becomes a JPEG without EXIF data, of its true size',
    async (_name, createSource, width, height) => {
      const { storedEntry, storedBytes } = await importPhoto(await createSource().toBuffer());

      const { format, exif, ...metadata } = await sharp(storedBytes).metadata();
      expect([format, exif, metadata.width, metadata.height]).toEqual([
        'jpeg',
        undefined,
        width,
        height,
      ]);
      expect(storedEntry).toMatchObject({ photoWidth: width, photoHeight: height });
    },
  );

  test('keeps its pixels when only its metadata changed', async () => {
    const xmpSegment = Buffer.from('\xff\xe1\x00\x05Tag', 'latin1');
    const parts = [originalBytes.subarray(0, 2), xmpSegment, originalBytes.subarray(2)];

    const { storedBytes } = await importPhoto(Buffer.concat(parts));

    expect(storedBytes).toEqual(Buffer.from(originalBytes));
  });
});

test("a record's wrong size gives way to the photo's", async () => {
  const app = await launchJournal();
  await runImport(app, editFirstRecord(backup.zipBytes, { photoWidth: 10, photoHeight: 9000 }));

  expect(await expectConsistentJournal(app)).toEqual(backup.entries);
});

describe.each([
  ['corrupted in the zip', () => corruptFirstPhoto(backup.zipBytes)],
  ['deleted', () => editItems(backup.zipBytes, (items) => delete items[getBackupPhotoName(entry)])],
  ['empty', () => replacePhoto([])],
  ['truncated', () => replacePhoto(originalBytes.slice(0, -20))],
  ['a text file', () => replacePhoto(strToU8('This is not a photo'))],
])('a photo that is %s', (_name, createZip) => {
  test('is named before anything changes', async () => {
    const plan = await getImportPlan(await launchJournal(), createZip());

    expect(plan).toMatchObject({ addedCount: 2, missingPhotoDates: ['2026-03-09'] });
  });

  test('is left out while its entry is imported', async () => {
    const app = await launchJournal();
    await runImport(app, createZip());

    expect(getEntries(app)).toEqual(backup.entries);
    expect(await app.services.files.listFiles('photos')).toEqual([backup.entries[1].photoPath]);
  });
});

describe('a stored photo', () => {
  async function launchWithPhoto(bytes) {
    const app = await launchJournal(backup.entries);
    await app.services.files.writeBytes(entry.photoPath, bytes);
    return app;
  }

  test.each([0, 400])('that is truncated to %i bytes is replaced', async (byteCount) => {
    const app = await launchWithPhoto(originalBytes.slice(0, byteCount));

    expect(await runImport(app, backup.zipBytes)).toMatchObject({ restoredPhotoCount: 1 });
    expect(await app.services.files.readBytes(entry.photoPath)).toEqual(originalBytes);
  });

  test('that is intact is never replaced', async () => {
    const app = await launchWithPhoto(originalBytes);
    await runImport(app, replacePhoto(await createImage(80, 60).jpeg().toBuffer()));

    expect(await app.services.files.readBytes(entry.photoPath)).toEqual(originalBytes);
  });

  test("that is damaged stays if the backup's is damaged too", async () => {
    const damagedBytes = originalBytes.slice(0, 400);
    const app = await launchWithPhoto(damagedBytes);
    await runImport(app, corruptFirstPhoto(backup.zipBytes));

    expect(await app.services.files.readBytes(entry.photoPath)).toEqual(damagedBytes);
  });

  test('that a damaged backup lacked is restored by an intact one', async () => {
    const app = await launchJournal();
    await runImport(app, corruptFirstPhoto(backup.zipBytes));
    await runImport(app, backup.zipBytes);

    expect(await expectConsistentJournal(app)).toEqual(backup.entries);
  });
});
