import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface PhotoAccessDialogProps {
  isVisible: boolean;
  onOpenSettings: () => void;
  onPickPhoto: () => void;
  onDismiss: () => void;
}

export function PhotoAccessDialog({
  isVisible,
  onOpenSettings,
  onPickPhoto,
  onDismiss,
}: PhotoAccessDialogProps): ReactElement {
  return (
    <AppDialog
      isVisible={isVisible}
      title="Photo access is off"
      onDismiss={onDismiss}
      actions={
        <View className="flex-1 gap-2 px-3">
          <Button label="Open Settings" onPress={onOpenSettings} />
          <Button variant="secondary" label="Pick one photo" onPress={onPickPhoto} />
          <Button variant="text" label="Not now" onPress={onDismiss} />
        </View>
      }
    >
      <AppText tone="secondary">
        Evenline needs a photo to measure. Allow access in Settings, or pick one photo and share
        only that.
      </AppText>
    </AppDialog>
  );
}
