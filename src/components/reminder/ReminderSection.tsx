import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { openSystemSettings } from '@/actions/device';
import { enableReminder, updateReminder } from '@/actions/reminder';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SettingsSwitchRow } from '@/components/settings/SettingsSwitchRow';
import { formatTimeOfDay } from '@/domain/reminder/timeOfDay';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';

import { NotificationAccessDialog } from './NotificationAccessDialog';
import { TimeDialog } from './TimeDialog';

export function ReminderSection(): ReactElement {
  const context = useAppContext();
  const { settings, isBlocked } = useStore(context.stores.reminder);
  const { runTask } = useAsyncTask('updateReminder', "The reminder couldn't be changed");
  const [openDialog, setOpenDialog] = useState<'time' | 'access' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  async function toggleReminder(): Promise<void> {
    if (settings.isEnabled) await updateReminder(context, { isEnabled: false });
    else if (!(await enableReminder(context))) setOpenDialog('access');
  }

  function changeTime(time: string): void {
    closeDialog();
    void runTask(() => updateReminder(context, { time }));
  }

  function openSettings(): void {
    closeDialog();
    void runTask(() => openSystemSettings(context));
  }

  return (
    <>
      <SettingsGroup>
        <SettingsSwitchRow
          icon="bell-outline"
          label="Daily reminder"
          description="Skips days you've already logged"
          isOn={settings.isEnabled}
          onToggle={() => runTask(toggleReminder)}
        />
        {settings.isEnabled && (
          <SettingsRow
            icon="clock-outline"
            label="Reminder time"
            value={formatTimeOfDay(settings.time)}
            onPress={() => setOpenDialog('time')}
          />
        )}
        {isBlocked && (
          <SettingsRow
            icon="bell-off-outline"
            label="Notifications are off for Evenline"
            isWarning
            onPress={() => setOpenDialog('access')}
          />
        )}
      </SettingsGroup>
      {openDialog === 'time' && (
        <TimeDialog initialTime={settings.time} onConfirm={changeTime} onDismiss={closeDialog} />
      )}
      <NotificationAccessDialog
        isVisible={openDialog === 'access'}
        onOpenSettings={openSettings}
        onDismiss={closeDialog}
      />
    </>
  );
}
