import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import type { Notice, NoticeLine } from '@/messages/backupNotices';
import { colors } from '@/theme/tokens';

const LINE_ICONS: Record<NoticeLine['kind'], { name: IconName; color: string }> = {
  planned: { name: 'plus-circle-outline', color: colors.level },
  completed: { name: 'check-circle-outline', color: colors.level },
  skipped: { name: 'minus-circle-outline', color: colors.secondary },
  warning: { name: 'alert-circle-outline', color: colors.destructive },
  file: { name: 'folder-zip-outline', color: colors.secondary },
};

interface NoticeContentProps {
  notice: Notice;
}

export function NoticeContent({ notice }: NoticeContentProps): ReactElement {
  return (
    <>
      {notice.lines?.map(({ kind, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon {...LINE_ICONS[kind]} />
          <AppText className="min-w-0 flex-1">{text}</AppText>
        </View>
      ))}
      {notice.description !== undefined && <AppText tone="secondary">{notice.description}</AppText>}
    </>
  );
}
