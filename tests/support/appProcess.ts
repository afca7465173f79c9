import { createAppContext } from '@/actions/context';
import { launchApp, runMaintenance } from '@/actions/launch/launchApp';
import { listUnsavedPhotos } from '@/actions/photo/unsavedPhotos';
import { getEntryPaths, listImagePaths, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { createFaultInjector } from './faults';
import { readStoredEntries } from './journal';
import { createJournalServices } from './scenarios';

/**
 * Launches the app on `services` without React, and runs launch maintenance. Actions take the
 * result's `context`, and its `injector` fails or kills this process. `fault` applies to the launch.
 */
export async function launchProcess(services, fault = null) {
  const injector = createFaultInjector(services);
  if (fault) injector.injectFault(fault);
  const context = createAppContext(injector.services);
  await launchApp(context);
  if (context.stores.launch.getState().status === 'ready') await runMaintenance(context);
  return { context, injector, services };
}

/** Kills `appProcess` and launches another on the same services. */
export async function relaunchProcess({ injector, services }) {
  injector.killProcess();
  const nextProcess = await launchProcess(services);
  await waitUntilIdle(nextProcess);
  return nextProcess;
}

/** Launches a process on a journal that holds one entry for each set of fields. */
export async function launchJournal(fieldSets = []) {
  return launchProcess(await createJournalServices(fieldSets));
}

export function getDraft({ context }) {
  return context.stores.draft.getState().draft;
}

export function getEntries({ context }) {
  return context.stores.entries.getState().entries;
}

/** Waits for the analysis and the writes that an action started without awaiting them. */
export async function waitUntilIdle(appProcess) {
  const isBusy = () =>
    getDraft(appProcess)?.photo?.analysis.status === 'measuring' ||
    appProcess.context.journalMutex.isLocked();
  do await yieldToEventLoop();
  while (isBusy());
}

/** Runs `action` under `fault`, and returns the error with which it rejected, or null. */
export async function runWithFault(appProcess, fault, action) {
  appProcess.injector.injectFault(fault);
  const [{ reason = null }] = await Promise.allSettled([action(appProcess.context)]);
  await waitUntilIdle(appProcess);
  appProcess.injector.clearFault();
  return reason;
}

function isWholeJpeg(bytes) {
  return bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}

/** Asserts that each entry is whole or absent, and that no orphan remains. Returns the entries. */
export async function expectConsistentJournal({ context, services }) {
  const entries = await readStoredEntries(services);
  expect(context.stores.launch.getState().status).toBe('ready');
  expect(context.stores.entries.getState().entries).toEqual(entries);

  const unsavedPhotos = listUnsavedPhotos(context);
  const storedPhotos = unsavedPhotos.filter(({ storedSize }) => storedSize);
  const owners = [...entries, ...storedPhotos.map(({ id }) => getEntryPaths(id))];
  const { files, cache } = services;
  const paths = [...files.contents.keys()].filter((path) => !path.startsWith(RECOVERY_DIRECTORY));
  expect(paths.sort()).toEqual(owners.flatMap(listImagePaths).sort());
  expect(paths.filter((path) => !isWholeJpeg(files.contents.get(path)))).toEqual([]);

  // The picker's copy is the only source of a photo that is not stored yet.
  const sourceUris = unsavedPhotos
    .filter(({ storedSize }) => !storedSize)
    .map(({ source }) => source.uri);
  const cachedUris = [...cache.contents.keys()].map(cache.getUri);
  expect(cachedUris.filter((uri) => !sourceUris.includes(uri))).toEqual([]);
  return entries;
}
