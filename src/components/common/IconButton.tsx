import type { ReactElement } from 'react';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { colors, layout, radii } from '@/theme/tokens';

import type { IconName } from './Icon';

const BUTTON_STYLE = {
  width: layout.touchTarget,
  height: layout.touchTarget,
  margin: 0,
  borderRadius: radii.control,
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  /** Undefined disables the button. */
  onPress: (() => void) | undefined;
}

export function IconButton({
  icon,
  label,
  color = colors.foreground,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <PaperIconButton
      icon={icon}
      iconColor={color}
      accessibilityLabel={label}
      onPress={onPress}
      disabled={!onPress}
      style={[BUTTON_STYLE, !onPress && { opacity: 0.4 }]}
    />
  );
}
