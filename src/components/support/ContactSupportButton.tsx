import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';

import { ContactSupport } from './ContactSupport';

/** Needs neither the database nor navigation, so it works on the error screens. */
export function ContactSupportButton(): ReactElement {
  return <ContactSupport renderControl={(props) => <Button variant="text" {...props} />} />;
}
