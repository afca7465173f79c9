import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { LineIcon } from '@/components/common/LineIcon';
import type { Notice, NoticeLine } from '@/messages/backupNotices';
import { colors } from '@/theme/tokens';

const LINE_ICONS: Record<NoticeLine['kind'], { name: IconName; color: string }> = {
  planned: { name: 'plus-circle-outline', color: colors.level },
  choice: { name: 'pencil-outline', color: colors.foreground },
  completed: { name: 'check-circle-outline', color: colors.level },
  skipped: { name: 'minus-circle-outline', color: colors.secondary },
  warning: { name: 'alert-circle-outline', color: colors.destructive },
  file: { name: 'folder-zip-outline', color: colors.secondary },
};

interface NoticeContentProps {
  notice: Omit<Notice, 'title'>;
}

export function NoticeContent({ notice }: NoticeContentProps): ReactElement {
  return (
    <>
      {notice.lines?.map(({ kind, text, detail }) => (
        <View key={text} accessible className="flex-row gap-3">
          <LineIcon {...LINE_ICONS[kind]} />
          <View className="min-w-0 flex-1">
            <AppText>{text}</AppText>
            {detail !== undefined && (
              <AppText variant="caption" tone="secondary">
                {detail}
              </AppText>
            )}
          </View>
        </View>
      ))}
      {notice.description !== undefined && <AppText tone="secondary">{notice.description}</AppText>}
    </>
  );
}
