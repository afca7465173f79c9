import { ENTITLEMENT_STORAGE_KEY } from '@/actions/billing/persistEntitlement';
import { deriveEntitlement } from '@/domain/billing/entitlement';
import { type Plan, PRODUCT_IDS } from '@/domain/billing/product';

import { createFakeBilling, type FakeBillingOptions } from '../../dev/fakeBilling';
import { seedEntries } from './journal';
import { createTestServices } from './testServices';

export type TestServices = ReturnType<typeof createTestServices>;

export interface BillingScenario extends FakeBillingOptions {
  entryCount?: number;
  /** The entitlement that an earlier run of the app left in storage. */
  cached?: { plan: Plan; expiresAt: number | null };
}

export const TWO_ENTRIES = [{ note: 'First' }, { note: 'Second' }];

export async function createBillingServices({
  entryCount = 0,
  cached,
  ...billingOptions
}: BillingScenario = {}): Promise<TestServices> {
  const services = createTestServices({ billing: createFakeBilling(billingOptions) });
  await seedEntries(
    services,
    Array.from({ length: entryCount }, () => ({})),
  );
  if (cached) {
    const { plan, expiresAt } = cached;
    const willRenew = expiresAt !== null;
    const purchase = { productId: PRODUCT_IDS[plan], isTrial: false, expiresAt, willRenew };
    const json = JSON.stringify(deriveEntitlement([purchase], 0));
    await services.storage.setItem(ENTITLEMENT_STORAGE_KEY, json);
  }
  return services;
}

/** Returns the services of a phone on the lifetime plan, with one entry for each set of fields. */
export async function createJournalServices(fieldSets = [], overrides = {}): Promise<TestServices> {
  const services = await createBillingServices({
    purchased: 'lifetime',
    cached: { plan: 'lifetime', expiresAt: null },
  });
  Object.assign(services, overrides);
  await seedEntries(
    services,
    // Each photo is distinct, and the wall order is the order of `fieldSets`.
    fieldSets.map((fields, index) => ({
      angleDeg: index - 2.25,
      createdAt: 1000 - index,
      ...fields,
    })),
  );
  return services;
}
