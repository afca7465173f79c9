import * as MailComposer from 'expo-mail-composer';
import { Linking } from 'react-native';

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailService {
  /** Opens `draft` in a mail app and never sends it. Rejects if the device has no mail app. */
  openDraft(draft: MailDraft): Promise<void>;
}

async function openDraft({ recipient, subject, body }: MailDraft): Promise<void> {
  if (await MailComposer.isAvailableAsync()) {
    await MailComposer.composeAsync({ recipients: [recipient], subject, body });
    return;
  }
  // The iOS composer needs an Apple Mail account. A mailto: URL reaches any other mail app.
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  await Linking.openURL(`mailto:${recipient}?${query}`);
}

export function createMailService(): MailService {
  return { openDraft };
}
