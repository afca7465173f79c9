import { type ReactElement, useState } from 'react';

import { createSupportDraft, openSupportDraft } from '@/actions/support';
import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';

import { SettingsRow } from './SettingsRow';

export function ContactSupportRow(): ReactElement {
  const context = useAppContext();
  const { runTask } = useAsyncTask("Mail couldn't be opened");
  const [isFallbackVisible, setIsFallbackVisible] = useState(false);
  const { recipient, body } = createSupportDraft(context);

  async function contactSupport(): Promise<void> {
    const isOpened = await openSupportDraft(context);
    setIsFallbackVisible(!isOpened);
  }

  const hideFallback = (): void => setIsFallbackVisible(false);

  return (
    <>
      <SettingsRow
        icon="email-outline"
        label="Contact support"
        onPress={() => void runTask(contactSupport)}
      />
      <AppDialog
        isVisible={isFallbackVisible}
        title="No mail app found"
        onDismiss={hideFallback}
        actions={<Button variant="accent" label="Done" onPress={hideFallback} />}
      >
        <AppText tone="secondary">
          Write to this address and include the details below. Touch and hold to copy.
        </AppText>
        <AppText selectable variant="bodyStrong">
          {recipient}
        </AppText>
        <AppText selectable variant="caption" tone="secondary">
          {body.trim()}
        </AppText>
      </AppDialog>
    </>
  );
}
