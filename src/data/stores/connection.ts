import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../domain/day';
import type { Clock } from './clock';
import { keepWatching } from './keepWatching';
import type { Scope } from './scope';

export interface ConnectionState {
  online: boolean;
  /** When the phone last heard from the server, which is the age of its data. */
  syncedAt: Instant | null;
}

export function createConnection(scope: Scope, clock: Clock): StoreApi<ConnectionState> {
  const { cache, network, database, services } = scope;
  const store = createStore<ConnectionState>(() => ({
    online: network.getState().connected,
    syncedAt: cache.get<Instant>('synced-at') ?? null,
  }));
  let server: 'not-asked' | 'answering' | 'silent' = 'not-asked';

  function update(): void {
    const online = network.getState().connected && server !== 'silent';
    const heard = online && server === 'answering';
    store.setState(heard ? { online, syncedAt: clock.now() } : { online });
    if (heard) cache.set('synced-at', clock.now());
  }

  const stopWatching = keepWatching(database.inTouch(), {
    next(inTouch) {
      server = inTouch ? 'answering' : 'silent';
      update();
    },
    error: services.report,
  });
  scope.onClose(stopWatching);
  scope.onClose(network.subscribe(update));
  clock.subscribe(update);
  return store;
}
