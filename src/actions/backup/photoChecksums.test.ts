import { Platform } from 'react-native';

import { getEntries, launchJournal } from '../../../tests/support/appProcess';
import { getSavedZip, runExport, runImport } from '../../../tests/support/backup';
import { createEntry } from '../../../tests/support/createEntry';
import { createPhoto } from '../../../tests/support/journal';
import { deletePhotoChecksums, readPhotoChecksums, writePhotoChecksums } from './photoChecksums';

/** Exports a journal of one entry, and then changes its photo's pixels but not its structure. */
async function exportAndDamagePhoto() {
  const app = await launchJournal([{ entryDate: '2026-03-09' }]);
  const [{ photoPath }] = getEntries(app);
  const readPhoto = () => app.services.files.readBytes(photoPath);
  const originalBytes = await readPhoto();
  await runExport(app);
  await app.services.files.writeBytes(photoPath, originalBytes.slice().fill(0, -30, -20));
  return { app, readPhoto, originalBytes, intactZipBytes: getSavedZip(app.services) };
}

test('every later export names a photo that has changed', async () => {
  const { app } = await exportAndDamagePhoto();
  await runExport(app);

  expect(await runExport(app)).toMatchObject({ damagedPhotoDates: ['2026-03-09'] });
});

test('the earlier backup restores a photo that has changed', async () => {
  const { app, readPhoto, originalBytes, intactZipBytes } = await exportAndDamagePhoto();
  await runImport(app, intactZipBytes);

  expect(await readPhoto()).toEqual(originalBytes);
});

test('a backup of the changed photo does not claim to restore it', async () => {
  const { app } = await exportAndDamagePhoto();
  await runExport(app);

  expect(await runImport(app, getSavedZip(app.services))).toMatchObject({
    restoredPhotoCount: 0,
    missingPhotoDates: ['2026-03-09'],
  });
});

test('a new phone still gets a changed photo that decodes', async () => {
  const { app } = await exportAndDamagePhoto();
  await runExport(app);

  const report = await runImport(await launchJournal(), getSavedZip(app.services));

  expect(report).toMatchObject({ addedCount: 1, missingPhotoDates: [] });
});

test('a photo that an import wrote without its metadata has not changed', async () => {
  const app = await launchJournal([{}]);
  const [{ photoPath }] = getEntries(app);
  const bytes = await app.services.files.readBytes(photoPath);
  const taggedBytes = [...bytes.subarray(0, 2), 0xff, 0xe1, 0, 2, ...bytes.subarray(2)];
  await app.services.files.writeBytes(photoPath, Uint8Array.from(taggedBytes));
  await runExport(app);
  await app.services.files.deleteFile(photoPath);
  await runImport(app, getSavedZip(app.services));

  expect(await runExport(app)).toMatchObject({ damagedPhotoDates: [], missingPhotoDates: [] });
});

test("a deletion after a failed read keeps the other photos' checksums", async () => {
  const { context, services } = await launchJournal();
  await writePhotoChecksums(context, { first: 1 });
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('The read failed'));

  await deletePhotoChecksums(context, ['second']);

  expect(await readPhotoChecksums(context)).toEqual({ first: 1 });
});

test('on Android, an export of 45,000 photos keeps the checksums that fit in one value', async () => {
  const { context, services } = await launchJournal();
  const entries = Array.from({ length: 45_000 }, () => createEntry());
  const { bytes } = createPhoto({ width: 8, height: 6 });
  for (const { photoPath } of entries) services.files.contents.set(photoPath, bytes);
  await context.repository.insertEntries(entries);
  // The in-memory writer copies the whole archive at each write.
  const ignoreCall = async () => undefined;
  services.archive.openWriter = async () => ({ writeBytes: ignoreCall, close: ignoreCall });
  services.archive.moveToDirectory = ignoreCall;
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await runExport({ context }).finally(() => platform.restore());

  const json = await services.storage.getItem('photoChecksums');
  expect(json.length).toBeGreaterThan(1_990_000);
  expect(json.length).toBeLessThanOrEqual(2_000_000);
});
