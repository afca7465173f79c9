import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { returnToPreviousPhoto } from '@/actions/draft/editDraft';
import { getUnsavedPhotoSource } from '@/actions/photo/unsavedPhotos';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CARD_CLASSES } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StatusMessage } from '@/components/common/StatusMessage';
import { PhotoImage } from '@/components/photo/PhotoImage';
import type { Draft } from '@/domain/journal/draft';
import type { AnalysisFailure, UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { useAppContext } from '@/hooks/useAppContext';
import { ANALYSIS_FAILURE_TEXT } from '@/messages/analysisFailures';
import { colors } from '@/theme/tokens';

const PREVIOUS_PHOTO_LABEL = 'Back to the previous photo';

interface PreviousPhotoRowProps {
  photo: UnsavedPhoto;
}

function PreviousPhotoRow({ photo }: PreviousPhotoRowProps): ReactElement {
  const context = useAppContext();
  return (
    <Pressable
      role="button"
      aria-label={PREVIOUS_PHOTO_LABEL}
      className={`${CARD_CLASSES} flex-row items-center gap-3 p-2 pr-4 active:bg-border`}
      onPress={() => returnToPreviousPhoto(context)}
    >
      <View className="size-12 overflow-hidden rounded-tile">
        <PhotoImage uri={getUnsavedPhotoSource(context, photo).uri} enforceEarlyResizing />
      </View>
      <AppText className="flex-1">{PREVIOUS_PHOTO_LABEL}</AppText>
      <Icon name="undo" size={22} color={colors.secondary} />
    </Pressable>
  );
}

interface DraftFailureProps {
  draft: Draft;
  failure: AnalysisFailure;
  onPoint: () => void;
}

export function DraftFailure({ draft, failure, onPoint }: DraftFailureProps): ReactElement {
  const note = draft.note.trim();
  return (
    <>
      <StatusMessage {...ANALYSIS_FAILURE_TEXT[failure]}>
        {failure === 'none' && (
          <Button
            variant="secondary"
            icon="gesture-tap"
            label="Point to the horizon"
            onPress={onPoint}
          />
        )}
      </StatusMessage>
      {draft.previousPhoto && <PreviousPhotoRow photo={draft.previousPhoto} />}
      {note !== '' && (
        <AppText variant="caption" tone="secondary" numberOfLines={1} className="text-center">
          Your note is kept: {note}
        </AppText>
      )}
    </>
  );
}
