import type { ReactElement } from 'react';

import { RecoveredPhotosCard } from './RecoveredPhotosCard';
import { RepairCard } from './RepairCard';

/** What Home says after damage to the database. Renders nothing otherwise. */
export function RecoveryNotice(): ReactElement {
  return (
    <>
      <RepairCard />
      <RecoveredPhotosCard />
    </>
  );
}
