import { setDraftNote } from '@/actions/draft/editDraft';
import { pickPhoto } from '@/actions/draft/pickPhoto';

import { launchJournal, waitUntilIdle } from './appProcess';
import { createPhoto } from './journal';
import { TWO_ENTRIES } from './scenarios';

/** A small photo, because a test encodes it once for every step. */
export function createSmallPhoto(sceneOptions = {}) {
  return createPhoto({ width: 240, height: 180, ...sceneOptions });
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

export async function choosePhoto(
  appProcess,
  photo = createSmallPhoto(),
  entryDate = '2026-03-06',
) {
  appProcess.services.picker.selections = [photo];
  await pickPhoto(appProcess.context, entryDate);
  await waitUntilIdle(appProcess);
}

/** Launches a journal of `TWO_ENTRIES`, with a measured draft whose note is "Draft". */
export async function launchWithDraft() {
  const appProcess = await launchJournal(TWO_ENTRIES);
  await choosePhoto(appProcess);
  await setDraftNote(appProcess.context, 'Draft');
  return appProcess;
}
