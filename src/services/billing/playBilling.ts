import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import {
  type PendingPurchase,
  PLANS,
  type Product,
  PRODUCT_IDS,
  type Purchase,
} from '@/domain/billing/product';
import { addPeriod, type Period } from '@/domain/calendar/period';

import type {
  PlayBillingFlowOptions,
  PlayBillingModule,
  PlayPurchase,
} from '../../../modules/native-billing';
import type { BillingService, PurchaseResult } from '../billing.service';
import type { LoggerService } from '../logger.service';
import { OfflineError } from './errors';
import { convertProductDetails, getFreeTrial, getProductType, selectOffer } from './playProducts';
import { convertPurchase } from './playPurchases';

const MANAGE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

interface Dependencies {
  client: PlayBillingModule;
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;
  openUrl: (url: string) => Promise<void>;
  logError: LoggerService['logError'];
}

function getTrialStorageKey({ purchaseTime }: PlayPurchase): string {
  return `playTrialEndsAt:${purchaseTime}`;
}

export function createPlayBilling({
  client,
  storage,
  openUrl,
  logError,
}: Dependencies): BillingService {
  /** A Play purchase has no trial flag, so the end of the trial is recorded at sign-up. */
  async function recordTrial(playPurchase: PlayPurchase, freeTrial: Period | null): Promise<void> {
    if (freeTrial === null) return;
    const trialEndsAt = addPeriod(playPurchase.purchaseTime, freeTrial);
    try {
      await storage.setItem(getTrialStorageKey(playPurchase), String(trialEndsAt));
    } catch (error) {
      // The purchase is complete. Without the record it is reported as monthly instead of trial.
      logError('recordTrial', error);
    }
  }

  async function readTrialEnd(playPurchase: PlayPurchase): Promise<number | null> {
    try {
      const trialEndsAt = Number(await storage.getItem(getTrialStorageKey(playPurchase)));
      return trialEndsAt > playPurchase.purchaseTime ? trialEndsAt : null;
    } catch (error) {
      // A storage error must not reject a purchase that Play has already charged.
      logError('readTrialEnd', error);
      return null;
    }
  }

  async function acknowledgePurchase(playPurchase: PlayPurchase): Promise<void> {
    if (playPurchase.purchaseState !== 'purchased' || playPurchase.isAcknowledged) return;
    try {
      await client.acknowledgePurchase(playPurchase.purchaseToken);
    } catch (error) {
      // The user has paid, and Play allows three days. Every reconciliation retries this call.
      logError('acknowledgePurchase', error);
    }
  }

  async function processPurchase(playPurchase: PlayPurchase): Promise<Purchase | null> {
    await acknowledgePurchase(playPurchase);
    return convertPurchase(playPurchase, await readTrialEnd(playPurchase), Date.now());
  }

  async function queryOwnedPurchases(): Promise<Purchase[]> {
    const results = await Promise.all([
      client.queryPurchases('subs'),
      client.queryPurchases('inapp'),
    ]);
    const purchases = await Promise.all(results.flat().map(processPurchase));
    return purchases.filter((purchase) => purchase !== null);
  }

  /** Play bills both subscriptions unless the new purchase names the one that it replaces. */
  async function findReplacedSubscription(
    newProductId: string,
  ): Promise<PlayBillingFlowOptions['replacedSubscription']> {
    if (getProductType(newProductId) !== 'subs') return undefined;
    const subscriptions = await client.queryPurchases('subs');
    for (const { productIds, purchaseState, purchaseToken } of subscriptions) {
      const productId = productIds.find((id) => id !== newProductId);
      if (productId && purchaseState === 'purchased') return { productId, purchaseToken };
    }
    return undefined;
  }

  async function assertOnline(): Promise<void> {
    if (!(await client.isOnline())) throw new OfflineError();
  }

  async function getProducts(): Promise<Product[]> {
    await assertOnline();
    const results = await Promise.all([
      client.queryProductDetails('subs', [PRODUCT_IDS.monthly, PRODUCT_IDS.annual]),
      client.queryProductDetails('inapp', [PRODUCT_IDS.lifetime]),
    ]);
    const products = PLANS.map((plan) => {
      const details = results.flat().find(({ productId }) => productId === PRODUCT_IDS[plan]);
      return details ? convertProductDetails(plan, details) : null;
    }).filter((product) => product !== null);
    if (products.length === 0) throw new Error('Play returned no product for PRODUCT_IDS');
    return products;
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const productType = getProductType(productId);
    const [details] = await client.queryProductDetails(productType, [productId]);
    if (!details) throw new Error(`Play returned no details for productId ${productId}`);

    const offer = selectOffer(details);
    const result = await client.launchBillingFlow({
      productId,
      productType,
      offerToken: offer?.offerToken,
      replacedSubscription: await findReplacedSubscription(productId),
    });
    if (result.status === 'userCancelled') return { status: 'cancelled' };

    const isNewPurchase = result.status === 'ok';
    const candidates = isNewPurchase ? result.purchases : await client.queryPurchases(productType);
    const playPurchase = candidates.find(({ productIds }) => productIds.includes(productId));
    if (!playPurchase) {
      throw new Error(`Play returned status ${result.status} without productId ${productId}`);
    }
    if (playPurchase.purchaseState === 'pending') return { status: 'pending' };

    if (isNewPurchase) await recordTrial(playPurchase, getFreeTrial(offer));
    const ownedPurchase = await processPurchase(playPurchase);
    if (!ownedPurchase) {
      throw new Error(`Purchase of productId ${productId} is suspended or has no purchaseState`);
    }
    return { status: 'purchased', purchase: ownedPurchase };
  }

  async function getActiveEntitlements(): Promise<Purchase[]> {
    const purchases = await queryOwnedPurchases();
    // Play's offline cache can list a subscription that has ended, and its estimated expiry would
    // then advance forever. `getProducts` rejects offline, so the grace period applies instead.
    if (purchases.some(({ expiresAt }) => expiresAt !== null)) await getProducts();
    return purchases;
  }

  async function isPurchasePending({ productId }: PendingPurchase): Promise<boolean> {
    await assertOnline();
    const playPurchases = await client.queryPurchases(getProductType(productId));
    return playPurchases.some(
      ({ productIds, purchaseState }) =>
        purchaseState === 'pending' && productIds.includes(productId),
    );
  }

  async function restore(): Promise<Purchase[]> {
    // Rejects offline, where an empty cache would otherwise read as "no purchases".
    await getProducts();
    return queryOwnedPurchases();
  }

  function addChangeListener(listener: () => void): () => void {
    const subscription = client.addListener('onPurchasesUpdated', listener);
    return () => subscription.remove();
  }

  return {
    getProducts,
    purchase,
    restore,
    getActiveEntitlements,
    // Play keeps no record of an ended purchase, so its absence online is the only evidence.
    hasPurchaseEnded: async () => true,
    isPurchasePending,
    openManageSubscriptions: () => openUrl(MANAGE_SUBSCRIPTIONS_URL),
    addChangeListener,
  };
}
