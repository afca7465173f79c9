import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { advanceTime, fireLayout, pressButton, renderJournal } from '../support/app';
import { fireAccessibilityAction, fireGesture } from '../support/events';
import { createPhoto, readStoredEntries } from '../support/journal';
import { listCachedMontages } from '../support/montage';
import { createPaidServices } from '../support/testServices';

/** On 10 January, the 1st takes x 0 to 100, the 2nd 100 to 200, and the 10th 290 to 390. */
const ENTRIES = [
  { id: 'december', entryDate: '2026-12-24' },
  { id: 'first', entryDate: '2027-01-01', note: 'New year\nSecond line' },
  { id: 'second', entryDate: '2027-01-02' },
  { id: 'tenth', entryDate: '2027-01-10' },
];
const PANORAMA_SIZE = { width: 390, height: 100 };
const THIRD_OF_JANUARY_X = 205;

async function openMonth(month = '2027-01', services = createPaidServices()) {
  await renderJournal(ENTRIES, `/montage?month=${month}`, services);
  fireLayout(screen.getByTestId('month-panorama'), PANORAMA_SIZE);
  await advanceTime(100);
  return services;
}

function getPanorama() {
  return screen.getByRole('adjustable', { name: 'Days of the month' });
}

describe('month', () => {
  test('it starts on the latest day with an entry', async () => {
    await openMonth('2026-12');
    expect(getPanorama()).toHaveAccessibilityValue({ text: /December 24/ });
  });

  test('it shows a cached image', async () => {
    const services = await openMonth();
    const cachedUris = (await listCachedMontages(services)).map(services.cache.getUri);
    expect(cachedUris).toContain(getPanorama().findByType(Image).props.source.uri);
  });

  test('a drag selects the day under the finger', async () => {
    await openMonth();
    await fireGesture('panorama-drag', [{ x: 350 }, { x: 340 }, { x: 150 }, { x: 50 }]);
    expect(screen.getByRole('button', { name: /January 1, .*New year$/ })).toBeOnTheScreen();
  });

  test('a drag ticks once for each new day', async () => {
    const { device } = await openMonth();
    const positions = [350, 340, 330, 150, 140, 50].map((x) => ({ x }));
    await fireGesture('panorama-drag', positions);
    expect(device.playHapticTick).toHaveBeenCalledTimes(2);
  });

  test("a tap opens the day's entry", async () => {
    await openMonth();
    await fireGesture('panorama-tap', [{ x: 150 }]);
    expect(screen).toHavePathname('/entry/second');
  });

  test('a tap on a missed day starts an entry for that day', async () => {
    const services = await openMonth();
    services.picker.selections.push(createPhoto());
    await fireGesture('panorama-tap', [{ x: THIRD_OF_JANUARY_X }]);
    await pressButton('Save');
    expect(await readStoredEntries(services)).toContainEqual(
      expect.objectContaining({ entryDate: '2027-01-03' }),
    );
  });

  test('a screen reader steps through the days', async () => {
    await openMonth();
    await fireAccessibilityAction(getPanorama(), 'decrement');
    expect(getPanorama()).toHaveAccessibilityValue({ text: /January 9, No horizon yet/ });
  });

  test('a screen reader opens the selected day', async () => {
    await openMonth();
    await fireAccessibilityAction(getPanorama(), 'activate');
    expect(screen).toHavePathname('/entry/tenth');
  });

  test('Previous month shows the month before', async () => {
    await openMonth();
    await pressButton('Previous month');
    expect(screen.getByRole('heading', { name: /^Dec.* 2026$/ })).toBeOnTheScreen();
  });

  test('a month without entries says so, and has nothing to play or export', async () => {
    await openMonth('2026-11');
    expect(screen.getByText('No horizons this month')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'No days to play yet' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});

describe('year', () => {
  test('it has a row for each month', async () => {
    await openMonth('2026-12');
    await pressButton('Year', 'tab');
    expect(screen.getAllByRole('button', { name: /2026, \d+ days?$/ })).toHaveLength(12);
  });

  test('a row opens its month', async () => {
    await openMonth('2026-12');
    await pressButton('Year', 'tab');
    await pressButton('March 2026, 0 days');
    expect(screen.getByRole('tab', { name: 'Month' })).toBeSelected();
    expect(screen).toHaveSearchParams({ month: '2026-03' });
  });
});

describe('Home', () => {
  test('the strip opens the month', async () => {
    await renderJournal(ENTRIES);
    await pressButton('January, one horizon, 3 days');
    expect(screen).toHavePathnameWithParams('/montage?month=2027-01');
  });

  test('the strip reads no image during the first frames', async () => {
    const services = await renderJournal(ENTRIES);
    fireLayout(screen.getByTestId('montage-strip'), { width: 358, height: 96 });
    await advanceTime(100);
    expect(await listCachedMontages(services)).toHaveLength(0);
    await advanceTime(1000);
    expect(await listCachedMontages(services)).toHaveLength(1);
  });
});

describe('export', () => {
  const EXPORT_URL = '/montage/export?month=2027-01&format=panorama';

  test("the Year tab's Export shares the poster", async () => {
    const { sharing } = await openMonth();
    await pressButton('Year', 'tab');
    await pressButton('Export');
    await pressButton('Share poster');
    expect(sharing.shareFile).toHaveBeenCalledWith(expect.stringContaining('2027-poster.jpg'));
  });

  test('a free plan meets the Paywall', async () => {
    await renderJournal(ENTRIES, EXPORT_URL);
    await pressButton('Share panorama');
    expect(screen).toHavePathname('/paywall');
  });

  test('Cancel stops an export in progress', async () => {
    const services = await renderJournal(ENTRIES, EXPORT_URL, createPaidServices());
    const { runWorklet } = services.worker;
    services.worker.runWorklet = async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, 400));
      return runWorklet(...args);
    };
    await pressButton('Share panorama');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
    await pressButton('Cancel');
    await advanceTime(2000);
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('a failure is shown', async () => {
    const { sharing } = await renderJournal(ENTRIES, EXPORT_URL, createPaidServices());
    sharing.shareFile.mockRejectedValue(new Error('No activity'));
    await pressButton('Share panorama');
    expect(screen.getByText("This image couldn't be shared")).toBeOnTheScreen();
  });
});
