import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { analyzeDraftPhoto } from '@/actions/draft/analyzeDraftPhoto';
import { pickPhoto } from '@/actions/draft/pickPhoto';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import type { Analysis, UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useViewport } from '@/hooks/useViewport';
import { ANALYSIS_FAILURE_TEXT } from '@/messages/analysisFailures';

const RETRYABLE_STATUSES: Analysis['status'][] = ['error', 'timeout', 'storageFull'];

/** On a shorter screen, two rows of buttons would push the note out of view. */
const MIN_STACKED_VIEWPORT_HEIGHT = 700;

interface DraftActionsProps {
  entryDate: string;
  photo: UnsavedPhoto;
  isSaving: boolean;
  onSave: () => void;
}

export function DraftActions({
  entryDate,
  photo,
  isSaving,
  onSave,
}: DraftActionsProps): ReactElement {
  const context = useAppContext();
  const isSingleRow = useViewport().height < MIN_STACKED_VIEWPORT_HEIGHT;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { runTask } = useAsyncTask(ANALYSIS_FAILURE_TEXT.unreadable.title);
  const { status } = photo.analysis;
  const canSave = status === 'measured';

  function replacePhoto(): void {
    void runTask(async () => {
      await pickPhoto(context, entryDate);
    });
  }

  if (!canSave && !RETRYABLE_STATUSES.includes(status)) {
    return (
      <ScreenFooter>
        <Button
          variant={status === 'measuring' ? 'text' : 'primary'}
          label="Choose another"
          onPress={replacePhoto}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <View className={`gap-2 ${isSingleRow ? 'flex-row-reverse items-center' : ''}`}>
        <View className="grow">
          {canSave ? (
            <Button label="Save" isLoading={isSaving} onPress={onSave} />
          ) : (
            <Button label="Try again" onPress={() => analyzeDraftPhoto(context, photo)} />
          )}
        </View>
        {!isKeyboardVisible && (
          <Button
            variant="text"
            label="Choose another"
            isDisabled={isSaving}
            onPress={replacePhoto}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
