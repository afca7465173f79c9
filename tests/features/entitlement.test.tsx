import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import {
  advanceTime,
  openPaywall,
  openSettings,
  pressButton,
  relaunchApp,
  renderApp,
  typeNote,
} from '../support/app';
import { readStoredEntries } from '../support/journal';
import { createBillingServices, type TestServices } from '../support/scenarios';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeAll(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function foregroundAppAt(timestamp: number): Promise<void> {
  jest.setSystemTime(timestamp);
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}

describe('cache', () => {
  test('a purchase survives an offline relaunch', async () => {
    const services = await renderApp(undefined, '/paywall');
    await pressButton('Start free trial');
    services.billing.setState('offline');
    await relaunchApp(services, '/settings');

    expect(screen.getByText('Free trial, active')).toBeVisible();
  });

  test('a subscriber with an outdated cache sees no free state while billing answers', async () => {
    const cached = { plan: 'monthly', expiresAt: Date.now() - 20 * DAY_MS } as const;
    await openSettings({ purchased: 'monthly', state: 'slow', cached });

    expect(screen.getByText('Monthly, active')).toBeVisible();
  });

  test('a purchase unlocks the app when the cache cannot be written', async () => {
    const { storage } = await openSettings();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Upgrade');
    await pressButton('Start free trial');

    expect(screen.getByText('Free trial, active')).toBeVisible();
    expect(screen.queryByText('Purchase failed')).toBeNull();
  });
});

describe('offline', () => {
  test('a foreground after the grace period ends the plan', async () => {
    const expiresAt = Date.now() + DAY_MS;
    await openSettings({ state: 'offline', cached: { plan: 'monthly', expiresAt } });
    expect(screen.getByText('Monthly, active')).toBeVisible();
    await foregroundAppAt(expiresAt + 3 * DAY_MS);

    expect(screen.getByText('Free')).toBeVisible();
  });

  test('past the grace period the plan is unconfirmed, not ended', async () => {
    const cached = { plan: 'monthly', expiresAt: Date.now() - 4 * DAY_MS } as const;
    await openSettings({ purchased: 'monthly', state: 'offline', cached });

    expect(screen.getByText(/^Your monthly plan could not be confirmed/)).toBeVisible();
  });

  test('a renewed subscription returns at the first foreground online', async () => {
    const cached = { plan: 'monthly', expiresAt: Date.now() - 4 * DAY_MS } as const;
    const { billing } = await openSettings({ purchased: 'monthly', state: 'offline', cached });
    expect(screen.getByText('Free')).toBeVisible();

    billing.setState('online');
    await foregroundAppAt(Date.now() + MINUTE_MS);
    expect(screen.getByText('Monthly, active')).toBeVisible();
  });
});

describe('online', () => {
  test('a refund ends the lifetime plan while the app is open', async () => {
    const { billing } = await openSettings({ purchased: 'lifetime' });
    billing.setPurchased(null);
    await advanceTime();

    expect(screen.getByText(/^Your lifetime plan has ended/)).toBeVisible();
  });

  test('a slow reconciliation does not undo a later purchase', async () => {
    const { billing } = await openSettings();
    jest
      .spyOn(billing, 'getActiveEntitlements')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, [])));
    await foregroundAppAt(Date.now());
    await pressButton('Upgrade');
    await pressButton('Start free trial');
    await advanceTime(5000);

    expect(screen.getByText('Free trial, active')).toBeVisible();
  });
});

describe('Lifetime bought over a subscription', () => {
  const RENEWAL_NOTICE = /^Your subscription still renews/;
  let services: TestServices;

  beforeEach(async () => {
    services = await openPaywall({ purchased: 'annual' });
    await pressButton('Buy lifetime');
  });

  test.each(['online', 'offline'])(
    'Settings warns of the renewal after an %s relaunch',
    async (state) => {
      services.billing.setState(state);
      await relaunchApp(services, '/settings');

      expect(screen.getByText(RENEWAL_NOTICE)).toBeVisible();
    },
  );

  test('the warning ends with the subscription', async () => {
    expect(screen.getByText(RENEWAL_NOTICE)).toBeVisible();

    services.billing.expireSubscription();
    await advanceTime();

    expect(screen.queryByText(RENEWAL_NOTICE)).toBeNull();
  });
});

describe('after a lapse with five entries', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderApp(await createBillingServices({ purchased: 'annual', entryCount: 5 }));
    services.billing.expireSubscription();
    await advanceTime();
  });

  test('the wall shows every entry', async () => {
    await pressButton('Year wall');

    expect(screen.getAllByTestId('wall-tile')).toHaveLength(5);
  });

  test('a note can be edited', async () => {
    await pressButton(/^Latest entry/);
    await pressButton('Edit note');
    typeNote('Edited');
    await pressButton(/^Save/);

    expect((await readStoredEntries(services))[0].note).toBe('Edited');
  });
});
