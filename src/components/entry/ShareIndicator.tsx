import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { colors } from '@/theme/tokens';

interface ShareIndicatorProps {
  size: number;
  isBusy: boolean;
  isLocked: boolean;
}

export function ShareIndicator({ size, isBusy, isLocked }: ShareIndicatorProps): ReactElement {
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      {/* The native spinner keeps turning while rendering blocks JavaScript. */}
      {isBusy ? (
        <ActivityIndicator color={colors.level} aria-label="Preparing the image" />
      ) : (
        <Icon name={isLocked ? 'lock-outline' : 'export-variant'} size={size} />
      )}
    </View>
  );
}
