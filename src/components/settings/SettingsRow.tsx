import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { colors } from '@/theme/tokens';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  /** The current setting, at the trailing edge. */
  value?: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** Has the colour of `isDestructive`, and keeps the chevron. */
  isWarning?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function SettingsRow({
  icon,
  label,
  value,
  onPress,
  isDestructive = false,
  isWarning = false,
  isDisabled = false,
  isLoading = false,
}: SettingsRowProps): ReactElement {
  const enabledTone = isDestructive || isWarning ? 'destructive' : 'foreground';
  const tone = isDisabled ? 'secondary' : enabledTone;
  const hasChevron = !isDestructive && !isDisabled && !isLoading;

  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:bg-border"
    >
      <Icon name={icon} color={tone === 'destructive' ? colors.destructive : colors.secondary} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText tone={tone} className="max-w-full">
          {label}
        </AppText>
        {value !== undefined && <AppText tone="secondary">{value}</AppText>}
      </View>
      {isLoading && <ActivityIndicator color={colors.level} />}
      {hasChevron && <Icon name="chevron-right" size={20} color={colors.secondary} />}
    </Pressable>
  );
}
