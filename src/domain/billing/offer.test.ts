import type { Period } from '../calendar/period';
import { deriveEntitlement, type Entitlement, FREE_ENTITLEMENT } from './entitlement';
import { createOffers } from './offer';
import { type Plan, type Product, PRODUCT_IDS, type Purchase } from './product';

function createProduct(plan: Plan, price: number, freeTrial: Period | null = null): Product {
  return { id: PRODUCT_IDS[plan], plan, displayPrice: `¥${price}`, price, freeTrial };
}

function createSubscriber(plan: Plan, overrides: Partial<Purchase> = {}): Entitlement {
  const purchase = { productId: PRODUCT_IDS[plan], isTrial: false, expiresAt: 1, willRenew: true };
  return deriveEntitlement([{ ...purchase, ...overrides }], 0);
}

const MONTHLY = createProduct('monthly', 300);
const LIFETIME = createProduct('lifetime', 4500);
const PRODUCTS = [MONTHLY, createProduct('annual', 2000), LIFETIME];

describe('createOffers', () => {
  test.each([
    [1990, 'Save 44%'],
    [2880, 'Save 20%'],
    [3600, 'Cancel any time'],
    [4000, 'Cancel any time'],
  ])('captions an annual price of %i against 300 a month as "%s"', (price, expectedCaption) => {
    const offers = createOffers([MONTHLY, createProduct('annual', price)], FREE_ENTITLEMENT);

    expect(offers[1]?.caption).toBe(expectedCaption);
  });

  test.each<[Period, string]>([
    [{ unit: 'week', count: 2 }, 'First 14 days free'],
    [{ unit: 'month', count: 1 }, 'First month free'],
  ])('captions a trial of %j as "%s"', (freeTrial, expectedCaption) => {
    const [offer] = createOffers([createProduct('monthly', 300, freeTrial)], FREE_ENTITLEMENT);

    expect(offer?.caption).toBe(expectedCaption);
  });

  test.each([
    [
      'lapsed',
      { ...FREE_ENTITLEMENT, productId: PRODUCT_IDS.annual },
      ['Monthly', 'Annual', 'Lifetime'],
    ],
    ['trial', createSubscriber('monthly', { isTrial: true }), ['Annual', 'Lifetime']],
    ['annual', createSubscriber('annual'), ['Lifetime']],
  ])('offers only higher plans to the %s user', (_description, entitlement, expectedNames) => {
    const upgrades = createOffers(PRODUCTS, entitlement).filter(({ isUpgrade }) => isUpgrade);

    expect(upgrades.map(({ name }) => name)).toEqual(expectedNames);
  });

  describe.each([
    {
      product: createProduct('monthly', 300, { unit: 'week', count: 1 }),
      actionLabel: 'Start free trial',
      terms: /^7 days free, then ¥300 a month\. Renews automatically\. Cancel any time/,
    },
    {
      product: createProduct('annual', 2000),
      actionLabel: 'Subscribe',
      terms: /^¥2000 a year\. Renews automatically\. Cancel any time/,
    },
    { product: LIFETIME, actionLabel: 'Buy lifetime', terms: /^One payment of ¥4500\./ },
  ])('for the $product.plan product', ({ product, actionLabel, terms }) => {
    const [offer] = createOffers([product], FREE_ENTITLEMENT);

    test(`labels the action "${actionLabel}"`, () => {
      expect(offer?.actionLabel).toBe(actionLabel);
    });

    test('states the price and the renewal terms', () => {
      expect(offer?.terms).toMatch(terms);
    });
  });

  test.each([true, false])('sets requiresCancellation of lifetime to willRenew %s', (willRenew) => {
    const [offer] = createOffers([LIFETIME], createSubscriber('monthly', { willRenew }));

    expect(offer?.requiresCancellation).toBe(willRenew);
  });
});
