import { formatPeriod } from '../calendar/period';
import { type Entitlement, includesProduct } from './entitlement';
import { findPlan, type Plan, PLAN_NAMES, type Product } from './product';

const BILLING_UNITS = { monthly: 'month', annual: 'year' } as const;
/** Keeps an exact 20%, computed as 19.999…, from rounding down to 19. */
const ROUNDING_TOLERANCE = 1e-9;

/** A product as the Paywall presents it to one user. */
export interface Offer {
  productId: string;
  name: string;
  priceLabel: string;
  caption: string;
  /** False for the current plan and those below it. Manage subscription handles a downgrade. */
  isUpgrade: boolean;
  actionLabel: string;
  terms: string;
  /** True if the user must cancel a subscription themselves after this purchase. */
  requiresCancellation: boolean;
}

/** Rounds down, so that the saving is never overstated. */
function getAnnualSavingPercent(annual: Product, products: Product[]): number {
  const monthly = products.find(({ plan }) => plan === 'monthly');
  if (!monthly) return 0;
  return Math.floor(100 * (1 - annual.price / (12 * monthly.price)) + ROUNDING_TOLERANCE);
}

function getCaption(product: Product, products: Product[], currentPlan: Plan | null): string {
  const { plan, freeTrial } = product;
  if (plan === currentPlan) return 'Current plan';
  if (plan === 'lifetime') return 'Pay once';
  if (freeTrial) return `First ${formatPeriod(freeTrial).replace(/^1 /, '')} free`;
  const savingPercent = plan === 'annual' ? getAnnualSavingPercent(product, products) : 0;
  return savingPercent > 0 ? `Save ${savingPercent}%` : 'Cancel any time';
}

function getActionLabel({ plan, freeTrial }: Product, currentPlan: Plan | null): string {
  if (plan === 'lifetime') return 'Buy lifetime';
  if (freeTrial) return 'Start free trial';
  return currentPlan ? `Switch to ${plan}` : 'Subscribe';
}

function getTerms({ plan, displayPrice, freeTrial }: Product, willRenew: boolean): string {
  if (plan === 'lifetime') {
    const renewal = willRenew
      ? 'Your subscription keeps renewing until you cancel it in Settings.'
      : 'Yours to keep, with no subscription and nothing to renew.';
    return `One payment of ${displayPrice}. ${renewal}`;
  }
  const trial = freeTrial ? `${formatPeriod(freeTrial)} free, then ` : '';
  const price = `${displayPrice} a ${BILLING_UNITS[plan]}`;
  return `${trial}${price}. Renews automatically. Cancel any time in Settings.`;
}

export function createOffers(products: Product[], entitlement: Entitlement): Offer[] {
  const currentPlan = entitlement.active ? findPlan(entitlement.productId) : null;
  return products.map((product) => {
    const { id, plan, displayPrice } = product;
    return {
      productId: id,
      name: PLAN_NAMES[plan],
      priceLabel: plan === 'lifetime' ? displayPrice : `${displayPrice} / ${BILLING_UNITS[plan]}`,
      caption: getCaption(product, products, currentPlan),
      isUpgrade: !includesProduct(entitlement, id),
      actionLabel: getActionLabel(product, currentPlan),
      terms: getTerms(product, entitlement.willRenew),
      requiresCancellation: plan === 'lifetime' && entitlement.willRenew,
    };
  });
}
