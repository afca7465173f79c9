import type { ReactElement } from 'react';

import { ContactSupport } from '@/components/support/ContactSupport';

import { SettingsRow } from './SettingsRow';

export function ContactSupportRow(): ReactElement {
  return (
    <ContactSupport renderControl={(props) => <SettingsRow icon="email-outline" {...props} />} />
  );
}
