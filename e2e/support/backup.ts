import { chooseFile, downloadFile, getButton } from './app';

/** Presses Export backup, and returns the bytes of the download. The report stays open. */
export function downloadBackup(page) {
  return downloadFile(page, 'Export backup');
}

export function chooseBackup(page, zipBytes) {
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(zipBytes) };
  return chooseFile(page, file, 'Import backup');
}

export async function deleteAllEntries(page) {
  for (const name of ['Delete all entries', 'Continue', 'Delete all']) {
    await getButton(page, name).click();
  }
  await page.getByText('Journal · No entries').waitFor();
}
