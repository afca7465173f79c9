import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  pickPhoto,
  pressButton,
  relaunchApp,
  renderApp,
  typeNote,
} from '../support/app';
import { createFaultInjector } from '../support/faults';
import { listAllFiles, readStoredEntries } from '../support/journal';
import { createJournalServices, createSmallPhoto, suspendNextCall } from './journalScenario';

const AUCKLAND = 'Pacific/Auckland';
const HONOLULU = 'Pacific/Honolulu';

function expectHomeScreen() {
  expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
}

async function saveHorizon(services, note = '') {
  await pickPhoto(services, createSmallPhoto());
  typeNote(note);
  await pressButton('Save');
}

describe('after the system ends the app', () => {
  let services;
  let injector;

  beforeEach(async () => {
    services = await createJournalServices([]);
    injector = createFaultInjector(services);
    await renderApp(injector.services);
  });

  async function killAndRelaunch() {
    injector.killProcess();
    await relaunchApp(services);
  }

  async function openPickerWithoutResult(buttonName) {
    suspendNextCall(services.picker, 'pickPhoto');
    await pressButton(buttonName);
  }

  test('the draft reopens with its note and can be saved', async () => {
    await pickPhoto(services, createSmallPhoto());
    typeNote('Windy');

    await killAndRelaunch();
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ note: 'Windy' }]);
  });

  test('an unfinished analysis runs again', async () => {
    suspendNextCall(services.images, 'decodeImage');
    await pickPhoto(services, createSmallPhoto());

    await killAndRelaunch();

    expect(screen.getByText(/^Tilted .* degrees clockwise$/)).toBeVisible();
  });

  test('a pick that outlived the activity becomes a draft for the day on which it began', async () => {
    await openPickerWithoutResult("Today's horizon");
    services.picker.pendingSelections.push(createSmallPhoto());
    jest.setSystemTime(new Date(2027, 0, 11, 0, 5));

    await killAndRelaunch();
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ entryDate: '2027-01-10' }]);
  });

  test('a Choose another that outlived the activity replaces the photo and keeps the note', async () => {
    await pickPhoto(services, createSmallPhoto());
    typeNote('Windy');
    await openPickerWithoutResult('Choose another');
    services.picker.pendingSelections.push(createSmallPhoto({ angleDeg: 5 }));

    await killAndRelaunch();
    await pressButton('Save');

    const [entry] = await readStoredEntries(services);
    expect(entry).toMatchObject({ note: 'Windy', direction: 'counterclockwise' });
    expect(listAllFiles(services)).toEqual([entry.photoPath, entry.thumbPath]);
  });

  test('a pick without a result leads to Home', async () => {
    await openPickerWithoutResult("Today's horizon");

    await killAndRelaunch();

    expectHomeScreen();
  });
});

describe('the error boundary leads to Home from a screen that throws', () => {
  let services;
  let entryUrl;
  let spies;

  beforeEach(async () => {
    services = await createJournalServices();
    entryUrl = `/entry/${(await readStoredEntries(services))[0].id}`;
    const entryDetailModule = jest.requireActual('@/components/entry/EntryDetail');
    spies = [
      jest.spyOn(entryDetailModule, 'EntryDetail').mockImplementation(() => {
        throw new Error('Injected render error');
      }),
      // React logs each error that a boundary catches.
      jest.spyOn(console, 'error').mockImplementation(),
    ];
  });

  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  async function leaveCrashScreen() {
    expect(screen.getByText('Something went wrong')).toBeVisible();
    await pressButton('Back to Home');
  }

  test('when a tap opened it', async () => {
    await renderApp(services);
    await pressButton(/^Latest entry/);
    await leaveCrashScreen();

    expectHomeScreen();
  });

  test('when a link launched the app on it', async () => {
    await renderApp(services, entryUrl);
    await leaveCrashScreen();

    expectHomeScreen();
  });

  test('when a link opens it again while the error is shown', async () => {
    await renderApp(services, entryUrl);
    act(() => router.navigate(entryUrl));
    await leaveCrashScreen();

    expectHomeScreen();
  });

  test('and navigation works afterwards', async () => {
    await renderApp(services, entryUrl);
    await leaveCrashScreen();
    await pressButton('Year wall');

    expect(screen.getAllByTestId('wall-tile')).toHaveLength(2);
  });
});

describe('time zones', () => {
  afterEach(() => globalThis.setTimeZone());

  function setClock(timeZone, localTime) {
    globalThis.setTimeZone(timeZone);
    jest.setSystemTime(new Date(localTime));
  }

  // At 00:30 the entry's date is still in the future in Honolulu.
  test.each(['23:30', '00:30'])(
    'an entry saved at %s on 5 March in Auckland keeps its date and is editable in Honolulu',
    async (time) => {
      setClock(AUCKLAND, `2027-03-05T${time}`);
      const services = await renderApp();
      await saveHorizon(services);

      globalThis.setTimeZone(HONOLULU);
      expect(new Date().getTimezoneOffset()).toBe(600);
      await relaunchApp(services);
      await pressButton(/^Latest entry/);
      await pressButton('Edit note');
      typeNote('Landed');
      await pressButton('Save note');

      expect(screen.getByRole('heading', { name: 'March 5, 2027' })).toBeVisible();
      expect(await readStoredEntries(services)).toMatchObject([
        { entryDate: '2027-03-05', note: 'Landed' },
      ]);
    },
  );

  test.each([
    ['just after midnight', AUCKLAND, '2027-03-06', '00:00:01'],
    ['at the end of a 25-hour day', 'America/New_York', '2027-11-07', '23:30'],
    ['on a day whose midnight daylight saving skips', 'America/Santiago', '2026-09-06', '01:00'],
  ])("Today's horizon has the local date %s", async (_description, timeZone, entryDate, time) => {
    setClock(timeZone, `${entryDate}T${time}`);
    const services = await renderApp();

    await saveHorizon(services);

    expect(await readStoredEntries(services)).toMatchObject([{ entryDate }]);
    expect(screen.getByRole('button', { name: /^Latest entry/ })).toHaveTextContent(/Today/);
  });

  test('Home moves on to the next day when it stays open over midnight', async () => {
    setClock(AUCKLAND, '2026-03-05T23:59:50');
    const services = await renderApp(await createJournalServices());

    await advanceTime(30_000);
    expect(screen.getByRole('button', { name: /^Latest entry/ })).toHaveTextContent(/Yesterday/);
    await saveHorizon(services);

    expect((await readStoredEntries(services))[0].entryDate).toBe('2026-03-06');
  });
});

test('a note keeps emoji, right-to-left text, quotes, % and line breaks', async () => {
  const note = `🌊 👩🏽‍🚀 🇳🇿\nالأفق جميل \u200Fשלום\n\n"It's" 100% %s \\n'); --`;
  const services = await renderApp();
  await pickPhoto(services, createSmallPhoto());
  typeNote(note);

  // The note passes through the persisted draft, and then through SQLite.
  await relaunchApp(services);
  await pressButton('Save');
  await relaunchApp(services);
  await pressButton(/^Latest entry/);

  expect(screen.getByText(note, { normalizer: (text) => text })).toBeVisible();
});
