import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { colors } from '@/theme/tokens';

const LABEL = 'Add past days';
const ICON = 'image-multiple-outline';

interface AddPastDaysButtonProps {
  variant: ButtonVariant | 'icon';
  isLoading: boolean;
  onPress: () => void;
}

export function AddPastDaysButton({
  variant,
  isLoading,
  onPress,
}: AddPastDaysButtonProps): ReactElement {
  if (variant !== 'icon') {
    return (
      <Button variant={variant} icon={ICON} label={LABEL} isLoading={isLoading} onPress={onPress} />
    );
  }
  if (!isLoading) return <IconButton icon={ICON} label={LABEL} onPress={onPress} />;
  return (
    <View className="size-12 items-center justify-center">
      <ActivityIndicator aria-label="Loading photos" color={colors.foreground} />
    </View>
  );
}
