import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getToday, isFutureDate } from '@/domain/calendar/entryDate';

import {
  advanceTime,
  pickPhoto,
  pressButton,
  relaunchApp,
  renderApp,
  renderJournal,
  typeNote,
} from '../support/app';
import { createSmallPhoto } from '../support/draft';
import { createFaultInjector } from '../support/faults';
import { readStoredEntries } from '../support/journal';
import { createJournalServices, TWO_ENTRIES } from '../support/scenarios';
import { createTestServices } from '../support/testServices';

const AUCKLAND = 'Pacific/Auckland';
const HONOLULU = 'Pacific/Honolulu';

function expectHomeScreen() {
  expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
}

async function saveHorizon(services) {
  await pickPhoto(services, createSmallPhoto());
  await pressButton('Save');
}

test('a photo that was not stored before the app ended can be chosen again', async () => {
  const services = createTestServices();
  const injector = createFaultInjector(services);
  await renderApp(injector.services);
  injector.injectFault({ kind: 'diskFull', stepPattern: /^files\.writeBytes/ });
  await pickPhoto(services, createSmallPhoto());
  injector.killProcess();
  services.cache.contents.clear();
  await relaunchApp(services);

  await pickPhoto(services, createSmallPhoto(), 'Choose again');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('after the system ends the app, the draft reopens with its note and can be saved', async () => {
  const services = createTestServices();
  const injector = createFaultInjector(services);
  await pickPhoto(await renderApp(injector.services), createSmallPhoto());
  typeNote('Windy');

  injector.killProcess();
  await relaunchApp(services);
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([{ note: 'Windy' }]);
});

describe('the error boundary leads to Home from a screen that throws', () => {
  let services;
  let entryUrl;
  let spies;

  beforeEach(async () => {
    services = await createJournalServices(TWO_ENTRIES);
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

  async function openAucklandEntryInHonolulu(savedTime) {
    setClock(AUCKLAND, `2027-03-05T${savedTime}`);
    const services = await renderApp();
    await saveHorizon(services);
    globalThis.setTimeZone(HONOLULU);
    await relaunchApp(services);
    await pressButton(/^Latest entry/);
    return services;
  }

  test('setTimeZone changes the offset of Date', () => {
    globalThis.setTimeZone(HONOLULU);

    expect(new Date().getTimezoneOffset()).toBe(600);
  });

  // At 00:30 the entry's date is still in the future in Honolulu.
  describe.each(['23:30', '00:30'])('an entry saved at %s on 5 March in Auckland', (savedTime) => {
    test('keeps its date in Honolulu', async () => {
      await openAucklandEntryInHonolulu(savedTime);

      expect(screen.getByRole('heading', { name: 'March 5, 2027' })).toBeVisible();
    });

    test('has an editable note in Honolulu', async () => {
      const services = await openAucklandEntryInHonolulu(savedTime);
      await pressButton('Edit note');
      typeNote('Landed');
      await pressButton('Save note');

      expect(await readStoredEntries(services)).toMatchObject([{ note: 'Landed' }]);
    });
  });

  test.each([
    ['just after midnight', AUCKLAND, '2027-03-06', '00:00:01'],
    ['at the end of a 25-hour day', 'America/New_York', '2027-11-07', '23:30'],
    ['on a day whose midnight daylight saving skips', 'America/Santiago', '2026-09-06', '01:00'],
  ])(
    'today is the local date, and valid for an entry, %s',
    (_description, timeZone, entryDate, time) => {
      setClock(timeZone, `${entryDate}T${time}`);

      expect(getToday()).toBe(entryDate);
      expect(isFutureDate(entryDate)).toBe(false);
    },
  );

  describe('when Home stays open over midnight', () => {
    let services;

    beforeEach(async () => {
      setClock(AUCKLAND, '2026-03-05T23:59:50');
      services = await renderJournal([{ entryDate: '2026-03-05' }]);
      await advanceTime(30_000);
    });

    test('the latest entry reads Yesterday', () => {
      expect(screen.getByRole('button', { name: /^Latest entry/ })).toHaveTextContent(/Yesterday/);
    });

    test("Today's horizon has the new date", async () => {
      await saveHorizon(services);

      expect((await readStoredEntries(services))[0].entryDate).toBe('2026-03-06');
    });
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
