import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface ActionButtonProps {
  label: string;
  icon: ReactNode;
  onPress: () => void;
}

export function ActionButton({ label, icon, onPress }: ActionButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-16 flex-1 items-center gap-1 rounded-control py-2 active:bg-surface"
      onPress={onPress}
    >
      {icon}
      <AppText variant="caption" className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
