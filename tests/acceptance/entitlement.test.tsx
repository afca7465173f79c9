import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { BILLING_TIMEOUT_MS, ENTITLEMENT_STORAGE_KEY } from '@/actions/entitlement';

import { advanceTime, pressButton, relaunchApp, renderApp, typeNote } from '../support/app';
import { type BillingScenario, createBillingServices, type TestServices } from '../support/billing';
import { readStoredEntries } from '../support/journal';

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

async function openSettings(scenario?: BillingScenario): Promise<TestServices> {
  return renderApp(await createBillingServices(scenario), '/settings');
}

describe('check 10: purchase recognised on reopen', () => {
  beforeEach(async () => {
    const services = await renderApp();
    screen.unmount();
    services.billing.setPurchased('monthly');
    await renderApp(services);
  });

  test('Settings shows "Monthly, active"', async () => {
    await pressButton('Settings');

    expect(screen.getByText('Monthly, active')).toBeVisible();
  });

  test('Home hides the quota indicator', () => {
    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
    expect(screen.queryByText(/free entries left/)).toBeNull();
  });
});

describe('cache', () => {
  test('a purchase survives an offline relaunch', async () => {
    const services = await renderApp(undefined, '/paywall');
    await pressButton('Start free trial');
    services.billing.setState('offline');
    await relaunchApp(services, '/settings');

    expect(screen.getByText('Free trial, active')).toBeVisible();
  });

  test('a subscriber with an outdated cache sees no free state while the store answers', async () => {
    const cached = { plan: 'monthly', expiresAt: Date.now() - 20 * DAY_MS } as const;
    await openSettings({ purchased: 'monthly', state: 'slow', cached });

    expect(screen.getByText('Monthly, active')).toBeVisible();
  });

  test.each(['{"tier":"life', 'null', '{"tier":"lifetime","active":true}'])(
    'the corrupt value %s reads as free',
    async (json) => {
      const services = await createBillingServices({ state: 'offline' });
      await services.storage.setItem(ENTITLEMENT_STORAGE_KEY, json);
      await renderApp(services);

      expect(screen.getByText('3 of 3 free entries left')).toBeVisible();
    },
  );

  test('the store repairs a corrupt value', async () => {
    const services = await createBillingServices({ purchased: 'annual' });
    await services.storage.setItem(ENTITLEMENT_STORAGE_KEY, '{');
    await renderApp(services);

    const json = await services.storage.getItem(ENTITLEMENT_STORAGE_KEY);
    expect(JSON.parse(json)).toMatchObject({ tier: 'annual', active: true });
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
  test.each([
    [3 * DAY_MS - 1, 'Monthly, active'],
    [3 * DAY_MS, 'Free'],
  ])('%i ms after the expiry the plan is "%s"', async (elapsedMs, expectedStatus) => {
    const expiresAt = Date.now() + DAY_MS;
    await openSettings({ state: 'offline', cached: { plan: 'monthly', expiresAt } });
    await foregroundAppAt(expiresAt + elapsedMs);

    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  test('a store that times out counts as offline', async () => {
    const cached = { plan: 'monthly', expiresAt: Date.now() - 4 * DAY_MS } as const;
    await openSettings({ state: 'slow', cached });
    await advanceTime(BILLING_TIMEOUT_MS);

    expect(screen.getByText('Free')).toBeVisible();
  });

  test('lifetime is still active after ten years', async () => {
    await openSettings({ state: 'offline', cached: { plan: 'lifetime', expiresAt: null } });
    await foregroundAppAt(Date.now() + 3650 * DAY_MS);

    expect(screen.getByText('Lifetime, active')).toBeVisible();
  });

  test("an empty answer from the store's own cache is not a downgrade", async () => {
    const { billing } = await openSettings({ purchased: 'lifetime' });
    billing.setState('offline');
    jest.spyOn(billing, 'getActiveEntitlements').mockResolvedValue([]);
    await foregroundAppAt(Date.now() + MINUTE_MS);

    expect(screen.getByText('Lifetime, active')).toBeVisible();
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
  test('an expired subscription gets no grace period', async () => {
    await openSettings({ cached: { plan: 'monthly', expiresAt: Date.now() - MINUTE_MS } });

    expect(screen.getByText(/^Your monthly plan has ended/)).toBeVisible();
  });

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

  test('a new entry opens the Paywall', async () => {
    await pressButton("Today's horizon");

    expect(screen.getByText('Keep every horizon')).toBeVisible();
  });

  test('Share opens the Paywall', async () => {
    await pressButton(/^Latest entry/);
    await pressButton(/^Share/);

    expect(screen.getByText('Keep every horizon')).toBeVisible();
  });
});
