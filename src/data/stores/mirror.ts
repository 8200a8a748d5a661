import { createStore, type StoreApi } from 'zustand/vanilla';
import { reasonOf, type RefusalReason } from '../../domain/refusal';
import type { Stop, Watch } from '../services/watch';
import { keepWatching } from './keepWatching';
import type { Scope } from './scope';

export interface Loaded<T> {
  /** Undefined until the cache or the server has given one. */
  value: T | undefined;
  problem: RefusalReason | null;
}

/** Server data that the phone keeps a copy of: the cached one first, then the live one. */
export interface Mirror<T> extends StoreApi<Loaded<T> & { reloading: boolean }> {
  /** Asks the server afresh. What is on screen stays until it answers. */
  reload: () => void;
  /** Takes in what has become known by another way than the watch. */
  update: (change: (value: T) => T) => void;
}

export function createMirror<T>(scope: Scope, name: string, source: Watch<T>): Mirror<T> {
  const store = createStore<Loaded<T> & { reloading: boolean }>(() => ({
    value: scope.cache.get<T>(name),
    problem: null,
    reloading: false,
  }));

  function listen(): Stop {
    return keepWatching(source, {
      next: (value) => store.setState({ value, problem: null, reloading: false }),
      error(error) {
        scope.services.report(error);
        store.setState({ problem: reasonOf(error), reloading: false });
      },
    });
  }

  let stop = listen();
  scope.onClose(() => stop());
  store.subscribe(({ value }, before) => {
    if (value !== before.value) scope.cache.set(name, value);
  });

  return {
    ...store,
    reload() {
      stop();
      store.setState({ reloading: true });
      stop = listen();
    },
    update(change) {
      const { value } = store.getState();
      if (value !== undefined) store.setState({ value: change(value) });
    },
  };
}
