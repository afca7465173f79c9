import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, relaunchApp, renderApp, typeNote } from '../support/app';
import { createDatedPhoto } from '../support/batch';
import { suspendNextCall } from '../support/faults';
import { listAllFiles, listNotes, readStoredEntries } from '../support/journal';
import { createBillingServices } from '../support/scenarios';
import { createPaidServices, createTestServices } from '../support/testServices';

const createPhotos = (...days) => days.map((day) => createDatedPhoto(day));

async function openBatch(photos, services = createPaidServices()) {
  await renderApp(services);
  services.picker.selections.push(photos);
  await pressButton('Add past days');
  await advanceTime(1000);
  return services;
}

async function readDates(services) {
  return (await readStoredEntries(services)).map(({ entryDate }) => entryDate);
}

test('two taps save every dated photo on its own day', async () => {
  const services = await openBatch(createPhotos(19, 21, 20));

  await pressButton('Save 3 horizons');

  expect(await readDates(services)).toEqual(['2026-12-21', '2026-12-20', '2026-12-19']);
});

test('photos can be picked from the screen when it has none', async () => {
  const services = await renderApp(createPaidServices(), '/past-days');
  services.picker.selections.push(createPhotos(19, 20));

  await pressButton('Add past days');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Save 2 horizons' })).toBeEnabled();
});

test('the picker opens for 100 photos', async () => {
  const { picker } = await openBatch([]);

  expect(picker.pickPhotos).toHaveBeenCalledWith(100);
});

test('the picker opens without a permission request', async () => {
  const { picker } = await openBatch([]);

  expect(picker.pickPhotos).toHaveBeenCalled();
  expect(picker.requestAccess).not.toHaveBeenCalled();
});

test('cancelling the picker stays on Home', async () => {
  const { picker } = await openBatch([]);

  expect(picker.pickPhotos).toHaveBeenCalled();
  expect(screen).toHavePathname('/');
});

test('the header counts the measured photos', async () => {
  const services = createPaidServices();
  suspendNextCall(services.images, 'decodeImage');

  await openBatch(createPhotos(1, 2), services);

  expect(screen.getByText('0 of 2 measured')).toBeVisible();
});

test('a measured row takes a note while a later photo is measured', async () => {
  const services = createPaidServices();
  const { decodeImage } = services.images;
  services.images.decodeImage = jest
    .fn(() => new Promise(() => undefined))
    .mockImplementationOnce(decodeImage);
  await openBatch(createPhotos(1, 2), services);

  await pressButton('Add a note');
  typeNote('First evening');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('First evening');
  expect(screen.getByText('1 of 2 measured')).toBeVisible();
});

test("a row's note is saved with its entry", async () => {
  const services = await openBatch(createPhotos(19));
  await pressButton('Add a note');
  typeNote('First evening');

  await pressButton('Save 1 horizon');

  expect(listNotes(await readStoredEntries(services))).toEqual(['First evening']);
});

test('an unchecked row is not saved', async () => {
  const services = await openBatch(createPhotos(19, 20));
  await pressButton(/December 19/, 'checkbox');

  await pressButton('Save 1 horizon');

  expect(await readDates(services)).toEqual(['2026-12-20']);
});

test('an undated photo can be saved only after the user dates it', async () => {
  await openBatch([createDatedPhoto(1, { takenDate: null })]);
  expect(screen.getByRole('button', { name: 'Save 0 horizons' })).toBeDisabled();

  await pressButton('Choose a date');
  await pressButton('Today');

  expect(screen.getByRole('button', { name: 'Save 1 horizon' })).toBeEnabled();
});

test('a photo without a horizon offers to point to it', async () => {
  await openBatch([createDatedPhoto(1, { kind: 'face' })]);

  await pressButton('Point to the horizon');

  expect(screen.getByText('Tap where the sky meets the sea or the land.')).toBeVisible();
});

test('a duplicate is marked', async () => {
  await openBatch([createDatedPhoto(1), createDatedPhoto(2, { seed: 1 })]);

  expect(screen.getByText('Already in this list')).toBeVisible();
});

test('a duplicate in the list is in the journal once the other copy is saved', async () => {
  const services = await openBatch([createDatedPhoto(1), createDatedPhoto(2, { seed: 1 })]);
  await pressButton('Save 1 horizon');

  await relaunchApp(services);

  expect(screen.getByText('Already in your journal')).toBeVisible();
});

test('a duplicate can be checked and saved', async () => {
  const services = await openBatch([createDatedPhoto(1), createDatedPhoto(2, { seed: 1 })]);

  await pressButton(/December 2,/, 'checkbox');
  await pressButton('Save 2 horizons');

  expect(await readDates(services)).toHaveLength(2);
});

test('a photo whose measurement failed can be tried again', async () => {
  const services = createPaidServices();
  jest.spyOn(services.images, 'inspectFile').mockRejectedValueOnce(new Error('Injected failure'));
  await openBatch(createPhotos(1), services);

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Save 1 horizon' })).toBeEnabled();
});

describe('after the save', () => {
  test('each month that received entries opens the wall', async () => {
    await openBatch([createDatedPhoto(1), createDatedPhoto(2, { takenDate: '2026-07-04' })]);
    await pressButton('Save 2 horizons');

    await pressButton('July 2026, 1 horizon');

    expect(screen).toHavePathnameWithParams('/wall?month=2026-07');
  });

  test('the photos that were left out can be reviewed', async () => {
    await openBatch([createDatedPhoto(1), createDatedPhoto(2, { kind: 'face' })]);
    await pressButton('Save 1 horizon');

    await pressButton('Review');

    expect(screen.getAllByTestId('batch-row')).toHaveLength(1);
  });

  test('leaving deletes the files of the photos that were left out', async () => {
    const services = await openBatch([createDatedPhoto(1), createDatedPhoto(2, { kind: 'face' })]);
    await pressButton('Save 1 horizon');

    await pressButton('Show on the wall');

    expect(await services.files.listFiles('photos')).toHaveLength(1);
  });
});

describe('the free quota', () => {
  test('is checked before the picker', async () => {
    const { picker } = await openBatch([], await createBillingServices({ entryCount: 3 }));

    expect(screen).toHavePathname('/paywall');
    expect(picker.pickPhotos).not.toHaveBeenCalled();
  });

  test('is checked on Save, which then writes nothing', async () => {
    const services = await openBatch(createPhotos(1, 2, 3, 4), createTestServices());

    await pressButton('Save 4 horizons');

    expect(screen).toHavePathname('/paywall');
    expect(await readDates(services)).toEqual([]);
  });

  test('leaves the batch whole when the Paywall is closed', async () => {
    await openBatch(createPhotos(1, 2, 3, 4), createTestServices());
    await pressButton('Save 4 horizons');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Save 4 horizons' })).toBeEnabled();
  });

  test('saves the batch after a purchase', async () => {
    const services = await openBatch(createPhotos(1, 2, 3, 4), createTestServices());
    await pressButton('Save 4 horizons');
    services.billing.setPurchased('annual');

    await advanceTime(1000);

    expect(await readDates(services)).toHaveLength(4);
  });
});

describe('leaving', () => {
  test('asks first', async () => {
    await openBatch(createPhotos(1, 2));

    await pressButton('Close');

    expect(screen.getByText('Discard 2 photos?')).toBeOnTheScreen();
  });

  test('with Discard deletes the files', async () => {
    const services = await openBatch(createPhotos(1, 2));
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(listAllFiles(services)).toEqual([]);
  });
});

test('a relaunch reopens the list with its notes', async () => {
  const services = await openBatch(createPhotos(19));
  await pressButton('Add a note');
  typeNote('First evening');
  await advanceTime();

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'First evening' })).toBeVisible();
});
