import {
  createMonthRequest,
  getContextEntries,
  launchAppContext,
  listCachedMontages,
  NEVER_ABORTED,
} from '../../../tests/support/montage';
import { deleteAllEntries } from '../deleteAllEntries';
import { deleteEntry } from '../deleteEntry';
import { editEntry } from '../editEntry';
import { loadMontageImage } from './montageCache';

const MONTHS = ['2026-03', '2026-04'];

function loadMonth(context, month) {
  return loadMontageImage(context, createMonthRequest(context, month), NEVER_ABORTED);
}

function getEntry(context, id) {
  return getContextEntries(context).find((entry) => entry.id === id);
}

function launchTwoMonths() {
  return launchAppContext([
    { id: 'march', entryDate: '2026-03-05' },
    { id: 'april', entryDate: '2026-04-05' },
  ]);
}

/** Loads both months, and returns those that were rendered. */
async function loadMonths(context) {
  const readBytes = jest.spyOn(context.services.files, 'readBytes');
  const renderedMonths = [];
  for (const month of MONTHS) {
    readBytes.mockClear();
    await loadMonth(context, month);
    if (readBytes.mock.calls.length > 0) renderedMonths.push(month);
  }
  return renderedMonths;
}

async function launchCachedMonths() {
  const context = await launchTwoMonths();
  await loadMonths(context);
  return context;
}

test('a cached month is not rendered again', async () => {
  const context = await launchTwoMonths();
  expect(await loadMonths(context)).toEqual(MONTHS);
  expect(await loadMonths(context)).toEqual([]);
});

test.each([
  { angleDeg: 1 },
  { horizonY: 0.3 },
  { horizonVisibleX: 0.2 },
  { entryDate: '2026-03-06' },
])('edit %j redraws only its month', async (edit) => {
  const context = await launchCachedMonths();
  await editEntry(context, 'march', edit);
  expect(await loadMonths(context)).toEqual(['2026-03']);
});

test('a note edit redraws nothing', async () => {
  const context = await launchCachedMonths();
  await editEntry(context, 'march', { note: 'Windy' });
  expect(await loadMonths(context)).toEqual([]);
});

test('a height that is filled in later, without a new updatedAt, redraws its month', async () => {
  const context = await launchCachedMonths();
  context.stores.entries.getState().replaceEntry({ ...getEntry(context, 'april'), horizonY: 0.4 });
  expect(await loadMonths(context)).toEqual(['2026-04']);
});

test('a redraw replaces the old image', async () => {
  const context = await launchCachedMonths();
  await editEntry(context, 'march', { angleDeg: 1 });
  await loadMonths(context);
  expect(await listCachedMontages(context.services)).toHaveLength(2);
});

test('a month with a missing file is drawn again', async () => {
  const context = await launchTwoMonths();
  await context.services.files.deleteFile(getEntry(context, 'march').thumbPath);
  await loadMonths(context);
  expect(await loadMonths(context)).toEqual(['2026-03']);
});

test("deleting an entry deletes its month's images and no others", async () => {
  const context = await launchCachedMonths();
  await deleteEntry(context, getEntry(context, 'march'));
  expect(await listCachedMontages(context.services)).toEqual([expect.stringContaining('2026-04')]);
});

test('deleting an entry deletes the images of the month that it has moved from', async () => {
  const context = await launchCachedMonths();
  await editEntry(context, 'march', { entryDate: '2026-01-05' });
  await deleteEntry(context, getEntry(context, 'march'));
  expect(await listCachedMontages(context.services)).toEqual([expect.stringContaining('2026-04')]);
});

test('an entry that is deleted during a render does not reach the cache', async () => {
  const context = await launchTwoMonths();
  const { files } = context.services;
  const { readBytes } = files;
  files.readBytes = async (path) => {
    const bytes = await readBytes(path);
    await deleteEntry(context, getEntry(context, 'march'));
    return bytes;
  };
  await loadMonth(context, '2026-03');
  expect(await listCachedMontages(context.services)).toEqual([]);
});

test('Delete all entries empties the cache', async () => {
  const context = await launchCachedMonths();
  await deleteAllEntries(context);
  expect(await listCachedMontages(context.services)).toEqual([]);
});
