import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { HorizonIllustration } from '@/components/common/HorizonIllustration';
import { Icon, type IconName } from '@/components/common/Icon';
import { useViewport, type Viewport } from '@/hooks/useViewport';
import { colors } from '@/theme/tokens';

/** The illustration takes only the height that the plans and the purchase button leave free. */
function getIllustrationClasses({ height, isLandscape }: Viewport): string | null {
  if (isLandscape) return 'min-h-20 grow';
  if (height >= 1000) return 'h-96';
  if (height >= 780) return 'h-36';
  return height >= 660 ? 'h-20' : null;
}

interface BenefitProps {
  icon: IconName;
  label: string;
}

function Benefit({ icon, label }: BenefitProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color={colors.level} />
      <AppText variant="captionMedium" className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function PaywallIntro(): ReactElement {
  const illustrationClasses = getIllustrationClasses(useViewport());
  return (
    <>
      {illustrationClasses !== null && <HorizonIllustration className={illustrationClasses} />}
      <AppText variant="headline" role="heading">
        Keep every horizon
      </AppText>
      <View className="mb-1 flex-row flex-wrap gap-2">
        <View className="max-w-full grow gap-2">
          <Benefit icon="infinity" label="Unlimited entries" />
          <Benefit icon="widgets-outline" label="Home-screen widget" />
        </View>
        <View className="max-w-full grow gap-2">
          <Benefit icon="view-grid-outline" label="Full year wall" />
          <Benefit icon="export-variant" label="Share export" />
        </View>
      </View>
    </>
  );
}
