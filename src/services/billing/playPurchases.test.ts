import { PRODUCT_IDS } from '@/domain/billing/product';

import type { PlayPurchase } from '../../../modules/native-billing';
import { convertPurchase } from './playPurchases';

function getTimestamp(date: string): number {
  return new Date(`${date}T12:00`).getTime();
}

const MONTHLY_PURCHASE: PlayPurchase = {
  productIds: [PRODUCT_IDS.monthly],
  purchaseToken: 'token',
  purchaseState: 'purchased',
  purchaseTime: getTimestamp('2027-01-31'),
  isAcknowledged: true,
  isAutoRenewing: true,
  isSuspended: false,
};
const NOW = getTimestamp('2027-02-01');

describe('convertPurchase', () => {
  test.each<[string, Partial<PlayPurchase>]>([
    ['pending', { purchaseState: 'pending' }],
    ['suspended', { isSuspended: true }],
    ['for an unknown product', { productIds: ['unknown'] }],
  ])('grants nothing for a purchase that is %s', (_description, overrides) => {
    expect(convertPurchase({ ...MONTHLY_PURCHASE, ...overrides }, null, NOW)).toBeNull();
  });

  test.each([
    ['monthly', '2027-02-01', '2027-02-28'],
    ['monthly', '2027-02-28', '2027-03-31'],
    ['annual', '2029-06-01', '2030-01-31'],
  ] as const)('estimates that %s on %s expires on %s', (plan, today, expectedDate) => {
    const playPurchase = { ...MONTHLY_PURCHASE, productIds: [PRODUCT_IDS[plan]] };

    const purchase = convertPurchase(playPurchase, null, getTimestamp(today));

    expect(purchase?.expiresAt).toBe(getTimestamp(expectedDate));
  });

  test('expires a trial at its recorded end', () => {
    const trialEndsAt = getTimestamp('2027-02-07');

    const purchase = convertPurchase(MONTHLY_PURCHASE, trialEndsAt, NOW);

    expect(purchase).toMatchObject({ isTrial: true, expiresAt: trialEndsAt });
  });

  test('counts billing periods from the end of the trial', () => {
    const trialEndsAt = getTimestamp('2027-02-07');

    const purchase = convertPurchase(MONTHLY_PURCHASE, trialEndsAt, trialEndsAt);

    expect(purchase).toMatchObject({ isTrial: false, expiresAt: getTimestamp('2027-03-07') });
  });

  test('reports that a cancelled subscription will not renew', () => {
    const playPurchase = { ...MONTHLY_PURCHASE, isAutoRenewing: false };

    expect(convertPurchase(playPurchase, null, NOW)?.willRenew).toBe(false);
  });
});
