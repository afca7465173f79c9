import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { LegalLinks } from '@/components/paywall/LegalLinks';
import { PaywallIntro } from '@/components/paywall/PaywallIntro';
import { PurchasePanel } from '@/components/paywall/PurchasePanel';
import { useGoBackOnUpgrade } from '@/components/paywall/useGoBackOnUpgrade';
import { useGoBack } from '@/hooks/useGoBack';
import { usePurchases } from '@/hooks/usePurchases';
import { useViewport } from '@/hooks/useViewport';

export function PaywallScreen(): ReactElement {
  const goBack = useGoBack();
  const { isLandscape } = useViewport();
  const { activeOperation, startRestore } = usePurchases();
  useGoBackOnUpgrade();

  return (
    <Screen>
      <ScreenHeader leading={<IconButton icon="close" label="Close" onPress={goBack} />}>
        <Button
          variant="text"
          label="Restore"
          isLoading={activeOperation === 'restore'}
          isDisabled={activeOperation !== null}
          onPress={startRestore}
        />
      </ScreenHeader>
      {/* PurchasePanel has one position in the tree, so that its state survives a rotation. */}
      <View className="flex-1 flex-row">
        {isLandscape && (
          <ScrollContent>
            <PaywallIntro />
            <LegalLinks />
          </ScrollContent>
        )}
        <ScrollContent>
          {!isLandscape && <PaywallIntro />}
          <PurchasePanel onClose={goBack} />
          {!isLandscape && <LegalLinks />}
        </ScrollContent>
      </View>
    </Screen>
  );
}
