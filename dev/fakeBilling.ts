import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Plan,
  PLANS,
  type Product,
  PRODUCT_IDS,
  type Purchase,
} from '@/domain/billing/product';
import { addPeriod, type Period } from '@/domain/calendar/period';
import type { BillingService, PurchaseResult } from '@/services/billing.service';
import { OfflineError, RestoreCancelledError } from '@/services/billing/errors';

/** `offline` and `slow` affect every request. The last three set the result of a purchase. */
export const FAKE_BILLING_STATES = [
  'online',
  'offline',
  'slow',
  'refusing',
  'cancelled',
  'pending',
] as const;

export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

/** Longer than the app's 10 s billing timeout. */
export const SLOW_RESPONSE_DELAY_MS = 15_000;

const PRICES: Record<Plan, number> = { monthly: 1.99, annual: 12.99, lifetime: 29.99 };
const FREE_TRIAL: Period = { unit: 'day', count: 7 };

/** JSON-serializable, so that the browser build can persist it. */
export interface FakeBillingData {
  state: FakeBillingState;
  purchasedProductIds: string[];
  pendingProductId: string | null;
  trialEndsAt: number | null;
  /** As on the App Store and Play, only a user who has never subscribed is offered the trial. */
  hasSubscribed: boolean;
}

export interface FakeBillingOptions {
  purchased?: Plan;
  state?: FakeBillingState;
}

export interface FakeBilling extends BillingService {
  store: StoreApi<FakeBillingData>;
  setState(state: FakeBillingState): void;
  /** Resets the account so that it owns only `plan`, without a trial. Null is a new account. */
  setPurchased(plan: Plan | null): void;
  expireSubscription(): void;
  approvePending(): void;
  declinePending(): void;
}

/** Returns the highest plan that the account owns. */
export function selectPurchasedPlan({ purchasedProductIds }: FakeBillingData): Plan | null {
  return PLANS.findLast((plan) => purchasedProductIds.includes(PRODUCT_IDS[plan])) ?? null;
}

function createAccount(plan: Plan | null): Omit<FakeBillingData, 'state'> {
  return {
    purchasedProductIds: plan ? [PRODUCT_IDS[plan]] : [],
    pendingProductId: null,
    trialEndsAt: null,
    hasSubscribed: plan === 'monthly' || plan === 'annual',
  };
}

function isLifetime(productId: string): boolean {
  return productId === PRODUCT_IDS.lifetime;
}

function isTrialOffered(data: FakeBillingData, productId: string): boolean {
  return productId === PRODUCT_IDS.monthly && !data.hasSubscribed;
}

/** A subscription replaces the previous subscription. The lifetime product replaces nothing. */
function addPurchase(data: FakeBillingData, productId: string): Partial<FakeBillingData> {
  if (isLifetime(productId)) {
    return { purchasedProductIds: [...data.purchasedProductIds, productId] };
  }
  return {
    purchasedProductIds: [...data.purchasedProductIds.filter(isLifetime), productId],
    trialEndsAt: isTrialOffered(data, productId) ? addPeriod(Date.now(), FREE_TRIAL) : null,
    hasSubscribed: true,
  };
}

/** A subscription renews until `expireSubscription`, so its expiry is always in the future. */
function getPurchase({ trialEndsAt }: FakeBillingData, productId: string): Purchase {
  if (isLifetime(productId)) {
    return { productId, isTrial: false, expiresAt: null, hasExactExpiry: true, willRenew: false };
  }
  const now = Date.now();
  const isTrial = trialEndsAt !== null && now < trialEndsAt;
  const unit = productId === PRODUCT_IDS.annual ? 'year' : 'month';
  const expiresAt = isTrial ? trialEndsAt : addPeriod(now, { unit, count: 1 });
  return { productId, isTrial, expiresAt, hasExactExpiry: true, willRenew: true };
}

function listPurchases(data: FakeBillingData): Purchase[] {
  return data.purchasedProductIds.map((productId) => getPurchase(data, productId));
}

function listProducts(data: FakeBillingData): Product[] {
  return PLANS.map((plan) => ({
    id: PRODUCT_IDS[plan],
    plan,
    displayPrice: `$${PRICES[plan]}`,
    price: PRICES[plan],
    freeTrial: isTrialOffered(data, PRODUCT_IDS[plan]) ? FREE_TRIAL : null,
  }));
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const store = createStore<FakeBillingData>()(() => ({
    state: options.state ?? 'online',
    ...createAccount(options.purchased ?? null),
  }));
  const listeners = new Set<() => void>();

  function applyExternalChange(change: Partial<FakeBillingData>): void {
    store.setState(change);
    listeners.forEach((listener) => listener());
  }

  /** Resolves with the data at the time of the request, so a slow response can be stale. */
  async function sendRequest(): Promise<FakeBillingData> {
    const data = store.getState();
    if (data.state === 'offline') throw new OfflineError();
    if (data.state === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    }
    return data;
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const { state } = await sendRequest();
    if (state === 'refusing') return { status: 'failed' };
    if (state === 'cancelled') return { status: 'cancelled' };
    if (state === 'pending') {
      store.setState({ pendingProductId: productId });
      return { status: 'pending' };
    }
    store.setState((data) => addPurchase(data, productId));
    return { status: 'purchased', purchase: getPurchase(store.getState(), productId) };
  }

  async function restore(): Promise<Purchase[]> {
    const data = await sendRequest();
    if (data.state === 'cancelled') throw new RestoreCancelledError();
    return listPurchases(data);
  }

  function addChangeListener(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function expireSubscription(): void {
    const purchasedProductIds = store.getState().purchasedProductIds.filter(isLifetime);
    applyExternalChange({ purchasedProductIds, trialEndsAt: null });
  }

  function approvePending(): void {
    const data = store.getState();
    if (data.pendingProductId === null) return;
    applyExternalChange({ ...addPurchase(data, data.pendingProductId), pendingProductId: null });
  }

  return {
    getProducts: async () => listProducts(await sendRequest()),
    purchase,
    restore,
    getActiveEntitlements: async () => listPurchases(await sendRequest()),
    hasPurchaseEnded: async (productId) =>
      !(await sendRequest()).purchasedProductIds.includes(productId),
    isPurchasePending: async ({ productId }) =>
      (await sendRequest()).pendingProductId === productId,
    openManageSubscriptions: async () => void (await sendRequest()),
    addChangeListener,
    store,
    setState: (state) => store.setState({ state }),
    setPurchased: (plan) => applyExternalChange(createAccount(plan)),
    expireSubscription,
    approvePending,
    declinePending: () => applyExternalChange({ pendingProductId: null }),
  };
}
