import { createBatchStore } from './batch.store';
import { createDraftStore } from './draft.store';
import { createEntitlementStore } from './entitlement.store';
import { createEntriesStore } from './entries.store';
import { createEntryDetailStore } from './entryDetail.store';
import { createLaunchStore } from './launch.store';
import { createReminderStore } from './reminder.store';
import { createSettingsStore } from './settings.store';

export interface Stores {
  batch: ReturnType<typeof createBatchStore>;
  draft: ReturnType<typeof createDraftStore>;
  entitlement: ReturnType<typeof createEntitlementStore>;
  entries: ReturnType<typeof createEntriesStore>;
  entryDetail: ReturnType<typeof createEntryDetailStore>;
  launch: ReturnType<typeof createLaunchStore>;
  reminder: ReturnType<typeof createReminderStore>;
  settings: ReturnType<typeof createSettingsStore>;
}

export function createStores(): Stores {
  return {
    batch: createBatchStore(),
    draft: createDraftStore(),
    entitlement: createEntitlementStore(),
    entries: createEntriesStore(),
    entryDetail: createEntryDetailStore(),
    launch: createLaunchStore(),
    reminder: createReminderStore(),
    settings: createSettingsStore(),
  };
}
