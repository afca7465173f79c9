import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { TransferProgress } from '@/actions/backup/transfer';
import { AppDialog } from '@/components/common/AppDialog';
import { Button } from '@/components/common/Button';
import { useLastDefined } from '@/hooks/useLastDefined';
import type { TransferState } from '@/hooks/useTransfer';
import { useViewport } from '@/hooks/useViewport';
import { layout } from '@/theme/tokens';

import { NoticeContent } from './NoticeContent';
import { PlanContent } from './PlanContent';
import { ProgressContent } from './ProgressContent';

const STAGE_TITLES: Record<TransferProgress['stage'], string> = {
  exporting: 'Exporting…',
  saving: 'Saving to your folder…',
  reading: 'Reading backup…',
  checking: 'Checking photos…',
  importing: 'Importing…',
};

/** A stray tap outside the dialog must not end a transfer that has run for minutes. */
function ignoreDismissal(): void {}

function getDialogProps(state: TransferState): Omit<ComponentProps<typeof AppDialog>, 'isVisible'> {
  switch (state.kind) {
    case 'progress':
      return {
        title: STAGE_TITLES[state.progress.stage],
        children: <ProgressContent progress={state.progress} />,
        // The system's move to the destination cannot be interrupted.
        actions: state.progress.stage !== 'saving' && (
          // Centred, so that a double tap on Import does not land on it.
          <View className="mx-auto">
            <Button variant="text" label="Cancel" onPress={state.cancelTransfer} />
          </View>
        ),
        onDismiss: ignoreDismissal,
      };
    case 'cancelling':
      return {
        title: 'Cancelling…',
        children: <ProgressContent />,
        actions: null,
        onDismiss: ignoreDismissal,
      };
    case 'confirmation':
      return {
        title: 'Import this backup?',
        children: (
          <PlanContent
            plan={state.plan}
            keptIds={state.keptIds}
            onKeptIdsChange={state.setKeptIds}
          />
        ),
        actions: (
          <>
            <Button variant="text" label="Cancel" onPress={state.cancelTransfer} />
            <Button variant="accent" label="Import" onPress={state.confirmImport} />
          </>
        ),
        onDismiss: state.cancelTransfer,
      };
    case 'result':
      return {
        title: state.notice.title,
        children: <NoticeContent notice={state.notice} />,
        actions: <Button variant="accent" label="OK" onPress={state.closeDialog} />,
        onDismiss: state.closeDialog,
      };
  }
}

interface TransferDialogProps {
  state: TransferState | null;
}

/** One dialog for every step of an export or import, so that it stays open between them. */
export function TransferDialog({ state }: TransferDialogProps): ReactElement | null {
  const displayedState = useLastDefined(state);
  const dialogProps = displayedState && getDialogProps(displayedState);
  const maxWidth = useViewport().isLandscape ? layout.maxContentWidth : undefined;

  return (
    dialogProps && <AppDialog isVisible={state !== null} maxWidth={maxWidth} {...dialogProps} />
  );
}
