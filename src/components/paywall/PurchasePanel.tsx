import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StatusMessage } from '@/components/common/StatusMessage';
import { createOffers } from '@/domain/billing/offer';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePendingPlan } from '@/hooks/usePendingPlan';
import { usePurchases } from '@/hooks/usePurchases';
import { BILLING_UNAVAILABLE_TEXT } from '@/messages/billingMessages';
import { colors } from '@/theme/tokens';

import { OfferForm } from './OfferForm';
import { useProducts } from './useProducts';

interface PurchasePanelProps {
  onClose: () => void;
}

/** The part of the Paywall that depends on billing. */
export function PurchasePanel({ onClose }: PurchasePanelProps): ReactElement {
  const entitlement = useEntitlement();
  const pendingPlan = usePendingPlan();
  const [query, retryQuery] = useProducts();
  const { activeOperation, startPurchase } = usePurchases();

  if (pendingPlan) {
    return (
      <StatusMessage
        icon="clock-outline"
        title="Purchase pending"
        description={`Your ${pendingPlan} plan starts as soon as the store confirms the approval or payment.`}
      >
        <Button label="Done" onPress={onClose} />
      </StatusMessage>
    );
  }

  if (query.status === 'loading') {
    return (
      <View className="grow items-center justify-center gap-3 p-4">
        <ActivityIndicator size="large" color={colors.level} />
        <AppText tone="secondary">Loading plans…</AppText>
      </View>
    );
  }

  if (query.status === 'unavailable') {
    return (
      <StatusMessage icon="cloud-off-outline" {...BILLING_UNAVAILABLE_TEXT}>
        <Button label="Try again" onPress={retryQuery} />
      </StatusMessage>
    );
  }

  return (
    <OfferForm
      offers={createOffers(query.products, entitlement)}
      activeOperation={activeOperation}
      onPurchase={startPurchase}
    />
  );
}
