import { PLANS, type Product, PRODUCT_IDS, type Purchase } from '@/domain/billing/product';
import type { Period } from '@/domain/calendar/period';

import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '../../../modules/native-billing';
import type { BillingService, PurchaseResult } from '../billing.service';
import { OfflineError, RestoreCancelledError } from './errors';

/** Apple discards an Ask to Buy request after this time. StoreKit reports no refusal. */
const APPROVAL_TIMEOUT_MS = 24 * 60 * 60 * 1000;

function getFreeTrial(product: StoreKitProduct): Period | null {
  // StoreKit returns the offer to every user, and reports eligibility even when no offer exists.
  const offer = product.isEligibleForIntroOffer ? product.introductoryOffer : undefined;
  if (!offer?.isFreeTrial || offer.periodUnit === 'unknown') return null;
  return { unit: offer.periodUnit, count: offer.periodValue };
}

/** Ignores `expirationDate`, which is in the past throughout Apple's billing grace period. */
function isEntitled(transaction: StoreKitTransaction): boolean {
  const { isVerified, isUpgraded, revocationDate } = transaction;
  return isVerified && !isUpgraded && revocationDate === undefined;
}

function convertTransaction(transaction: StoreKitTransaction): Purchase {
  const expiresAt = transaction.gracePeriodExpirationDate ?? transaction.expirationDate ?? null;
  return {
    productId: transaction.productId,
    isTrial: transaction.isFreeTrial,
    expiresAt,
    hasExactExpiry: true,
    // Renewal info can be missing offline. Assuming renewal keeps a subscriber's widget unlocked.
    willRenew: expiresAt !== null && (transaction.willAutoRenew ?? true),
  };
}

export function createAppStoreBilling(storeKit: StoreKitModule): BillingService {
  async function getProducts(): Promise<Product[]> {
    if (!(await storeKit.isOnline())) throw new OfflineError();
    const storeKitProducts = await storeKit.getProducts(Object.values(PRODUCT_IDS));
    const products = PLANS.flatMap((plan): Product[] => {
      const product = storeKitProducts.find(({ id }) => id === PRODUCT_IDS[plan]);
      if (!product) return [];
      const { id, displayPrice, price } = product;
      return [{ id, plan, displayPrice, price, freeTrial: getFreeTrial(product) }];
    });
    if (products.length === 0) throw new Error('StoreKit returned no product for PRODUCT_IDS');
    return products;
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const result = await storeKit.purchase(productId);
    if (result.status === 'userCancelled') return { status: 'cancelled' };
    if (result.status === 'pending') return { status: 'pending' };
    if (result.status !== 'success') {
      throw new Error(`StoreKit returned status ${result.status} for productId ${productId}`);
    }
    if (!isEntitled(result.transaction)) {
      throw new Error(`Transaction of productId ${productId} is unverified, upgraded or revoked`);
    }

    await storeKit.finishTransaction(result.transaction.id);
    return { status: 'purchased', purchase: convertTransaction(result.transaction) };
  }

  /** Renewals and Ask to Buy approvals are redelivered at every launch until they are finished. */
  async function finishVerifiedTransactions(): Promise<void> {
    for (const transaction of await storeKit.getUnfinishedTransactions()) {
      if (transaction.isVerified) await storeKit.finishTransaction(transaction.id);
    }
  }

  async function getActiveEntitlements(): Promise<Purchase[]> {
    await finishVerifiedTransactions();
    const transactions = await storeKit.getCurrentEntitlements();
    return transactions.filter(isEntitled).map(convertTransaction);
  }

  /** `currentEntitlements` is sometimes empty for a valid purchase, so absence proves nothing. */
  async function hasPurchaseEnded(productId: string): Promise<boolean> {
    const transaction = await storeKit.getLatestTransaction(productId);
    if (!transaction) return false;
    const { isUpgraded, revocationDate } = transaction;
    const { expiresAt } = convertTransaction(transaction);
    const hasExpired = expiresAt !== null && expiresAt <= Date.now();
    return hasExpired || isUpgraded || revocationDate !== undefined;
  }

  async function restore(): Promise<Purchase[]> {
    // Rejects offline, where `AppStore.sync` reports a network failure as a cancellation.
    await getProducts();
    if ((await storeKit.sync()) === 'userCancelled') throw new RestoreCancelledError();
    return getActiveEntitlements();
  }

  function addChangeListener(listener: () => void): () => void {
    const subscription = storeKit.addListener('onTransactionUpdated', listener);
    return () => subscription.remove();
  }

  return {
    getProducts,
    purchase,
    restore,
    getActiveEntitlements,
    hasPurchaseEnded,
    isPurchasePending: async ({ startedAt }) => Date.now() < startedAt + APPROVAL_TIMEOUT_MS,
    openManageSubscriptions: () => storeKit.showManageSubscriptions(),
    addChangeListener,
  };
}
