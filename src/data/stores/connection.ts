import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS, type Instant } from '../../domain/day';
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
  let serverAnswers: boolean | undefined;
  let awakeSince = clock.now();

  function updateOnline(): void {
    store.setState({ online: network.getState().connected && serverAnswers !== false });
  }

  function noteSynced(): void {
    if (!serverAnswers || !store.getState().online) return;
    store.setState({ syncedAt: clock.now() });
    cache.set('synced-at', clock.now());
  }

  const stopWatching = keepWatching(database.inTouch(), {
    next(inTouch) {
      serverAnswers = inTouch;
      updateOnline();
      noteSynced();
    },
    error: services.report,
  });
  scope.onClose(stopWatching);
  scope.onClose(network.subscribe(updateOnline));

  // A quiet connection means that nothing has changed, but after a sleep it may simply be dead.
  clock.subscribe(({ now }, before) => {
    if (Math.abs(now - before.now) > MINUTE_MS) awakeSince = now;
    if (now - awakeSince >= MINUTE_MS) noteSynced();
  });
  return store;
}
