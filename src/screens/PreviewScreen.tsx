import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { editDraftPhoto } from '@/actions/draft/editDraft';
import { getUnsavedPhotoSource } from '@/actions/photo/unsavedPhotos';
import { AdjustView } from '@/components/adjust/AdjustView';
import { KeyboardAvoidingContent } from '@/components/common/KeyboardAvoidingContent';
import { Screen } from '@/components/common/Screen';
import { NoteScrollView } from '@/components/note/NoteScrollView';
import { DiscardDraftDialog } from '@/components/preview/DiscardDraftDialog';
import { DraftActions } from '@/components/preview/DraftActions';
import { DraftFailure } from '@/components/preview/DraftFailure';
import { DraftForm } from '@/components/preview/DraftForm';
import { DraftHeader } from '@/components/preview/DraftHeader';
import { DraftPhotoView } from '@/components/preview/DraftPhotoView';
import { useDiscardDraftOnLeave } from '@/components/preview/useDiscardDraftOnLeave';
import { useLeaveWithoutDraft } from '@/components/preview/useLeaveWithoutDraft';
import { useSaveEntry } from '@/components/preview/useSaveEntry';
import { hasUserEdits } from '@/domain/journal/draft';
import { useAppContext } from '@/hooks/useAppContext';
import { useIsCompactEditor } from '@/hooks/useIsCompactEditor';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useViewport } from '@/hooks/useViewport';

export function PreviewScreen(): ReactElement | null {
  const context = useAppContext();
  const { isLandscape } = useViewport();
  const isCompactEditor = useIsCompactEditor();
  const { isSaving, isBusy, startSave } = useSaveEntry();
  const [isAdjusting, setIsAdjusting] = useState(false);

  const currentDraft = useStore(context.stores.draft, (state) => state.draft);
  const hasEdits = currentDraft !== null && hasUserEdits(currentDraft);
  useDiscardDraftOnLeave(!hasEdits);
  useLeaveWithoutDraft(Boolean(currentDraft?.photo));
  // The screen keeps its content while it slides away.
  const draft = useLastDefined(currentDraft);
  if (!draft?.photo) return null;

  const { photo } = draft;
  const { analysis } = photo;
  const openAdjust = (): void => setIsAdjusting(true);
  const photoView = <DraftPhotoView key={photo.id} photo={photo} />;
  const actions = (
    <DraftActions entryDate={draft.entryDate} photo={photo} isSaving={isBusy} onSave={startSave} />
  );

  return (
    <Screen>
      <KeyboardAvoidingContent>
        {!isCompactEditor && <DraftHeader isSaving={isBusy} />}
        {/* An edit during the save would not be written. */}
        <View
          className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}
          pointerEvents={isBusy ? 'none' : 'auto'}
        >
          {isLandscape ? (
            <View className="flex-1">
              {photoView}
              {actions}
            </View>
          ) : (
            photoView
          )}
          <NoteScrollView className={isLandscape ? 'flex-1' : 'shrink grow-0'}>
            {analysis.status === 'measuring' || analysis.status === 'measured' ? (
              <DraftForm draft={draft} photo={photo} onAdjust={openAdjust} />
            ) : (
              <DraftFailure draft={draft} failure={analysis.status} onPoint={openAdjust} />
            )}
          </NoteScrollView>
        </View>
        {!isLandscape && actions}
      </KeyboardAvoidingContent>
      {isAdjusting && (
        <AdjustView
          photo={getUnsavedPhotoSource(context, photo)}
          measurement={analysis.status === 'measured' ? analysis : null}
          onDone={(measurement) => {
            setIsAdjusting(false);
            void editDraftPhoto(context, photo.id, { analysis: measurement });
          }}
          onClose={() => setIsAdjusting(false)}
        />
      )}
      <DiscardDraftDialog
        hasEdits={hasEdits}
        hasNote={draft.note.trim() !== ''}
        isSaving={isSaving}
      />
    </Screen>
  );
}
