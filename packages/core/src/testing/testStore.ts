import { v4 as randomId } from 'uuid';

import { openStore, type Store, type StoreOptions } from '../store';
import { sqlJsConnection } from './sqlJs';

/** The real store on an empty database. */
export function openTestStore(options: Partial<StoreOptions> = {}): Store {
  return openStore({
    connect: () => sqlJsConnection(),
    now: Date.now,
    newDeviceId: () => randomId().slice(0, 8),
    ...options,
  });
}
