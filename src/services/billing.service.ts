import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import type { Product, Purchase } from '@/domain/billing/product';

import { requirePlayBillingModule, requireStoreKitModule } from '../../modules/store-billing';
import { createAppStoreBilling } from './billing/appStoreBilling';
import { createPlayBilling } from './billing/playBilling';

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** `pending` awaits a parent's approval or a cash payment, and completes as a change event. */
  | { status: 'pending' | 'cancelled' | 'failed' };

/** Every method rejects on a store error, so that an error never reads as "no purchases". */
export interface BillingService {
  /** Needs the network, so success also shows that the store is reachable. Never empty. */
  getProducts(): Promise<Product[]>;
  /** Presents the store's payment sheet and resolves when it closes. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt for sign-in. Rejects with `RestoreCancelledError` if the user dismisses it. */
  restore(): Promise<Purchase[]>;
  /** Never prompts. Offline, the answer may come from the store's own cache. */
  getActiveEntitlements(): Promise<Purchase[]>;
  openManageSubscriptions(): Promise<void>;
  /** Reports changes made outside `purchase`. Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
}

export function createBillingService(): BillingService {
  if (Platform.OS === 'ios') return createAppStoreBilling(requireStoreKitModule());
  return createPlayBilling({
    client: requirePlayBillingModule(),
    storage: AsyncStorage,
    openUrl: (url) => Linking.openURL(url),
  });
}
