import type { ReactElement } from 'react';

import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';

interface NotificationAccessDialogProps {
  isVisible: boolean;
  onOpenSettings: () => void;
  onDismiss: () => void;
}

export function NotificationAccessDialog({
  isVisible,
  onOpenSettings,
  onDismiss,
}: NotificationAccessDialogProps): ReactElement {
  return (
    <AppDialog
      isVisible={isVisible}
      title="Notifications are off"
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Not now" onPress={onDismiss} />
          <Button variant="accent" label="Open Settings" onPress={onOpenSettings} />
        </>
      }
    >
      <AppText tone="secondary">
        To get the daily reminder, allow notifications for Evenline in your phone&apos;s settings.
        It is the only notification Evenline sends, and it comes from this phone.
      </AppText>
    </AppDialog>
  );
}
