import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { readPixels } from '@/rendering/skiaImage';

import {
  advanceTime,
  fireLayout,
  pickPhoto,
  pressButton,
  relaunchApp,
  renderApp,
  typeNote,
} from '../support/app';
import { LARGE_NOTE } from '../support/databaseFile';
import { createSmallPhoto } from '../support/draft';
import { createFaultInjector, suspendNextCall } from '../support/faults';
import { listAllFiles, listNotes, readStoredEntries } from '../support/journal';
import { createJournalServices, TWO_ENTRIES } from '../support/scenarios';
import { createPaidServices, createTestServices } from '../support/testServices';

const STORAGE_FULL_TITLE = 'Not enough storage';

function setMaxPageCount({ database }, pageCount) {
  database.sqlite.exec(`PRAGMA max_page_count = ${pageCount}`);
}

function listImages() {
  return screen.UNSAFE_queryAllByType(Image);
}

/** Fails each image whose file does not exist, as the native view does. */
function fireImageErrors({ files }) {
  const existingUris = [...files.contents.keys()].map(files.getUri);
  for (const image of listImages()) {
    if (!existingUris.includes(image.props.source.uri))
      fireEvent(image, 'error', { error: 'No such file' });
  }
}

async function openLatestEntry() {
  await pressButton(/^Latest entry/);
  fireLayout(screen.getByTestId('photo-viewer'), { width: 390, height: 500 });
}

describe('a full disk', () => {
  async function saveOnFullDatabase() {
    const services = await renderApp();
    await pickPhoto(services, createSmallPhoto());
    typeNote(LARGE_NOTE);
    // SQLite raises the limit to the current size.
    setMaxPageCount(services, 1);
    await pressButton('Save');
    return services;
  }

  test('on Save is reported, and the draft stays', async () => {
    const services = await saveOnFullDatabase();

    expect(screen.getByText(STORAGE_FULL_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LARGE_NOTE);
    expect(await readStoredEntries(services)).toEqual([]);
  });

  test('lets the same draft be saved once there is space', async () => {
    const services = await saveOnFullDatabase();

    setMaxPageCount(services, 1000);
    await pressButton('Save');

    expect(listNotes(await readStoredEntries(services))).toEqual([LARGE_NOTE]);
  });

  test.each(['picker.pickPhoto', 'images.encodeJpeg'])('at %s is reported', async (stepName) => {
    const injector = createFaultInjector(createTestServices());
    await renderApp(injector.services);
    injector.injectFault({ kind: 'diskFull', stepPattern: new RegExp(stepName) });

    await pickPhoto(injector.services, createSmallPhoto());

    expect(screen.getByText(STORAGE_FULL_TITLE)).toBeOnTheScreen();
  });

  test('on Save note is reported, and the edited text stays', async () => {
    const services = await renderApp(await createJournalServices(TWO_ENTRIES));
    await openLatestEntry();
    await pressButton('Edit note');
    typeNote(LARGE_NOTE);
    setMaxPageCount(services, 1);

    await pressButton('Save note');

    expect(screen.getByText(STORAGE_FULL_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LARGE_NOTE);
  });

  test('on the first launch is reported, until Try again finds space', async () => {
    const services = createTestServices();
    setMaxPageCount(services, 1);
    await renderApp(services);
    expect(screen.getByText(STORAGE_FULL_TITLE)).toBeVisible();

    setMaxPageCount(services, 1000);
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
  });
});

test.each(['writeImage', 'publishSnapshot'])(
  "a save succeeds when the widget's %s fails",
  async (method) => {
    const services = await renderApp(createPaidServices());
    const failingMethod = jest
      .spyOn(services.widget, method)
      .mockRejectedValue(new Error('ENOSPC'));
    await pickPhoto(services);
    await pressButton('Save');

    expect(failingMethod).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: /^Latest entry/ })).toBeVisible();
    expect(await readStoredEntries(services)).toHaveLength(1);
  },
);

test('a missing thumbnail is rebuilt, and its tile loads it', async () => {
  const services = await createJournalServices([{ note: 'Windy' }]);
  const [{ thumbPath, photoWidth }] = await readStoredEntries(services);
  await services.files.deleteFile(thumbPath);
  const resumeDecode = suspendNextCall(services.images, 'decodeImage');
  await renderApp(services, '/wall');
  fireImageErrors(services);
  const listTileImages = () => screen.getByTestId('wall-tile').findAllByType(Image);
  expect(listTileImages()).toHaveLength(0);

  resumeDecode();
  await advanceTime();
  fireImageErrors(services);

  expect(listTileImages()).toHaveLength(1);
  expect(readPixels(await services.files.readBytes(thumbPath)).width).toBe(photoWidth);
});

test('a missing photo leaves its entry readable', async () => {
  const services = await createJournalServices([{ note: 'Windy' }]);
  const [{ photoPath }] = await readStoredEntries(services);
  await services.files.deleteFile(photoPath);

  await renderApp(services);
  await openLatestEntry();
  fireImageErrors(services);

  expect(screen.getByText(/photo is missing/)).toBeVisible();
  expect(screen.getByRole('heading', { name: 'March 5, 2026' })).toBeVisible();
  expect(screen.getByText('Tilted 2.3 degrees clockwise')).toBeVisible();
  expect(screen.getByText('Windy')).toBeVisible();
});

test('the photo and its thumbnail show after the documents directory has moved', async () => {
  const services = await renderApp();
  await pickPhoto(services, createSmallPhoto());
  await pressButton('Save');

  services.files.rootUri = 'file:///moved';
  await relaunchApp(services);
  await openLatestEntry();

  const expectedUris = listAllFiles(services).map((path) => `file:///moved/${path}`);
  expect(expectedUris).toHaveLength(2);
  expect(new Set(listImages().map(({ props }) => props.source.uri))).toEqual(new Set(expectedUris));
});
