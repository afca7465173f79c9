import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { analyzeDraftPhoto } from '@/actions/draft/analyzeDraftPhoto';
import { pickPhoto } from '@/actions/draft/pickPhoto';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { hasImage, type UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { useAppContext } from '@/hooks/useAppContext';
import { usePickTask } from '@/hooks/usePickTask';

import { useIsShortViewport } from './useIsShortViewport';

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
  const isSingleRow = useIsShortViewport();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { isRunning: isPicking, runTask } = usePickTask();
  const { status } = photo.analysis;

  function replacePhoto(): void {
    void runTask(async () => {
      await pickPhoto(context, entryDate);
    });
  }

  const chooseLabel = status === 'expired' ? 'Choose again' : 'Choose another';
  const chooseProps = { label: chooseLabel, isLoading: isPicking, onPress: replacePhoto };
  if (status === 'none' || !hasImage(photo)) {
    return (
      <ScreenFooter>
        <Button {...chooseProps} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <View className={`gap-2 ${isSingleRow ? 'flex-row-reverse items-center' : ''}`}>
        <View className="grow">
          {status === 'measuring' || status === 'measured' ? (
            <Button
              label="Save"
              isLoading={isSaving}
              isDisabled={status === 'measuring' || isPicking}
              onPress={onSave}
            />
          ) : (
            <Button label="Try again" onPress={() => analyzeDraftPhoto(context, photo)} />
          )}
        </View>
        {!isKeyboardVisible && <Button {...chooseProps} variant="text" isDisabled={isSaving} />}
      </View>
    </ScreenFooter>
  );
}
