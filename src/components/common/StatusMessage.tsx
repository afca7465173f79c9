import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusMessageProps {
  icon?: IconName;
  title: string;
  description?: string;
  /** What the user can do next. */
  children?: ReactNode;
}

/** An empty or error state, centred in the free space and announced to screen readers. */
export function StatusMessage({
  icon,
  title,
  description,
  children,
}: StatusMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View className="grow items-center justify-center gap-2 p-4">
      {icon && (
        <View className="mb-2 size-16 items-center justify-center rounded-full border border-border bg-surface">
          <Icon name={icon} size={28} color={colors.secondary} />
        </View>
      )}
      <AppText variant="title" role="heading" className="text-center">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText tone="secondary" className="max-w-sm text-center">
          {description}
        </AppText>
      )}
      {children && <View className="mt-4 w-full max-w-xs gap-2">{children}</View>}
    </View>
  );
}
