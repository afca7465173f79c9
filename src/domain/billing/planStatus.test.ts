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
