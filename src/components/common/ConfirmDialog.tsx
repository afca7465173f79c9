import type { ReactElement } from 'react';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <AppDialog
      isVisible={isVisible}
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <AppText tone="secondary">{message}</AppText>
    </AppDialog>
  );
}
