import { Mutex } from 'async-mutex';

import { createEntryRepository, type EntryRepository } from '@/services/repository/entryRepository';
import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/stores/stores';

/** What every action receives. Created once per `App`, so there is no global state. */
export interface AppContext {
  services: Services;
  stores: Stores;
  repository: EntryRepository;
  /** Held while journal files and rows change. See `runJournalWrite`. */
  journalMutex: Mutex;
}

export function createAppContext(services: Services): AppContext {
  return {
    services,
    stores: createStores(),
    repository: createEntryRepository(services.database),
    journalMutex: new Mutex(),
  };
}
