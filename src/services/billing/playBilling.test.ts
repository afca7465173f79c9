import { PRODUCT_IDS } from '@/domain/billing/product';

import type {
  PlayBillingModule,
  PlayOffer,
  PlayProductDetails,
  PlayPurchase,
} from '../../../modules/native-billing';
import type { BillingService } from '../billing.service';
import { OfflineError } from './errors';
import { createPlayBilling } from './playBilling';
import { getProductType } from './playProducts';

const PAID_PHASE = { formattedPrice: '£1.99', priceAmountMicros: 1_990_000, billingPeriod: 'P1M' };
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P1W' };
const BASE_PLAN: PlayOffer = { offerId: null, offerToken: 'base', pricingPhases: [PAID_PHASE] };
const TRIAL_OFFER = { offerId: 'x', offerToken: 'trial', pricingPhases: [FREE_PHASE, PAID_PHASE] };
const CATALOG: PlayProductDetails[] = [
  {
    productId: PRODUCT_IDS.monthly,
    oneTimePrice: null,
    subscriptionOffers: [BASE_PLAN, TRIAL_OFFER],
  },
  { productId: PRODUCT_IDS.annual, oneTimePrice: null, subscriptionOffers: [BASE_PLAN] },
  { productId: PRODUCT_IDS.lifetime, oneTimePrice: PAID_PHASE, subscriptionOffers: [] },
];

let client: jest.Mocked<PlayBillingModule>;
let billing: BillingService;
let logError: jest.Mock;

function createPurchase(productId: string, overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: [productId],
    purchaseToken: 'token',
    purchaseState: 'purchased',
    purchaseTime: Date.now(),
    isAcknowledged: false,
    isAutoRenewing: true,
    isSuspended: false,
    ...overrides,
  };
}

function setOwnedPurchase(purchase: PlayPurchase): void {
  client.queryPurchases.mockImplementation((type) =>
    Promise.resolve(purchase.productIds.map(getProductType).includes(type) ? [purchase] : []),
  );
}

function setFlowPurchase(purchase: PlayPurchase): void {
  client.launchBillingFlow.mockResolvedValue({ status: 'ok', purchases: [purchase] });
}

beforeEach(() => {
  const items = new Map<string, string>();
  logError = jest.fn();
  client = {
    isOnline: jest.fn().mockResolvedValue(true),
    queryProductDetails: jest.fn((_type, productIds) =>
      Promise.resolve(CATALOG.filter(({ productId }) => productIds.includes(productId))),
    ),
    queryPurchases: jest.fn().mockResolvedValue([]),
    launchBillingFlow: jest.fn().mockResolvedValue({ status: 'userCancelled', purchases: [] }),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  billing = createPlayBilling({
    client,
    storage: {
      getItem: (key) => Promise.resolve(items.get(key) ?? null),
      setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    },
    openUrl: jest.fn(),
    logError,
  });
});

describe('getProducts', () => {
  test('returns the recurring price of each product, and the trial separately', async () => {
    await expect(billing.getProducts()).resolves.toMatchObject([
      { plan: 'monthly', displayPrice: '£1.99', price: 1.99, freeTrial: { unit: 'day', count: 7 } },
      { plan: 'annual', freeTrial: null },
      { plan: 'lifetime', freeTrial: null },
    ]);
  });

  test('rejects an empty response', async () => {
    client.queryProductDetails.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('no product');
  });
});

describe('purchase', () => {
  test('selects the trial offer over the base plan', async () => {
    await billing.purchase(PRODUCT_IDS.monthly);

    expect(client.launchBillingFlow.mock.lastCall?.[0].offerToken).toBe('trial');
  });

  test('replaces the monthly subscription with the annual one', async () => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.monthly));

    await billing.purchase(PRODUCT_IDS.annual);

    expect(client.launchBillingFlow.mock.lastCall?.[0].replacedSubscription).toEqual({
      productId: PRODUCT_IDS.monthly,
      purchaseToken: 'token',
    });
  });

  test('replaces a suspended subscription', async () => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.monthly, { isSuspended: true }));

    await billing.purchase(PRODUCT_IDS.annual);

    expect(client.launchBillingFlow.mock.lastCall?.[0].replacedSubscription).toEqual({
      productId: PRODUCT_IDS.monthly,
      purchaseToken: 'token',
    });
  });

  test('buys the lifetime product without an offer or a replacement', async () => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.monthly));

    await billing.purchase(PRODUCT_IDS.lifetime);

    expect(client.launchBillingFlow).toHaveBeenCalledWith({
      productId: PRODUCT_IDS.lifetime,
      productType: 'inapp',
    });
  });

  test('maps userCancelled to cancelled', async () => {
    await expect(billing.purchase(PRODUCT_IDS.annual)).resolves.toEqual({ status: 'cancelled' });
  });

  test('rejects a successful flow that lacks the product', async () => {
    client.launchBillingFlow.mockResolvedValue({ status: 'ok', purchases: [] });

    await expect(billing.purchase(PRODUCT_IDS.annual)).rejects.toThrow(PRODUCT_IDS.annual);
  });

  test('acknowledges a completed purchase', async () => {
    setFlowPurchase(createPurchase(PRODUCT_IDS.annual));

    await billing.purchase(PRODUCT_IDS.annual);

    expect(client.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('grants a purchase whose acknowledgement fails', async () => {
    setFlowPurchase(createPurchase(PRODUCT_IDS.annual));
    client.acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));

    expect((await billing.purchase(PRODUCT_IDS.annual)).status).toBe('purchased');
  });

  test('logs a failed acknowledgement', async () => {
    setFlowPurchase(createPurchase(PRODUCT_IDS.annual));
    client.acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));

    await billing.purchase(PRODUCT_IDS.annual);

    expect(logError).toHaveBeenCalledWith('acknowledgePurchase', new Error('NETWORK_ERROR'));
  });

  test('grants a purchase when the trial record is unreadable', async () => {
    setFlowPurchase(createPurchase(PRODUCT_IDS.lifetime));
    const getItem = jest.fn().mockRejectedValue(new Error('SQLITE_CORRUPT'));
    const storage = { getItem, setItem: jest.fn() };
    billing = createPlayBilling({ client, storage, openUrl: jest.fn(), logError });

    expect((await billing.purchase(PRODUCT_IDS.lifetime)).status).toBe('purchased');
  });

  test('reports a pending purchase without acknowledging it', async () => {
    setFlowPurchase(createPurchase(PRODUCT_IDS.lifetime, { purchaseState: 'pending' }));

    await expect(billing.purchase(PRODUCT_IDS.lifetime)).resolves.toEqual({ status: 'pending' });
    expect(client.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('grants a product that the account already owns', async () => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.lifetime));
    client.launchBillingFlow.mockResolvedValue({ status: 'itemAlreadyOwned', purchases: [] });

    expect((await billing.purchase(PRODUCT_IDS.lifetime)).status).toBe('purchased');
  });

  test('records the trial for later queries', async () => {
    const playPurchase = createPurchase(PRODUCT_IDS.monthly);
    setFlowPurchase(playPurchase);

    await billing.purchase(PRODUCT_IDS.monthly);
    setOwnedPurchase(playPurchase);

    await expect(billing.getActiveEntitlements()).resolves.toMatchObject([{ isTrial: true }]);
  });
});

describe('getActiveEntitlements', () => {
  test.each([
    [false, 1],
    [true, 0],
  ])('with isAcknowledged %s acknowledges %i times', async (isAcknowledged, expectedCount) => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.lifetime, { isAcknowledged }));

    await billing.getActiveEntitlements();

    expect(client.acknowledgePurchase).toHaveBeenCalledTimes(expectedCount);
  });

  test('rejects when the query for one product type fails', async () => {
    client.queryPurchases.mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));

    await expect(billing.getActiveEntitlements()).rejects.toThrow('SERVICE_UNAVAILABLE');
  });
});

describe('isPurchasePending', () => {
  const pendingPurchase = { productId: PRODUCT_IDS.lifetime, startedAt: 0 };

  test('is true while Play lists the purchase as pending', async () => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.lifetime, { purchaseState: 'pending' }));

    await expect(billing.isPurchasePending(pendingPurchase)).resolves.toBe(true);
  });

  test('is false once Play has cancelled the purchase', async () => {
    await expect(billing.isPurchasePending(pendingPurchase)).resolves.toBe(false);
  });
});

describe('offline, where Play answers every query from its cache', () => {
  beforeEach(() => {
    client.isOnline.mockResolvedValue(false);
  });

  test('rejects the product query', async () => {
    await expect(billing.getProducts()).rejects.toThrow(OfflineError);
  });

  test('does not extend a subscription from the Play cache', async () => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.monthly));

    await expect(billing.getActiveEntitlements()).rejects.toThrow(OfflineError);
  });

  test('accepts the lifetime product from the Play cache', async () => {
    setOwnedPurchase(createPurchase(PRODUCT_IDS.lifetime));

    await expect(billing.getActiveEntitlements()).resolves.toHaveLength(1);
  });

  test('rejects a restore instead of reporting no purchases', async () => {
    await expect(billing.restore()).rejects.toThrow(OfflineError);
  });
});
