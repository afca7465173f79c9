import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/theme/tokens';

export function EmptyJournal(): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 py-2">
      <AppText variant="headline" className="text-center">
        No horizons yet.{'\n'}
        <AppText tone="secondary">Pick a photo with a clear horizon.</AppText>
      </AppText>
      <View className="flex-row items-center gap-1">
        <Icon name="lock-outline" size={14} color={colors.secondary} />
        <AppText variant="caption" tone="secondary" className="shrink">
          Measured on this phone, never uploaded.
        </AppText>
      </View>
    </View>
  );
}
