import type { ReactElement } from 'react';

import { launchApp } from '@/actions/launch/launchApp';
import { ExportPhotosButton } from '@/components/backup/ExportPhotosButton';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { PHOTO_DIRECTORY } from '@/domain/journal/storagePaths';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { STORAGE_FULL_TEXT } from '@/messages/flashMessages';
import type { LaunchFailure } from '@/stores/launch.store';

const FAILURE_TEXT = {
  unreadable: {
    title: "Your journal couldn't be opened",
    description:
      'Nothing has been changed or deleted. Restart the phone and try again. Export your photos before you reinstall, because that removes them.',
  },
  newerVersion: {
    title: 'Update Evenline to open your journal',
    description: 'It was saved by a newer version of the app. Nothing has been changed or deleted.',
  },
  storageFull: STORAGE_FULL_TEXT,
};

interface LaunchErrorScreenProps {
  failure: LaunchFailure;
}

export function LaunchErrorScreen({ failure }: LaunchErrorScreenProps): ReactElement {
  const context = useAppContext();
  const { isRunning, runTask } = useAsyncTask(FAILURE_TEXT.unreadable.title);
  return (
    <Screen>
      <ScreenHeader title="Evenline" />
      <ScrollContent>
        <StatusMessage icon="database-alert-outline" {...FAILURE_TEXT[failure]}>
          <Button
            label="Try again"
            isLoading={isRunning}
            onPress={() => runTask(() => launchApp(context))}
          />
          {failure === 'unreadable' && (
            <ExportPhotosButton variant="secondary" directory={PHOTO_DIRECTORY} />
          )}
        </StatusMessage>
      </ScrollContent>
    </Screen>
  );
}
