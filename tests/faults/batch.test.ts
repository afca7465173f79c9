import { saveBatch } from '@/actions/pastDays/saveBatch';
import { discardBatch, editBatchRow } from '@/actions/pastDays/writeBatch';
import { StorageFullError } from '@/domain/journal/errors';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
  relaunchProcess,
  runWithFault,
} from '../support/appProcess';
import { chooseBatch, createDatedPhoto, getRows, waitForBatch } from '../support/batch';
import { cacheFirstDetection } from '../support/draft';
import { FAULT_KINDS, runAtEveryStep } from '../support/faults';
import { listNotes } from '../support/journal';

const PHOTOS = [createDatedPhoto(1), createDatedPhoto(2)];
const NOTES = ['First', 'Second'];

beforeAll(cacheFirstDetection);

async function launchWithBatch() {
  const appProcess = await launchJournal();
  await chooseBatch(appProcess, PHOTOS);
  for (const [index, { photo }] of getRows(appProcess).entries()) {
    await editBatchRow(appProcess.context, photo.id, { note: NOTES[index] });
  }
  return appProcess;
}

async function relaunchAndResumeBatch(appProcess) {
  const nextProcess = await relaunchProcess(appProcess);
  await waitForBatch(nextProcess);
  return nextProcess;
}

describe.each(FAULT_KINDS)('%s at every step', (kind) => {
  test('of measuring leaves whole files and no orphan after a relaunch', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchJournal();
      await runWithFault(appProcess, fault, () => chooseBatch(appProcess, PHOTOS));

      await expectConsistentJournal(await relaunchAndResumeBatch(appProcess));
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.writeBytes/));
  });

  test('of saving leaves each note in exactly one entry or row', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchWithBatch();
      await runWithFault(appProcess, fault, saveBatch);
      const nextProcess = await relaunchAndResumeBatch(appProcess);

      const entries = await expectConsistentJournal(nextProcess);
      expect(listNotes([...entries, ...getRows(nextProcess)]).sort()).toEqual(NOTES);
      return appProcess.injector;
    });

    expect(stepNames).toContain('database.execAsync COMMIT');
  });

  test('of saving leaves rows that a relaunch can save', async () => {
    await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchWithBatch();
      await runWithFault(appProcess, fault, saveBatch);
      const nextProcess = await relaunchAndResumeBatch(appProcess);

      await saveBatch(nextProcess.context);

      expect(listNotes(getEntries(nextProcess)).sort()).toEqual(NOTES);
      return appProcess.injector;
    });
  });

  test('of discarding leaves no orphan, and no row without its files', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchWithBatch();
      await runWithFault(appProcess, fault, discardBatch);

      await expectConsistentJournal(await relaunchAndResumeBatch(appProcess));
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.deleteFile/));
  });
});

test('a kill keeps the measured rows with their notes', async () => {
  const appProcess = await launchWithBatch();

  const nextProcess = await relaunchAndResumeBatch(appProcess);

  expect(getRows(nextProcess)).toEqual(getRows(appProcess));
});

test('a kill during measuring resumes with the photos that were left', async () => {
  const appProcess = await launchJournal();
  const fault = { kind: 'kill', stepPattern: /^files\.writeBytes thumbnails/ };
  await runWithFault(appProcess, fault, () => chooseBatch(appProcess, PHOTOS));

  const nextProcess = await relaunchAndResumeBatch(appProcess);

  expect(getRows(nextProcess).map(({ photo }) => photo.storedSize?.width)).toEqual([240, 240]);
});

test('a pick that finished after Android ended the app becomes the batch', async () => {
  const appProcess = await launchJournal();
  const fault = { kind: 'kill', stepPattern: /^picker\.pickPhotos/ };
  await runWithFault(appProcess, fault, () => chooseBatch(appProcess, []));
  appProcess.services.picker.pendingSelections = [PHOTOS];

  const nextProcess = await relaunchAndResumeBatch(appProcess);

  expect(getRows(nextProcess).map(({ entryDate }) => entryDate)).toEqual([
    '2026-12-01',
    '2026-12-02',
  ]);
});

test('a disk that fills up keeps the saved entry, and reports the other row', async () => {
  const appProcess = await launchWithBatch();
  const [, { photo }] = getRows(appProcess);
  const { files, cache } = appProcess.services;
  // The state of a photo whose write failed: the picker's copy is its only file.
  await cache.writeBytes(photo.source.uri.slice(cache.rootUri.length + 1), PHOTOS[1].bytes);
  await files.deleteFile(`photos/${photo.id}.jpg`);
  appProcess.injector.injectFault({ kind: 'diskFull', stepPattern: /^files\.writeBytes/ });

  const { savedEntries, errors } = await saveBatch(appProcess.context);

  expect(listNotes(savedEntries)).toEqual(['First']);
  expect(listNotes(getRows(appProcess))).toEqual(['Second']);
  expect(errors).toEqual([expect.any(StorageFullError)]);
});
