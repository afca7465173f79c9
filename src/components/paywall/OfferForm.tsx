import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StatusMessage } from '@/components/common/StatusMessage';
import type { Offer } from '@/domain/billing/offer';
import type { BillingOperation } from '@/stores/entitlement.store';

import { OfferOption } from './OfferOption';

interface OfferFormProps {
  offers: Offer[];
  activeOperation: BillingOperation | null;
  onPurchase: (offer: Offer) => void;
}

export function OfferForm({ offers, activeOperation, onPurchase }: OfferFormProps): ReactElement {
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);
  const upgrades = offers.filter(({ isUpgrade }) => isUpgrade);
  const selectedOffer =
    upgrades.find(({ productId }) => productId === selectedProductId) ?? upgrades[0];
  const isBusy = activeOperation !== null;
  const isPurchasing = activeOperation === 'purchase';

  if (!selectedOffer) {
    return (
      <StatusMessage
        icon="check-decagram-outline"
        title="You have it all"
        description="Your plan already includes everything in Evenline."
      />
    );
  }

  return (
    <View className="grow justify-between gap-3">
      <View role="radiogroup" aria-label="Plans" className="gap-2">
        {offers.map((offer) => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            isDisabled={isBusy || !offer.isUpgrade}
            onSelect={() => setSelectedProductId(offer.productId)}
          />
        ))}
      </View>
      <View className="gap-2">
        <Button
          label={isPurchasing ? 'Purchasing…' : selectedOffer.actionLabel}
          isLoading={isPurchasing}
          isDisabled={isBusy}
          onPress={() => onPurchase(selectedOffer)}
        />
        <AppText variant="caption" tone="secondary" className="text-center">
          {selectedOffer.terms}
        </AppText>
      </View>
    </View>
  );
}
