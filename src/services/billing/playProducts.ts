import { type Plan, type Product, PRODUCT_IDS } from '@/domain/billing/product';
import type { Period } from '@/domain/calendar/period';

import type {
  PlayOffer,
  PlayProductDetails,
  PlayProductType,
} from '../../../modules/native-billing';

const MICROS_PER_CURRENCY_UNIT = 1_000_000;
const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

export function getProductType(productId: string): PlayProductType {
  return productId === PRODUCT_IDS.lifetime ? 'inapp' : 'subs';
}

/** Play combines units: a 10-day trial is `P1W3D`. */
export function parseBillingPeriod(billingPeriod: string): Period | null {
  const components = ISO_PERIOD_PATTERN.exec(billingPeriod)?.slice(1) ?? [];
  const [years = 0, months = 0, weeks = 0, days = 0] = components.map((text) => Number(text ?? 0));
  if (weeks > 0 || days > 0) return { unit: 'day', count: weeks * 7 + days };
  if (years > 0 || months > 0) return { unit: 'month', count: years * 12 + months };
  return null;
}

export function getFreeTrial(offer: PlayOffer | undefined): Period | null {
  const freePhase = offer?.pricingPhases.find((phase) => phase.priceAmountMicros === 0);
  return freePhase ? parseBillingPeriod(freePhase.billingPeriod) : null;
}

/** Returns the free trial, else the base plan. The Paywall describes no other kind of offer. */
export function selectOffer({ subscriptionOffers }: PlayProductDetails): PlayOffer | undefined {
  return (
    subscriptionOffers.find((offer) => getFreeTrial(offer) !== null) ??
    subscriptionOffers.find((offer) => offer.offerId === null)
  );
}

/** Returns null for a product without a price in the user's country. */
export function convertProductDetails(plan: Plan, details: PlayProductDetails): Product | null {
  const offer = selectOffer(details);
  const price = details.oneTimePrice ?? offer?.pricingPhases.at(-1);
  if (!price) return null;
  return {
    id: details.productId,
    plan,
    displayPrice: price.formattedPrice,
    price: price.priceAmountMicros / MICROS_PER_CURRENCY_UNIT,
    freeTrial: getFreeTrial(offer),
  };
}
