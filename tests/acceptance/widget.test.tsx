import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getWidgetUrl } from '@/domain/widgetSnapshot';
import { renderWidgetImage } from '@/rendering/renderWidgetImage';

import { advanceTime, pickPhoto, pressButton, relaunchApp, renderApp } from '../support/app';
import { createPhoto, readStoredEntries, storeEntries } from '../support/journal';
import { createPaidServices, createTestServices } from '../support/testServices';

// Required after the imports, because Expo Router's testing library replaces this module.
const expoLinking = jest.requireMock('expo-linking');
const addUrlListener = jest.spyOn(expoLinking, 'addEventListener');

function getSnapshot({ widget }) {
  return widget.store.getState().snapshot;
}

async function launchWithEntry(services) {
  await storeEntries(services, [{ angleDeg: 4 }]);
  return renderApp(services);
}

async function saveNewEntry(services) {
  await pickPhoto(services, createPhoto({ angleDeg: -2.3 }));
  await pressButton('Save');
}

function tapWidgetWhileClosed(services) {
  const url = getWidgetUrl(getSnapshot(services));
  // With a null `initialUrl`, the router asks expo-linking on iOS and React Native on Android.
  jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return relaunchApp(services, null);
}

async function tapWidgetWhileRunning(services) {
  const [, handleUrl] = addUrlListener.mock.lastCall;
  await act(() => handleUrl({ url: getWidgetUrl(getSnapshot(services)) }));
  await advanceTime(500);
}

describe('check 12: widget', () => {
  test("shows a saved entry's label", async () => {
    const services = await launchWithEntry(createPaidServices());
    await saveNewEntry(services);

    const [entry] = await readStoredEntries(services);
    expect(getSnapshot(services)).toMatchObject({
      entryId: entry.id,
      label: 'Tilted 2.3 degrees clockwise',
      locked: false,
    });
  });

  test("shows a saved entry's rendered thumbnail", async () => {
    const services = await launchWithEntry(createPaidServices());
    await saveNewEntry(services);

    const [{ thumbPath, angleDeg }] = await readStoredEntries(services);
    const expectedBytes = renderWidgetImage(await services.files.readBytes(thumbPath), angleDeg);
    const { images, snapshot } = services.widget.store.getState();
    expect(Buffer.compare(images.get(snapshot.imagePath), expectedBytes)).toBe(0);
  });

  test('reads "No horizon yet" for a paid user without entries', async () => {
    const services = await renderApp(createPaidServices());

    expect(getSnapshot(services).label).toBe('No horizon yet');
  });

  test('reads "Unlock with the paid plan" for a free user', async () => {
    const services = await launchWithEntry(createTestServices());

    expect(getSnapshot(services).label).toBe('Unlock with the paid plan');
  });
});

test.each(['writeImage', 'publishSnapshot'])(
  "a save succeeds when the widget's %s fails",
  async (method) => {
    const services = await renderApp(createPaidServices());
    const failingMethod = jest
      .spyOn(services.widget, method)
      .mockRejectedValue(new Error('ENOSPC'));
    await saveNewEntry(services);

    expect(failingMethod).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: /^Latest entry/ })).toBeVisible();
    expect(await readStoredEntries(services)).toHaveLength(1);
  },
);

describe.each([
  { start: 'cold', tapWidget: tapWidgetWhileClosed },
  { start: 'warm', tapWidget: tapWidgetWhileRunning },
])('a widget tap from a $start start', ({ tapWidget }) => {
  test('opens the entry', async () => {
    await tapWidget(await launchWithEntry(createPaidServices()));

    expect(screen.getByRole('heading', { name: 'March 5, 2026' })).toBeVisible();
  });

  test('lets Back lead from the entry to Home', async () => {
    await tapWidget(await launchWithEntry(createPaidServices()));
    await pressButton('Back');

    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
  });

  test('opens the Paywall when locked', async () => {
    await tapWidget(await launchWithEntry(createTestServices()));

    expect(screen.getByText('Keep every horizon')).toBeVisible();
  });

  test('lets Close lead from the Paywall to Home', async () => {
    await tapWidget(await launchWithEntry(createTestServices()));
    await pressButton('Close');

    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
  });

  test('opens Home when there is no entry', async () => {
    await tapWidget(await renderApp(createPaidServices()));

    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
  });
});
