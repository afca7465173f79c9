import { PRODUCT_IDS } from '@/domain/billing/product';

import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '../../../modules/native-billing';
import type { BillingService } from '../billing.service';
import { createAppStoreBilling } from './appStoreBilling';
import { OfflineError, RestoreCancelledError } from './errors';

const DAY_MS = 24 * 60 * 60 * 1000;

const MONTHLY_PRODUCT: StoreKitProduct = {
  id: PRODUCT_IDS.monthly,
  displayPrice: '1,99 €',
  price: 1.99,
  introductoryOffer: { isFreeTrial: true, periodUnit: 'week', periodValue: 1 },
  isEligibleForIntroOffer: true,
};

const MONTHLY_TRANSACTION: StoreKitTransaction = {
  id: '2000000001',
  productId: PRODUCT_IDS.monthly,
  isVerified: true,
  isUpgraded: false,
  isFreeTrial: false,
  expirationDate: 5000,
  willAutoRenew: true,
};

let storeKit: jest.Mocked<StoreKitModule>;
let billing: BillingService;

function setCurrentTransaction(overrides: Partial<StoreKitTransaction>): void {
  storeKit.getCurrentEntitlements.mockResolvedValue([{ ...MONTHLY_TRANSACTION, ...overrides }]);
}

beforeEach(() => {
  storeKit = {
    isOnline: jest.fn().mockResolvedValue(true),
    getLatestTransaction: jest.fn().mockResolvedValue(null),
    getProducts: jest.fn().mockResolvedValue([MONTHLY_PRODUCT]),
    purchase: jest.fn().mockResolvedValue({ status: 'success', transaction: MONTHLY_TRANSACTION }),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    sync: jest.fn().mockResolvedValue('success'),
    showManageSubscriptions: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  billing = createAppStoreBilling(storeKit);
});

describe('getProducts', () => {
  test('returns the localized price and the trial of an eligible user', async () => {
    await expect(billing.getProducts()).resolves.toMatchObject([
      { plan: 'monthly', displayPrice: '1,99 €', freeTrial: { unit: 'week', count: 1 } },
    ]);
  });

  test.each<[string, Partial<StoreKitProduct>]>([
    ['the user is not eligible', { isEligibleForIntroOffer: false }],
    ['the product has no offer', { introductoryOffer: undefined }],
    [
      'the offer is a discount',
      { introductoryOffer: { isFreeTrial: false, periodUnit: 'month', periodValue: 1 } },
    ],
  ])('has no trial when %s', async (_description, overrides) => {
    storeKit.getProducts.mockResolvedValue([{ ...MONTHLY_PRODUCT, ...overrides }]);

    await expect(billing.getProducts()).resolves.toMatchObject([{ freeTrial: null }]);
  });

  test('sorts the products into display order', async () => {
    const lifetimeProduct = { ...MONTHLY_PRODUCT, id: PRODUCT_IDS.lifetime };
    storeKit.getProducts.mockResolvedValue([lifetimeProduct, MONTHLY_PRODUCT]);

    const products = await billing.getProducts();

    expect(products.map(({ plan }) => plan)).toEqual(['monthly', 'lifetime']);
  });

  test('rejects offline, although StoreKit has the products in its cache', async () => {
    storeKit.isOnline.mockResolvedValue(false);

    await expect(billing.getProducts()).rejects.toThrow(OfflineError);
  });

  test('rejects an empty response', async () => {
    storeKit.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('no product');
  });
});

describe('purchase', () => {
  test('grants a verified transaction', async () => {
    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toMatchObject({
      status: 'purchased',
      purchase: { productId: PRODUCT_IDS.monthly, expiresAt: 5000, willRenew: true },
    });
  });

  test('finishes a verified transaction', async () => {
    await billing.purchase(PRODUCT_IDS.monthly);

    expect(storeKit.finishTransaction).toHaveBeenCalledWith(MONTHLY_TRANSACTION.id);
  });

  test('rejects an unverified transaction', async () => {
    const transaction = { ...MONTHLY_TRANSACTION, isVerified: false };
    storeKit.purchase.mockResolvedValue({ status: 'success', transaction });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('unverified');
  });

  test('rejects an unknown status', async () => {
    storeKit.purchase.mockResolvedValue({ status: 'unknown' });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('status unknown');
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
  ] as const)('maps %s to %s', async (storeKitStatus, status) => {
    storeKit.purchase.mockResolvedValue({ status: storeKitStatus });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual({ status });
  });
});

describe('getActiveEntitlements', () => {
  test.each<[string, Partial<StoreKitTransaction>]>([
    ['unverified', { isVerified: false }],
    ['refunded', { revocationDate: 4000 }],
    ['replaced by an upgrade', { isUpgraded: true }],
  ])('omits a transaction that is %s', async (_description, overrides) => {
    setCurrentTransaction(overrides);

    await expect(billing.getActiveEntitlements()).resolves.toEqual([]);
  });

  test('extends the expiry to the end of the billing grace period', async () => {
    setCurrentTransaction({ gracePeriodExpirationDate: 9000 });

    await expect(billing.getActiveEntitlements()).resolves.toMatchObject([{ expiresAt: 9000 }]);
  });

  test.each([
    [false, false],
    [undefined, true],
  ])('maps willAutoRenew %s to willRenew %s', async (willAutoRenew, willRenew) => {
    setCurrentTransaction({ willAutoRenew });

    await expect(billing.getActiveEntitlements()).resolves.toMatchObject([{ willRenew }]);
  });

  test('finishes only the verified unfinished transactions', async () => {
    const unverified = { ...MONTHLY_TRANSACTION, id: '7', isVerified: false };
    storeKit.getUnfinishedTransactions.mockResolvedValue([unverified, MONTHLY_TRANSACTION]);

    await billing.getActiveEntitlements();

    expect(storeKit.finishTransaction.mock.calls).toEqual([[MONTHLY_TRANSACTION.id]]);
  });

  test('never prompts for sign-in', async () => {
    await billing.getActiveEntitlements();

    expect(storeKit.sync).not.toHaveBeenCalled();
  });
});

describe('hasPurchaseEnded', () => {
  const lifetime = {
    ...MONTHLY_TRANSACTION,
    productId: PRODUCT_IDS.lifetime,
    expirationDate: undefined,
  };
  const futureTime = Date.now() + DAY_MS;

  test.each([
    ['no transaction', false, null],
    ['a valid lifetime transaction', false, lifetime],
    ['a revoked lifetime transaction', true, { ...lifetime, revocationDate: 4000 }],
    ['a running subscription', false, { ...MONTHLY_TRANSACTION, expirationDate: futureTime }],
    [
      'a billing grace period',
      false,
      { ...MONTHLY_TRANSACTION, gracePeriodExpirationDate: futureTime },
    ],
    ['an expired subscription', true, MONTHLY_TRANSACTION],
  ])('for %s is %s', async (_description, expected, transaction) => {
    storeKit.getLatestTransaction.mockResolvedValue(transaction);

    await expect(billing.hasPurchaseEnded(PRODUCT_IDS.lifetime)).resolves.toBe(expected);
  });
});

test.each([
  [0.99, true],
  [1, false],
])('after %d days, isPurchasePending is %s', async (dayCount, expected) => {
  const pendingPurchase = {
    productId: PRODUCT_IDS.annual,
    startedAt: Date.now() - dayCount * DAY_MS,
  };

  await expect(billing.isPurchasePending(pendingPurchase)).resolves.toBe(expected);
});

describe('restore', () => {
  test('returns the transactions that the sync delivers', async () => {
    storeKit.sync.mockImplementation(() => {
      setCurrentTransaction({});
      return Promise.resolve('success');
    });

    await expect(billing.restore()).resolves.toMatchObject([{ productId: PRODUCT_IDS.monthly }]);
  });

  test('rejects with RestoreCancelledError when the sign-in prompt is dismissed', async () => {
    storeKit.sync.mockResolvedValue('userCancelled');

    await expect(billing.restore()).rejects.toBeInstanceOf(RestoreCancelledError);
  });

  test('reports a network failure instead of a cancellation when offline', async () => {
    storeKit.sync.mockResolvedValue('userCancelled');
    storeKit.getProducts.mockRejectedValue(new Error('networkError'));

    await expect(billing.restore()).rejects.toThrow('networkError');
  });
});
