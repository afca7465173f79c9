import {
  applyBillingReport,
  applyOfflineGrace,
  deriveEntitlement,
  type Entitlement,
  requiresReachableBilling,
} from './entitlement';
import { type Plan, PRODUCT_IDS, type Purchase } from './product';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW = Date.UTC(2027, 2, 1);
const EXPIRES_AT = NOW + 30 * DAY_MS;

function createPurchase(plan: Plan, overrides: Partial<Purchase> = {}): Purchase {
  const willRenew = plan !== 'lifetime';
  const expiresAt = willRenew ? EXPIRES_AT : null;
  return { productId: PRODUCT_IDS[plan], isTrial: false, expiresAt, willRenew, ...overrides };
}

function createEntitlement(...plans: Plan[]): Entitlement {
  const purchases = plans.map((plan) => createPurchase(plan));
  return deriveEntitlement(purchases, NOW);
}

describe('deriveEntitlement', () => {
  test('is free without a purchase', () => {
    expect(deriveEntitlement([], NOW)).toMatchObject({ tier: 'free', active: false });
  });

  test('copies the expiry and renewal state of a subscription', () => {
    expect(deriveEntitlement([createPurchase('annual', { willRenew: false })], NOW)).toMatchObject({
      tier: 'annual',
      active: true,
      expiresAt: EXPIRES_AT,
      productId: PRODUCT_IDS.annual,
      lastVerifiedAt: NOW,
      willRenew: false,
    });
  });

  test.each([
    ['lifetime', createPurchase('lifetime'), createPurchase('annual')],
    ['annual', createPurchase('annual'), createPurchase('monthly')],
    ['monthly', createPurchase('monthly'), createPurchase('monthly', { isTrial: true })],
  ])('ranks %s above the next tier in either order', (expectedTier, higher, lower) => {
    expect(deriveEntitlement([higher, lower], NOW).tier).toBe(expectedTier);
    expect(deriveEntitlement([lower, higher], NOW).tier).toBe(expectedTier);
  });

  test.each([true, false])(
    'lifetime beside a subscription has its willRenew of %s',
    (willRenew) => {
      const purchases = [createPurchase('lifetime'), createPurchase('monthly', { willRenew })];

      expect(deriveEntitlement(purchases, NOW)).toMatchObject({ tier: 'lifetime', willRenew });
    },
  );

  test('ignores an unknown product id', () => {
    const purchase = createPurchase('monthly', { productId: 'unknown' });

    expect(deriveEntitlement([purchase], NOW).active).toBe(false);
  });
});

describe('applyOfflineGrace', () => {
  test('keeps a subscription until the last millisecond of the third day', () => {
    const monthly = createEntitlement('monthly');

    expect(applyOfflineGrace(monthly, EXPIRES_AT + 3 * DAY_MS - 1)).toBe(monthly);
  });

  test('drops a subscription exactly three days after its expiry', () => {
    const entitlement = applyOfflineGrace(createEntitlement('monthly'), EXPIRES_AT + 3 * DAY_MS);

    expect(entitlement).toMatchObject({ tier: 'free', active: false, expiresAt: null });
  });

  test('never drops the lifetime product', () => {
    const lifetime = createEntitlement('lifetime');

    expect(applyOfflineGrace(lifetime, NOW + 36_500 * DAY_MS)).toBe(lifetime);
  });
});

describe('requiresReachableBilling', () => {
  const free = createEntitlement();
  const monthly = createEntitlement('monthly');

  test.each([
    ['a downgrade', true, monthly, free, NOW],
    ['a subscription reported after its expiry', true, monthly, monthly, EXPIRES_AT],
    ['an upgrade', false, free, monthly, NOW],
    ['an unchanged subscription', false, monthly, monthly, NOW],
    ['a free user', false, free, free, NOW],
  ])('for %s is %s', (_description, expected, cached, reported, now) => {
    expect(requiresReachableBilling(cached, reported, now)).toBe(expected);
  });
});

describe('applyBillingReport', () => {
  test('keeps the id of the product that lapsed', () => {
    expect(applyBillingReport(createEntitlement('annual'), createEntitlement())).toMatchObject({
      tier: 'free',
      productId: PRODUCT_IDS.annual,
    });
  });
});
