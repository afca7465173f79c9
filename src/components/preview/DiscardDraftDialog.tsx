import { memo, type ReactElement } from 'react';

import { discardDraft } from '@/actions/draft/editDraft';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAppContext } from '@/hooks/useAppContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

interface DiscardDraftDialogProps {
  hasEdits: boolean;
  hasNote: boolean;
  isSaving: boolean;
}

/**
 * Opens when the user leaves a draft that `hasEdits`. Memoized, because each render of a dialog,
 * even a hidden one, makes Paper's portal render a second time.
 */
export const DiscardDraftDialog = memo(function DiscardDraftDialog({
  hasEdits,
  hasNote,
  isSaving,
}: DiscardDraftDialogProps): ReactElement {
  const context = useAppContext();
  const leaveGuard = useLeaveGuard(hasEdits, { isSaving });
  return (
    <ConfirmDialog
      {...leaveGuard}
      title="Discard this horizon?"
      message={`Your ${hasNote ? 'note' : 'adjustment'} hasn't been saved.`}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => discardDraft(context)}
    />
  );
});
