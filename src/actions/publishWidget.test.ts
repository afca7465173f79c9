import { setImmediate as flushPromises } from 'node:timers/promises';

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { LOCKED_SNAPSHOT } from '@/domain/journal/widgetSnapshot';

import { seedEntries } from '../../tests/support/journal';
import { createTestServices } from '../../tests/support/testServices';
import { createAppContext } from './context';
import { startWidgetSync } from './publishWidget';

const PAID_ENTITLEMENT = { ...FREE_ENTITLEMENT, tier: 'lifetime', active: true };

/** Starts the sync for a paid user with the entries "latest" and "older". */
async function startSync() {
  const services = createTestServices();
  const context = createAppContext(services);
  const entriesState = context.stores.entries.getState();
  const { setEntitlement } = context.stores.entitlement.getState();
  const entries = await seedEntries(services, [
    { id: 'latest', entryDate: '2026-03-05' },
    { id: 'older', entryDate: '2026-03-01' },
  ]);
  entriesState.setEntries(entries);
  setEntitlement(PAID_ENTITLEMENT);

  const stopSync = startWidgetSync(context);
  await flushPromises();
  return {
    ...entriesState,
    latestEntry: entries[0],
    setEntitlement,
    stopSync,
    widget: services.widget,
  };
}

async function readSettledState(widget) {
  await flushPromises();
  const { snapshot, images } = widget.store.getState();
  return { snapshot, imagePaths: [...images.keys()] };
}

test('publishes the latest entry at once', async () => {
  const { widget } = await startSync();

  expect(await readSettledState(widget)).toMatchObject({
    snapshot: { entryId: 'latest', imagePath: 'latest.jpg' },
    imagePaths: ['latest.jpg'],
  });
});

test('shows the next entry after the latest is deleted', async () => {
  const { widget, removeEntry } = await startSync();
  removeEntry('latest');

  expect((await readSettledState(widget)).snapshot.entryId).toBe('older');
});

test('leaves no photo once the journal is empty', async () => {
  const { widget, setEntries } = await startSync();
  setEntries([]);

  expect(await readSettledState(widget)).toMatchObject({
    snapshot: { label: 'No horizon yet' },
    imagePaths: [],
  });
});

test('leaves no photo once the plan lapses', async () => {
  const { widget, setEntitlement } = await startSync();
  setEntitlement(FREE_ENTITLEMENT);

  expect(await readSettledState(widget)).toEqual({ snapshot: LOCKED_SNAPSHOT, imagePaths: [] });
});

test('ends locked when the plan lapses during an image write', async () => {
  const { widget, removeEntry, setEntitlement } = await startSync();
  const { writeImage } = widget;
  jest.spyOn(widget, 'writeImage').mockImplementation(async (path, jpegBytes) => {
    setEntitlement(FREE_ENTITLEMENT);
    await flushPromises();
    await writeImage(path, jpegBytes);
  });
  removeEntry('latest');
  await flushPromises();

  expect(await readSettledState(widget)).toEqual({ snapshot: LOCKED_SNAPSHOT, imagePaths: [] });
});

test.each([
  { field: 'note', value: 'Windy', expectedCount: 0 },
  { field: 'horizonY', value: 0.2, expectedCount: 1 },
  { field: 'angleDeg', value: -2.34, expectedCount: 1 },
])(
  'publishes $expectedCount time(s) after $field changes',
  async ({ field, value, expectedCount }) => {
    const { widget, latestEntry, replaceEntry } = await startSync();
    const publishSnapshot = jest.spyOn(widget, 'publishSnapshot');
    replaceEntry({ ...latestEntry, [field]: value });
    await flushPromises();

    expect(publishSnapshot).toHaveBeenCalledTimes(expectedCount);
  },
);

test("removes a deleted entry's photo when the next image cannot be written", async () => {
  const { widget, removeEntry } = await startSync();
  jest.spyOn(widget, 'writeImage').mockRejectedValue(new Error('ENOSPC'));
  removeEntry('latest');

  expect(await readSettledState(widget)).toMatchObject({
    snapshot: { entryId: 'older', imagePath: null },
    imagePaths: [],
  });
});

test.each(['writeImage', 'publishSnapshot'])(
  'retries a failed %s on the next store update',
  async (method) => {
    const { widget, removeEntry, setEntitlement } = await startSync();
    jest.spyOn(widget, method).mockRejectedValueOnce(new Error('ENOSPC'));
    removeEntry('latest');
    await flushPromises();
    setEntitlement(PAID_ENTITLEMENT);

    expect((await readSettledState(widget)).snapshot).toMatchObject({
      entryId: 'older',
      imagePath: 'latest.jpg',
    });
  },
);

test('publishes nothing after it is stopped', async () => {
  const { widget, removeEntry, setEntitlement, stopSync } = await startSync();
  stopSync();
  removeEntry('latest');
  setEntitlement(FREE_ENTITLEMENT);

  expect((await readSettledState(widget)).snapshot.entryId).toBe('latest');
});
