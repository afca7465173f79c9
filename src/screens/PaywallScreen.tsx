import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { LegalLinks } from '@/components/paywall/LegalLinks';
import { PaywallHero } from '@/components/paywall/PaywallHero';
import { PaywallIntro } from '@/components/paywall/PaywallIntro';
import { PurchasePanel } from '@/components/paywall/PurchasePanel';
import { useGoBackOnUpgrade } from '@/components/paywall/useGoBackOnUpgrade';
import { useGoBack } from '@/hooks/useGoBack';
import { usePurchases } from '@/hooks/usePurchases';
import { useViewport } from '@/hooks/useViewport';

/**
 * At the default text size. On a shorter screen the photos follow the purchase button, which they
 * would push out of view.
 */
const LEADING_HERO_MIN_HEIGHT = 660;

export function PaywallScreen(): ReactElement {
  const goBack = useGoBack();
  const { height, isLandscape } = useViewport();
  const { fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= LEADING_HERO_MIN_HEIGHT;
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
            <PaywallHero />
            <PaywallIntro />
            <LegalLinks />
          </ScrollContent>
        )}
        <ScrollContent>
          {!isLandscape && isTall && <PaywallHero />}
          {!isLandscape && <PaywallIntro />}
          <PurchasePanel onClose={goBack} />
          {!isLandscape && <LegalLinks />}
          {!isLandscape && !isTall && <PaywallHero />}
        </ScrollContent>
      </View>
    </Screen>
  );
}
