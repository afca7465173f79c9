import type { ReactElement } from 'react';
import { View } from 'react-native';

import { discardDraft } from '@/actions/draft/editDraft';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { KeyboardAvoidingContent } from '@/components/common/KeyboardAvoidingContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatusMessage } from '@/components/common/StatusMessage';
import { NoteScrollView } from '@/components/note/NoteScrollView';
import { DraftActions } from '@/components/preview/DraftActions';
import { DraftForm } from '@/components/preview/DraftForm';
import { DraftPhotoView } from '@/components/preview/DraftPhotoView';
import { useAppContext } from '@/hooks/useAppContext';
import { useDraft } from '@/hooks/useDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompactEditor } from '@/hooks/useIsCompactEditor';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveEntry } from '@/hooks/useSaveEntry';
import { useViewport } from '@/hooks/useViewport';
import { ANALYSIS_FAILURE_TEXT } from '@/messages/analysisFailures';

export function PreviewScreen(): ReactElement | null {
  const context = useAppContext();
  const goBack = useGoBack();
  const { isLandscape } = useViewport();
  const isCompactEditor = useIsCompactEditor();
  const { draft, hasUnsavedNote } = useDraft();
  const leaveGuard = useLeaveGuard(hasUnsavedNote);
  const { isSaving, startSave } = useSaveEntry();
  if (!draft?.photo) return null;

  const { analysis } = draft.photo;
  const photoView = <DraftPhotoView key={draft.photo.id} photo={draft.photo} />;
  const actions = (
    <DraftActions
      entryDate={draft.entryDate}
      photo={draft.photo}
      isSaving={isSaving}
      onSave={startSave}
    />
  );

  return (
    <Screen>
      <KeyboardAvoidingContent>
        {!isCompactEditor && (
          <ScreenHeader title="New horizon">
            <Button variant="text" label="Cancel" isDisabled={isSaving} onPress={goBack} />
          </ScreenHeader>
        )}
        {/* An edit during the save would not be stored. */}
        <View className="flex-1 flex-row" pointerEvents={isSaving ? 'none' : 'auto'}>
          {isLandscape && (
            <View className="flex-1">
              <View className="flex-1 px-4">{photoView}</View>
              {actions}
            </View>
          )}
          <NoteScrollView className="flex-1">
            {!isLandscape && photoView}
            {analysis.status === 'measured' && <DraftForm draft={draft} measurement={analysis} />}
            {analysis.status !== 'measured' && analysis.status !== 'measuring' && (
              <StatusMessage {...ANALYSIS_FAILURE_TEXT[analysis.status]} />
            )}
          </NoteScrollView>
        </View>
        {!isLandscape && actions}
      </KeyboardAvoidingContent>
      <ConfirmDialog
        {...leaveGuard}
        title="Discard this horizon?"
        message="Your note hasn't been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => discardDraft(context)}
      />
    </Screen>
  );
}
