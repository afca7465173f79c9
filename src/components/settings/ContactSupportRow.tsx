import { type ReactElement, useState } from 'react';

import { createSupportDraft, openSupportDraft } from '@/actions/support';
import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import type { MailDraft } from '@/services/mail.service';

import { SettingsRow } from './SettingsRow';

/** Opens the support draft, or shows it for copying if the phone has no mail app. */
export function ContactSupportRow(): ReactElement {
  const context = useAppContext();
  const { runTask } = useAsyncTask('contactSupport', "Mail couldn't be opened");
  const [draft, setDraft] = useState<MailDraft | null>(null);
  const [isFallbackVisible, setIsFallbackVisible] = useState(false);

  async function contactSupport(): Promise<void> {
    const newDraft = await createSupportDraft(context);
    setDraft(newDraft);
    const isOpened = await openSupportDraft(context, newDraft);
    setIsFallbackVisible(!isOpened);
  }

  const hideFallback = (): void => setIsFallbackVisible(false);

  return (
    <>
      <SettingsRow
        icon="email-outline"
        label="Contact support"
        onPress={() => runTask(contactSupport)}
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
          {draft?.recipient}
        </AppText>
        <AppText selectable variant="caption" tone="secondary">
          {draft?.body.trim()}
        </AppText>
      </AppDialog>
    </>
  );
}
