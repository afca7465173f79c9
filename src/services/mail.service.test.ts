import * as MailComposer from 'expo-mail-composer';
import { Linking } from 'react-native';

import { createMailService } from './mail.service';

jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

const DRAFT = { recipient: 'help@example.com', subject: 'Q & A', body: 'One\nTwo' };

describe('openDraft', () => {
  test('opens the system composer when it is available', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);

    await createMailService().openDraft(DRAFT);

    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: ['help@example.com'],
      subject: 'Q & A',
      body: 'One\nTwo',
    });
  });

  test('falls back to an encoded mailto: URL', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);
    const openUrl = jest.spyOn(Linking, 'openURL');

    await createMailService().openDraft(DRAFT);

    expect(openUrl).toHaveBeenCalledWith(
      'mailto:help@example.com?subject=Q%20%26%20A&body=One%0ATwo',
    );
  });
});
