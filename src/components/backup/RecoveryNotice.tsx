import type { ReactElement } from 'react';

import { RecoveredPhotosCard } from '@/components/recovery/RecoveredPhotosCard';
import { RepairCard } from '@/components/recovery/RepairCard';

/** What Home says after damage to the database. Renders nothing otherwise. */
export function RecoveryNotice(): ReactElement {
  return (
    <>
      <RepairCard />
      <RecoveredPhotosCard />
    </>
  );
}
