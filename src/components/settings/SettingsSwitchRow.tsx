import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { colors } from '@/theme/tokens';

interface SettingsSwitchRowProps {
  icon: IconName;
  label: string;
  description: string;
  isOn: boolean;
  onToggle: () => void;
}

/** The whole row is the control, so the switch itself takes no touch and no focus. */
export function SettingsSwitchRow({
  icon,
  label,
  description,
  isOn,
  onToggle,
}: SettingsSwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={onToggle}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:bg-border"
    >
      <Icon name={icon} color={colors.secondary} />
      <View className="flex-1">
        <AppText>{label}</AppText>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </View>
      <View aria-hidden pointerEvents="none">
        <Switch value={isOn} />
      </View>
    </Pressable>
  );
}
