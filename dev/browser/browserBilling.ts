import { PLANS } from '@/domain/billing/product';

import { createFakeBilling, FAKE_BILLING_STATES, type FakeBilling } from '../fakeBilling';

const STORAGE_KEY = 'browser.billing';

/** Purchases survive a reload, like a real account's. The billing state comes from the URL alone. */
export function createBrowserBilling(parameters: URLSearchParams): FakeBilling {
  const billing = createFakeBilling();
  billing.store.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  billing.store.subscribe((data) => localStorage.setItem(STORAGE_KEY, JSON.stringify(data)));

  const state = FAKE_BILLING_STATES.find((name) => name === parameters.get('billingState'));
  billing.setState(state ?? 'online');
  if (parameters.has('purchased')) {
    billing.setPurchased(PLANS.find((plan) => plan === parameters.get('purchased')) ?? null);
  }
  return billing;
}
