import { createAppContext } from '@/actions/context';
import { startDraftPersistence } from '@/actions/draft/restoreDraft';
import { launchApp, runMaintenance } from '@/actions/launch/launchApp';
import { getDraftPaths, listImagePaths, RECOVERY_DIRECTORY } from '@/domain/storagePaths';

import { createFaultInjector } from './faults';
import { readStoredEntries } from './journal';

/**
 * Launches the app on `services` without React, and runs launch maintenance. Actions take the
 * result's `context`, and its `injector` fails or kills this process.
 */
export async function launchProcess(services, extraServiceNames = []) {
  const injector = createFaultInjector(services, extraServiceNames);
  const context = createAppContext(injector.services);
  startDraftPersistence(context);
  await launchApp(context);
  if (context.stores.launch.getState().status === 'ready') await runMaintenance(context);
  return { context, injector, services, extraServiceNames };
}

/** Kills `appProcess` and launches another on the same services. */
export function relaunchProcess({ injector, services, extraServiceNames }) {
  injector.killProcess();
  return launchProcess(services, extraServiceNames);
}

function isWholeJpeg(bytes) {
  return bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}

/** Asserts that each entry is whole or absent, and that no orphan remains. Returns the entries. */
export async function expectConsistentJournal({ context, services }) {
  const entries = await readStoredEntries(services);
  expect(context.stores.launch.getState().status).toBe('ready');
  expect(context.stores.entries.getState().entries).toEqual(entries);

  const draftPhoto = context.stores.draft.getState().draft?.photo;
  const owners = draftPhoto?.storedSize ? [...entries, getDraftPaths(draftPhoto.id)] : entries;
  const { files, cache } = services;
  const paths = [...files.contents.keys()].filter((path) => !path.startsWith(RECOVERY_DIRECTORY));
  expect(paths.sort()).toEqual(owners.flatMap(listImagePaths).sort());
  expect(paths.filter((path) => !isWholeJpeg(files.contents.get(path)))).toEqual([]);

  // The picker's copy is the only source of a draft photo that is not stored yet.
  const sourceUri = draftPhoto?.storedSize ? undefined : draftPhoto?.source.uri;
  expect([...cache.contents.keys()].filter((path) => cache.getUri(path) !== sourceUri)).toEqual([]);
  return entries;
}
