import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { colors } from '@/theme/tokens';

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
  return (
    <>
      <AppText variant="headline" role="heading">
        Keep every horizon
      </AppText>
      <View className="mb-1 gap-2">
        <View className="flex-row flex-wrap gap-2">
          <View className="max-w-full grow gap-2">
            <Benefit icon="infinity" label="Unlimited entries" />
            <Benefit icon="widgets-outline" label="Home-screen widget" />
          </View>
          <View className="max-w-full grow gap-2">
            <Benefit icon="view-grid-outline" label="Full year wall" />
            <Benefit icon="export-variant" label="Share export" />
          </View>
        </View>
        <Benefit
          icon="image-multiple-outline"
          label="Export postcards, straightened photos, year posters, month panoramas and wallpapers"
        />
      </View>
    </>
  );
}
