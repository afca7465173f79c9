import { Mutex } from 'async-mutex';

import { createEntryRepository, type EntryRepository } from '@/services/repository/entryRepository';
import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/stores/stores';

/** What every action receives. Created once per `App`. */
export interface AppContext {
  services: Services;
  stores: Stores;
  repository: EntryRepository;
  /** Held while journal files and rows change. See `runJournalWrite`. */
  journalMutex: Mutex;
}

/**
 * When Android recreates the activity, a new `App` mounts on the same services while the actions of
 * the previous one may still be running.
 */
const journalMutexes = new WeakMap<Services, Mutex>();

export function createAppContext(services: Services): AppContext {
  const journalMutex = journalMutexes.get(services) ?? new Mutex();
  journalMutexes.set(services, journalMutex);
  return {
    services,
    stores: createStores(),
    repository: createEntryRepository(services.database),
    journalMutex,
  };
}
