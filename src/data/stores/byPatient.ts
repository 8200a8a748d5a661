import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cache } from '../offline/cache';

/** A store with a value for each patient, each cached by itself so that a change writes only one. */
export function createByPatient<T>(cache: Cache, name: string): StoreApi<Record<string, T>> {
  const prefix = `${name}/`;
  const cached = cache.names().filter((key) => key.startsWith(prefix));
  const store = createStore<Record<string, T>>(() =>
    Object.fromEntries(cached.map((key) => [key.slice(prefix.length), cache.get(key) as T])),
  );
  store.subscribe((now, before) => {
    for (const id of Object.keys({ ...before, ...now })) {
      if (!(id in now)) cache.remove(prefix + id);
      else if (now[id] !== before[id]) cache.set(prefix + id, now[id]);
    }
  });
  return store;
}
