import { PICKER_DIRECTORY } from '@/domain/journal/storagePaths';

import { getEntries, launchJournal } from '../../../tests/support/appProcess';
import { chooseBatch, createDatedPhoto, getRows } from '../../../tests/support/batch';
import { listAllFiles } from '../../../tests/support/journal';
import { retryBatchPhoto } from './measureBatch';
import { saveBatch } from './saveBatch';
import { discardBatch, editBatchRow } from './writeBatch';

const UNREADABLE_PHOTO = { bytes: new TextEncoder().encode('text'), takenDate: '2026-12-02' };

async function launchWithPhotos(photos) {
  const appProcess = await launchJournal();
  await chooseBatch(appProcess, photos);
  return appProcess;
}

function listDates(items) {
  return items.map(({ entryDate }) => entryDate);
}

function listAngles(entries) {
  return entries.map(({ angleDeg }) => Math.round(angleDeg));
}

test('rows are in date order, with an undated photo last', async () => {
  const undatedPhoto = createDatedPhoto(3, { takenDate: null, takenTime: null });
  const appProcess = await launchWithPhotos([
    undatedPhoto,
    ...[9, 4].map((day) => createDatedPhoto(day)),
  ]);

  expect(listDates(getRows(appProcess))).toEqual(['2026-12-04', '2026-12-09', null]);
});

test('a row moves when its date changes', async () => {
  const appProcess = await launchWithPhotos([createDatedPhoto(1), createDatedPhoto(2)]);

  await editBatchRow(appProcess.context, getRows(appProcess)[0].photo.id, {
    entryDate: '2026-12-25',
  });

  expect(listDates(getRows(appProcess))).toEqual(['2026-12-02', '2026-12-25']);
});

test('an undated photo is not saved', async () => {
  const appProcess = await launchWithPhotos([
    createDatedPhoto(1, { takenDate: null }),
    createDatedPhoto(2),
  ]);

  await saveBatch(appProcess.context);

  expect(listDates(getEntries(appProcess))).toEqual(['2026-12-02']);
});

test('a photo without a horizon, and an unreadable file, block no other row', async () => {
  const face = createDatedPhoto(1, { kind: 'face' });
  const appProcess = await launchWithPhotos([face, UNREADABLE_PHOTO, createDatedPhoto(3)]);

  await saveBatch(appProcess.context);

  expect(listDates(getEntries(appProcess))).toEqual(['2026-12-03']);
});

describe('entries of one day', () => {
  const morning = createDatedPhoto(1, { takenTime: '08:00:00', angleDeg: 3 });
  const evening = createDatedPhoto(1, { takenTime: '20:00:00', angleDeg: -5, seed: 7 });

  test('keep the order in which they were taken', async () => {
    const appProcess = await launchWithPhotos([evening, morning]);

    await saveBatch(appProcess.context);

    expect(listAngles(getEntries(appProcess))).toEqual([-5, 3]);
  });

  test('keep that order when the earlier one is added later', async () => {
    const appProcess = await launchWithPhotos([evening]);
    await saveBatch(appProcess.context);
    await chooseBatch(appProcess, [morning]);

    await saveBatch(appProcess.context);

    expect(listAngles(getEntries(appProcess))).toEqual([-5, 3]);
  });
});

describe('a duplicate', () => {
  test('within the batch starts unchecked', async () => {
    const copy = createDatedPhoto(2, { seed: 1, width: 320, height: 240 });
    const appProcess = await launchWithPhotos([createDatedPhoto(1), copy]);

    expect(getRows(appProcess)).toMatchObject([
      { isChecked: true, duplicateSource: null },
      { isChecked: false, duplicateSource: 'batch' },
    ]);
  });

  test('of an entry starts unchecked', async () => {
    const appProcess = await launchWithPhotos([createDatedPhoto(1)]);
    await saveBatch(appProcess.context);

    await chooseBatch(appProcess, [createDatedPhoto(1)]);

    expect(getRows(appProcess)).toMatchObject([{ isChecked: false, duplicateSource: 'journal' }]);
  });
});

test('at most two photos are decoded at once', async () => {
  const appProcess = await launchJournal();
  const { images } = appProcess.services;
  const { decodeImage } = images;
  const decodedCounts = [0];
  const changeCount = (change) => decodedCounts.push(decodedCounts.at(-1) + change);
  images.decodeImage = async (...parameters) => {
    changeCount(1);
    const bitmap = await decodeImage(...parameters);
    return { ...bitmap, release: () => changeCount(-1) };
  };

  await chooseBatch(
    appProcess,
    [1, 2, 3, 4, 5, 6].map((day) => createDatedPhoto(day)),
  );

  expect(Math.max(...decodedCounts)).toBe(2);
});

test("no picker's copy is left once the photos are measured", async () => {
  const face = createDatedPhoto(1, { kind: 'face' });
  const { services } = await launchWithPhotos([face, UNREADABLE_PHOTO, createDatedPhoto(3)]);

  expect(await services.cache.listFiles(PICKER_DIRECTORY)).toEqual([]);
});

test('discarding deletes every file', async () => {
  const appProcess = await launchWithPhotos([createDatedPhoto(1), createDatedPhoto(2)]);
  expect(listAllFiles(appProcess.services)).toHaveLength(4);

  await discardBatch(appProcess.context);

  expect(listAllFiles(appProcess.services)).toEqual([]);
});

test('a retry of a photo that was stored meanwhile keeps its result', async () => {
  const appProcess = await launchWithPhotos([createDatedPhoto(1, { kind: 'face' })]);
  const [{ photo }] = getRows(appProcess);

  await retryBatchPhoto(appProcess.context, { ...photo, storedSize: null });

  expect(getRows(appProcess)[0].photo.analysis.status).toBe('none');
});
