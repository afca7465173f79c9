import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/actions/backup/exportBackup';
import { importBackup } from '@/actions/backup/importBackup';
import { MANIFEST_NAME } from '@/domain/backup/backupManifest';

import { getEntries, launchJournal } from './appProcess';

export function createTransferOptions(overrides = {}) {
  return {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    confirmImport: async () => true,
    ...overrides,
  };
}

/** Returns transfer options that cancel once `completedCount` entries are done. */
export function createCancellingOptions(completedCount) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress.completedCount === completedCount && controller.abort(),
  };
}

export function runExport({ context }, options) {
  return exportBackup(context, createTransferOptions(options));
}

export function runImport({ context, services }, zipBytes, options) {
  services.archive.selections.push(zipBytes);
  return importBackup(context, createTransferOptions(options));
}

export function getSavedZip(services) {
  return [...services.archive.savedFiles.values()].at(-1);
}

/** Exports a journal on another phone. Needs real timers. */
export async function createBackup(fieldSets) {
  const source = await launchJournal(fieldSets);
  await runExport(source);
  return {
    zipBytes: getSavedZip(source.services),
    entries: getEntries(source),
    fileContents: source.services.files.contents,
  };
}

export function readManifest(zipBytes) {
  return JSON.parse(strFromU8(unzipSync(zipBytes)[MANIFEST_NAME]));
}

/** Unzips `zipBytes`, lets `mutateItems` change the bytes by name, and zips them again, deflated. */
export function editItems(zipBytes, mutateItems) {
  const items = unzipSync(zipBytes);
  mutateItems(items);
  return zipSync(items);
}

export function editManifest(zipBytes, mutateManifest) {
  const manifest = readManifest(zipBytes);
  mutateManifest(manifest);
  return editItems(zipBytes, (items) => {
    items[MANIFEST_NAME] = strToU8(JSON.stringify(manifest));
  });
}
