import type { ReactElement } from 'react';

import { launchApp, repairAndLaunch } from '@/actions/launch/launchApp';
import { Button } from '@/components/common/Button';
import { ErrorLayout } from '@/components/recovery/ErrorLayout';
import { RecoveryOptions } from '@/components/recovery/RecoveryOptions';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { STORAGE_FULL_TEXT } from '@/messages/flashMessages';
import type { LaunchFailure } from '@/stores/launch.store';

const FAILURE_CONTENT = {
  unreadable: {
    icon: 'database-alert-outline',
    title: "Your journal couldn't be opened",
    description:
      'Nothing has been deleted. Restart the phone and try again, or use an option below. Reinstalling removes your journal, so export it first.',
  },
  newerVersion: {
    icon: 'update',
    title: 'Update Evenline to open your journal',
    description: 'A newer version of the app saved it. Nothing has been changed or deleted.',
  },
  storageFull: {
    icon: 'harddisk',
    title: STORAGE_FULL_TEXT.title,
    description: `Nothing has been deleted. ${STORAGE_FULL_TEXT.description} Keep Evenline installed: removing it deletes your journal.`,
  },
} as const;

const NEWER_VERSION_WARNING =
  'An import converts your journal to this older version. Its photos, dates, tilts and notes stay, but anything that only the newer version stores is lost.';

interface LaunchErrorScreenProps {
  failure: LaunchFailure;
}

export function LaunchErrorScreen({ failure }: LaunchErrorScreenProps): ReactElement {
  const context = useAppContext();
  const { isRunning, runTask } = useAsyncTask('repairJournal', "Your journal couldn't be repaired");
  const relaunchApp = (): void => void runTask(() => launchApp(context));
  const repairJournal = (): void => void runTask(() => repairAndLaunch(context));

  return (
    <ErrorLayout
      {...FAILURE_CONTENT[failure]}
      primaryButton={<Button label="Try again" isLoading={isRunning} onPress={relaunchApp} />}
    >
      <RecoveryOptions
        onImported={relaunchApp}
        importWarning={failure === 'newerVersion' ? NEWER_VERSION_WARNING : undefined}
        onRepair={failure === 'unreadable' ? repairJournal : undefined}
      />
    </ErrorLayout>
  );
}
