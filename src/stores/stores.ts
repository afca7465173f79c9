import { createDraftStore } from './draft.store';
import { createEntitlementStore } from './entitlement.store';
import { createEntriesStore } from './entries.store';
import { createLaunchStore } from './launch.store';
import { createSettingsStore } from './settings.store';

export interface Stores {
  draft: ReturnType<typeof createDraftStore>;
  entitlement: ReturnType<typeof createEntitlementStore>;
  entries: ReturnType<typeof createEntriesStore>;
  launch: ReturnType<typeof createLaunchStore>;
  settings: ReturnType<typeof createSettingsStore>;
}

export function createStores(): Stores {
  return {
    draft: createDraftStore(),
    entitlement: createEntitlementStore(),
    entries: createEntriesStore(),
    launch: createLaunchStore(),
    settings: createSettingsStore(),
  };
}
