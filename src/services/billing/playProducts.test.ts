import { parseBillingPeriod, selectOffer } from './playProducts';

describe('parseBillingPeriod', () => {
  test.each([
    ['P3D', { unit: 'day', count: 3 }],
    ['P1W3D', { unit: 'day', count: 10 }],
    ['P1M', { unit: 'month', count: 1 }],
    ['P1Y', { unit: 'month', count: 12 }],
    ['', null],
  ])('parses "%s"', (billingPeriod, expected) => {
    expect(parseBillingPeriod(billingPeriod)).toEqual(expected);
  });
});

describe('selectOffer', () => {
  test('selects the base plan over a discount that the Paywall does not describe', () => {
    const pricingPhases = [{ formattedPrice: '$1', priceAmountMicros: 1e6, billingPeriod: 'P1M' }];
    const subscriptionOffers = [
      { offerId: 'discount', offerToken: 'discount', pricingPhases },
      { offerId: null, offerToken: 'base', pricingPhases },
    ];

    const offer = selectOffer({ productId: 'monthly', oneTimePrice: null, subscriptionOffers });

    expect(offer?.offerToken).toBe('base');
  });
});
