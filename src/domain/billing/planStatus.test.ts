import { FREE_ENTITLEMENT } from './entitlement';
import { getPlanStatus } from './planStatus';
import { PRODUCT_IDS } from './product';

test.each([
  ['free', 'Free'],
  ['trial', 'Free trial, active'],
  ['monthly', 'Monthly, active'],
  ['annual', 'Annual, active'],
  ['lifetime', 'Lifetime, active'],
] as const)('the tier %s reads "%s"', (tier, expectedTitle) => {
  expect(getPlanStatus({ ...FREE_ENTITLEMENT, tier }).title).toBe(expectedTitle);
});

test('the free tier names a plan that has ended', () => {
  const { description } = getPlanStatus({ ...FREE_ENTITLEMENT, productId: PRODUCT_IDS.monthly });

  expect(description).toBe('Your monthly plan has ended. Every entry is kept.');
});

test.each([
  [true, true, 'Your monthly plan starts when the trial ends on January 17, 2027.'],
  [false, true, 'Your monthly plan starts when the trial ends.'],
  [true, false, "Won't renew. Everything stays unlocked until January 17, 2027."],
  [false, false, "Won't renew. Everything stays unlocked until this period ends."],
])(
  'a trial with hasExactExpiry %s and willRenew %s reads "%s"',
  (hasExactExpiry, willRenew, expected) => {
    const expiresAt = new Date(2027, 0, 17, 23, 30).getTime();
    const terms = { productId: PRODUCT_IDS.monthly, expiresAt, hasExactExpiry, willRenew };

    expect(getPlanStatus({ ...FREE_ENTITLEMENT, ...terms, tier: 'trial' }).description).toBe(
      expected,
    );
  },
);
