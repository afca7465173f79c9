import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/actions/backup/exportBackup';
import { importBackup } from '@/actions/backup/importBackup';
import { MANIFEST_NAME } from '@/domain/backup/backupManifest';

import { getEntries, launchJournal } from './appProcess';

export function createTransferOptions(overrides = {}) {
  return {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    confirmImport: async () => ({ keptIds: new Set() }),
    ...overrides,
  };
}

/** Returns transfer options that cancel once `stage` has finished its first entry. */
export function createCancellingOptions(stage) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) =>
      progress.stage === stage && progress.completedCount === 1 && controller.abort(),
  };
}

export function runExport({ context }, options) {
  return exportBackup(context, createTransferOptions(options));
}

export function runImport({ context, services }, zipBytes, options) {
  services.archive.selections.push(zipBytes);
  return importBackup(context, createTransferOptions(options));
}

/** Resolves with what the confirmation of `zipBytes` would show, and then cancels. */
export async function getImportPlan(appProcess, zipBytes) {
  const confirmImport = jest.fn(async () => null);
  await runImport(appProcess, zipBytes, { confirmImport });
  return confirmImport.mock.lastCall[0];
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

export function editFirstRecord(zipBytes, fields) {
  return editManifest(zipBytes, ({ entries }) => Object.assign(entries[0], fields));
}

/** Overwrites ten bytes of the first photo's data, so that the zip's checksum fails. */
export function corruptFirstPhoto(zipBytes) {
  return zipBytes.slice().fill(0x55, 300, 310);
}
