import type { PendingPurchase, Product, Purchase } from '@/domain/billing/product';

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** `pending` awaits a parent's approval or a cash payment, and completes as a change event. */
  | { status: 'pending' | 'cancelled' | 'failed' };

/**
 * The App Store or Google Play. Every method rejects on a billing error, so that an error never
 * reads as "no purchases".
 */
export interface BillingService {
  /** Rejects offline, so success also shows that billing is reachable. Never empty. */
  getProducts(): Promise<Product[]>;
  /** Presents the payment sheet and resolves when it closes. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt for sign-in. Rejects with `RestoreCancelledError` if the user dismisses it. */
  restore(): Promise<Purchase[]>;
  /** Never prompts. Offline, the answer may come from the system's cache. */
  getActiveEntitlements(): Promise<Purchase[]>;
  /** Confirms that a product missing from `getActiveEntitlements` has expired or was refunded. */
  hasPurchaseEnded(productId: string): Promise<boolean>;
  /** False once the purchase can no longer complete. */
  isPurchasePending(pendingPurchase: PendingPurchase): Promise<boolean>;
  openManageSubscriptions(): Promise<void>;
  /** Reports changes made outside `purchase`. Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
}
