import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { getWidgetUrl } from '@/domain/journal/widgetSnapshot';

import {
  advanceTime,
  openSettings,
  pressButton,
  relaunchApp,
  renderApp,
  renderJournal,
} from '../support/app';
import { getWidgetSnapshot } from '../support/journal';
import { createPaidServices } from '../support/testServices';

// Required after the imports, because Expo Router's testing library replaces this module.
const expoLinking = jest.requireMock('expo-linking');
const addUrlListener = jest.spyOn(expoLinking, 'addEventListener');
const getLinkingUrl = jest.spyOn(expoLinking, 'getLinkingURL');

beforeEach(() => {
  getLinkingUrl.mockReturnValue(null);
});

function tapWidgetWhileClosed(services) {
  const url = getWidgetUrl(getWidgetSnapshot(services));
  // With a null `initialUrl`, the router asks expo-linking on iOS and React Native on Android.
  getLinkingUrl.mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return relaunchApp(services, null);
}

async function tapWidgetWhileRunning(services) {
  const [, handleUrl] = addUrlListener.mock.lastCall;
  await act(() => handleUrl({ url: getWidgetUrl(getWidgetSnapshot(services)) }));
  await advanceTime(500);
}

describe.each([
  { start: 'cold', tapWidget: tapWidgetWhileClosed },
  { start: 'warm', tapWidget: tapWidgetWhileRunning },
])('a widget tap from a $start start', ({ tapWidget }) => {
  test('opens the entry above Home', async () => {
    await tapWidget(await renderJournal([{}], '/', createPaidServices()));
    expect(screen.getByRole('heading', { name: 'March 5, 2026' })).toBeVisible();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
  });

  test('opens the Paywall above Home when locked', async () => {
    await tapWidget(await renderJournal([{}]));
    expect(screen.getByText('Keep every horizon')).toBeVisible();
    await pressButton('Close');

    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
  });

  test('opens Home when there is no entry', async () => {
    const services = await renderApp(createPaidServices());
    await pressButton('Settings');
    await tapWidget(services);

    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
  });
});

test("the Privacy Policy describes this platform's system backup", async () => {
  await openSettings({ state: 'offline' });
  await pressButton('Privacy Policy');

  const expectedText =
    Platform.OS === 'ios' ? /part of that backup/ : /left out of .* cloud backup/;
  expect(screen.getByText(expectedText)).toBeVisible();
});
