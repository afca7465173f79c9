import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';

interface NoticeCardProps {
  icon: IconName;
  iconColor: string;
  title: string;
  message: string;
  /** Text buttons. */
  children: ReactNode;
}

export function NoticeCard({
  icon,
  iconColor,
  title,
  message,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row gap-3 px-4 pt-4">
        <LineIcon name={icon} color={iconColor} />
        <View className="flex-1 gap-1">
          <AppText variant="bodyStrong" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {message}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-1 p-1">{children}</View>
    </Card>
  );
}
