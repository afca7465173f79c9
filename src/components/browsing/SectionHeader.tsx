import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/theme/tokens';

interface SectionHeaderProps {
  title: string;
  /** Grey text with a chevron at the trailing edge. The pressable around the header follows it. */
  linkText?: string;
}

export function SectionHeader({ title, linkText }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText variant="bodyStrong" role="heading" className="shrink">
        {title}
      </AppText>
      {linkText !== undefined && (
        <View className="flex-row items-center">
          <AppText variant="caption" tone="secondary" isTabular>
            {linkText}
          </AppText>
          <Icon name="chevron-right" size={18} color={colors.secondary} />
        </View>
      )}
    </View>
  );
}
