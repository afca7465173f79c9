import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { hideMessage } from 'react-native-flash-message';

import { getAppVersion } from '@/actions/device';
import { BackupSection } from '@/components/backup/BackupSection';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { ReminderSection } from '@/components/reminder/ReminderSection';
import { BillingSection } from '@/components/settings/BillingSection';
import { ContactSupportRow } from '@/components/settings/ContactSupportRow';
import { DeleteAllEntriesRow } from '@/components/settings/DeleteAllEntriesRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useAppContext } from '@/hooks/useAppContext';

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const appVersion = getAppVersion(useAppContext());
  // Its messages are at the bottom, where they would cover the next screen's primary button.
  useFocusEffect(useCallback(() => () => hideMessage(), []));

  return (
    <Screen>
      <ScreenHeader title="Settings" leading={<BackButton />} />
      <ScrollContent>
        <BillingSection />
        <ReminderSection />
        <BackupSection />
        <SettingsGroup>
          <ContactSupportRow />
          <SettingsRow
            icon="shield-check-outline"
            label="Privacy Policy"
            onPress={() => router.navigate('/privacy')}
          />
          <SettingsRow
            icon="file-document-outline"
            label="Terms of Use"
            onPress={() => router.navigate('/terms')}
          />
        </SettingsGroup>
        <SettingsGroup>
          <DeleteAllEntriesRow />
        </SettingsGroup>
        <AppText variant="caption" tone="secondary" className="text-center">
          Evenline {appVersion}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
