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

/** For an action that touches no store. */
export type ServicesContext = Pick<AppContext, 'services'>;

type SharedContext = Pick<AppContext, 'repository' | 'journalMutex'>;

/**
 * When Android recreates the activity, a new `App` mounts on the same services while the actions of
 * the previous one may still be running. Both must use one connection and one mutex.
 */
const sharedContexts = new WeakMap<Services, SharedContext>();

export function createAppContext(services: Services): AppContext {
  const sharedContext = sharedContexts.get(services) ?? {
    repository: createEntryRepository(services.database),
    journalMutex: new Mutex(),
  };
  sharedContexts.set(services, sharedContext);
  return { services, stores: createStores(), ...sharedContext };
}
