import { pickPhoto } from '@/actions/draft/pickPhoto';
import { yieldToEventLoop } from '@/actions/yieldToEventLoop';

import { launchProcess, relaunchProcess } from '../support/appProcess';
import { createBillingServices } from '../support/billing';
import { createPhoto, storeEntries } from '../support/journal';

const PHOTO_SIZE = { width: 240, height: 180 };

/** A small photo, because a test encodes it once for every step. */
export function createSmallPhoto(sceneOptions = {}) {
  return createPhoto({ ...PHOTO_SIZE, ...sceneOptions });
}

/** Runs the detector only once, for a test file that picks one photo hundreds of times. */
export function cacheFirstDetection() {
  const detectionModule = jest.requireActual('@/detection/detectHorizon');
  const { detectHorizon } = detectionModule;
  let result;
  jest
    .spyOn(detectionModule, 'detectHorizon')
    .mockImplementation((...parameters) => (result ??= detectHorizon(...parameters)));
}

/** Returns the services of a phone on the lifetime plan, with one entry for each of `notes`. */
export async function createJournalServices(notes = ['First', 'Second'], overrides = {}) {
  const services = await createBillingServices({
    purchased: 'lifetime',
    cached: { plan: 'lifetime', expiresAt: null },
  });
  Object.assign(services, overrides);
  const sizeFields = { photoWidth: PHOTO_SIZE.width, photoHeight: PHOTO_SIZE.height };
  await storeEntries(
    services,
    notes.map((note, index) => ({ note, createdAt: notes.length - index, ...sizeFields })),
  );
  return services;
}

export async function launchJournal(notes) {
  return launchProcess(await createJournalServices(notes));
}

export function getDraft({ context }) {
  return context.stores.draft.getState().draft;
}

export function getEntries({ context }) {
  return context.stores.entries.getState().entries;
}

export function listNotes(entries) {
  return entries.map(({ note }) => note);
}

/** Waits for the analysis and the writes that an action started without awaiting them. */
export async function waitUntilIdle(appProcess) {
  const isBusy = () =>
    getDraft(appProcess)?.photo?.analysis.status === 'measuring' ||
    appProcess.context.journalMutex.isLocked();
  do await yieldToEventLoop();
  while (isBusy());
}

export async function relaunchJournal(appProcess) {
  const nextProcess = await relaunchProcess(appProcess);
  await waitUntilIdle(nextProcess);
  return nextProcess;
}

export async function choosePhoto(
  appProcess,
  photo = createSmallPhoto(),
  entryDate = '2026-03-06',
) {
  appProcess.services.picker.selections = [photo];
  await pickPhoto(appProcess.context, entryDate);
  await waitUntilIdle(appProcess);
}

/** Launches a journal of two entries, with a measured draft whose note is "Draft". */
export async function launchWithDraft() {
  const appProcess = await launchJournal();
  await choosePhoto(appProcess);
  appProcess.context.stores.draft.getState().setNote('Draft');
  return appProcess;
}

/** Runs `action` under `fault`, and returns the error with which it rejected, or null. */
export async function runWithFault(appProcess, fault, action) {
  appProcess.injector.injectFault(fault);
  const [{ reason = null }] = await Promise.allSettled([action(appProcess.context)]);
  await waitUntilIdle(appProcess);
  appProcess.injector.clearFault();
  return reason;
}

/** Suspends the next call of `target[methodName]`, until the returned function is called. */
export function suspendNextCall(target, methodName) {
  const method = target[methodName];
  let resumeCall;
  const resumed = new Promise((resolve) => (resumeCall = resolve));
  target[methodName] = async (...parameters) => {
    target[methodName] = method;
    await resumed;
    return method(...parameters);
  };
  return resumeCall;
}
