import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';

import { type BillingScenario, createBillingServices } from '../../../tests/support/scenarios';
import { createAppContext } from '../context';
import { startEntitlementSync } from './entitlementSync';
import { ENTITLEMENT_STORAGE_KEY, loadEntitlement } from './persistEntitlement';
import { BILLING_TIMEOUT_MS } from './queryBilling';
import { reconcileEntitlement } from './reconcileEntitlement';

const DAY_MS = 24 * 60 * 60 * 1000;

jest.useFakeTimers();

async function loadContext(scenario: BillingScenario) {
  const context = createAppContext(await createBillingServices(scenario));
  await loadEntitlement(context);
  return context;
}

function getEntitlement({ stores }) {
  return stores.entitlement.getState().entitlement;
}

function createExpiredCache(elapsedMs: number) {
  return { plan: 'monthly', expiresAt: Date.now() - elapsedMs } as const;
}

describe('cache', () => {
  test.each(['{"tier":"life', 'null', '{"tier":"lifetime","active":true}'])(
    'the corrupt value %s reads as free',
    async (json) => {
      const context = await loadContext({ cached: { plan: 'lifetime', expiresAt: null } });
      await context.services.storage.setItem(ENTITLEMENT_STORAGE_KEY, json);
      await loadEntitlement(context);

      expect(getEntitlement(context)).toEqual(FREE_ENTITLEMENT);
    },
  );

  test('a value without hasExactExpiry and isUnconfirmed keeps its tier', async () => {
    const context = await loadContext({});
    const json =
      '{"tier":"annual","active":true,"expiresAt":5,"productId":"app.evenline.journal.annual","lastVerifiedAt":1,"willRenew":true}';
    await context.services.storage.setItem(ENTITLEMENT_STORAGE_KEY, json);
    await loadEntitlement(context);

    expect(getEntitlement(context).tier).toBe('annual');
  });

  test('reconciliation repairs a corrupt value', async () => {
    const context = await loadContext({ purchased: 'annual' });
    const { storage } = context.services;
    await storage.setItem(ENTITLEMENT_STORAGE_KEY, '{');
    await reconcileEntitlement(context);

    const json = await storage.getItem(ENTITLEMENT_STORAGE_KEY);
    expect(JSON.parse(json)).toMatchObject({ tier: 'annual', active: true });
  });
});

describe('offline', () => {
  test.each([
    [3 * DAY_MS - 1, 'monthly'],
    [3 * DAY_MS, 'free'],
  ])('%i ms after the expiry the tier is %s', async (elapsedMs, expectedTier) => {
    const context = await loadContext({ state: 'offline', cached: createExpiredCache(elapsedMs) });
    await reconcileEntitlement(context);

    expect(getEntitlement(context).tier).toBe(expectedTier);
  });

  test('a query that times out counts as offline', async () => {
    const cached = createExpiredCache(4 * DAY_MS);
    const context = await loadContext({ purchased: 'monthly', state: 'slow', cached });
    void reconcileEntitlement(context);
    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    expect(getEntitlement(context).tier).toBe('free');
  });

  test("an empty answer from the system's cache is not a downgrade", async () => {
    const cached = { plan: 'lifetime', expiresAt: null } as const;
    const context = await loadContext({ state: 'offline', cached });
    jest.spyOn(context.services.billing, 'getActiveEntitlements').mockResolvedValue([]);
    await reconcileEntitlement(context);

    expect(getEntitlement(context).tier).toBe('lifetime');
  });
});

test('offline, an empty answer does not confirm that an unconfirmed plan has ended', async () => {
  const context = await loadContext({ state: 'offline', cached: createExpiredCache(4 * DAY_MS) });
  jest.spyOn(context.services.billing, 'getActiveEntitlements').mockResolvedValue([]);
  await reconcileEntitlement(context);
  await reconcileEntitlement(context);

  expect(getEntitlement(context)).toMatchObject({ tier: 'free', isUnconfirmed: true });
});

test.each([
  ['lifetime', null],
  ['annual', Date.now() + 100 * DAY_MS],
])('online, an empty answer does not remove a valid %s plan', async (plan, expiresAt) => {
  const context = await loadContext({ purchased: plan, cached: { plan, expiresAt } });
  jest.spyOn(context.services.billing, 'getActiveEntitlements').mockResolvedValue([]);
  await reconcileEntitlement(context);

  expect(getEntitlement(context).tier).toBe(plan);
});

describe('an app that stays open', () => {
  const createCache = () => ({ plan: 'annual', expiresAt: Date.now() + 60 * DAY_MS });

  afterEach(() => jest.clearAllTimers());

  test.each([
    [63 * DAY_MS - 1, 'annual'],
    [63 * DAY_MS, 'free'],
  ])('offline, after %i ms has the tier %s', async (elapsedMs, expectedTier) => {
    const context = await loadContext({ state: 'offline', cached: createCache() });
    startEntitlementSync(context);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getEntitlement(context).tier).toBe(expectedTier);
  });

  test('notices at the expiry that a subscription did not renew', async () => {
    const context = await loadContext({ state: 'offline', cached: createCache() });
    startEntitlementSync(context);
    await jest.advanceTimersByTimeAsync(60 * DAY_MS - 1);
    context.services.billing.setState('online');
    await jest.advanceTimersByTimeAsync(1);

    expect(getEntitlement(context).tier).toBe('free');
  });
});

test('online, an expired subscription gets no grace period', async () => {
  const context = await loadContext({ cached: createExpiredCache(1) });
  await reconcileEntitlement(context);

  expect(getEntitlement(context).tier).toBe('free');
});
