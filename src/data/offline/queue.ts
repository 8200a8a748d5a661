import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '../../domain/refusal';
import type { SavedData } from './savedData';

interface Slot<T> {
  position: number;
  item: T;
}

/** Unsent work, oldest first. It outlives a restart and a sign-out. */
export interface Queue<T> extends StoreApi<{ items: T[]; unreadable: number }> {
  /** Adds an item, or replaces it in its place. It is on the disk before it is shown. */
  put: (item: T) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export async function openQueue<T extends { id: string }>(
  saved: SavedData,
  name: string,
  report: (error: unknown) => void,
): Promise<Queue<T>> {
  // An entry an item, so that one write can never damage another record.
  const folder = `queue/${name}`;
  const { values, unreadable } = await saved.readFolder(folder);
  const slots = values as Map<string, Slot<T>>;
  const inOrder = (): Slot<T>[] => [...slots.values()].sort((a, b) => a.position - b.position);
  const items = (): T[] => inOrder().map(({ item }) => item);
  const store = createStore(() => ({ items: items(), unreadable }));
  let lastPosition = inOrder().pop()?.position ?? 0;

  return {
    ...store,
    async put(item) {
      lastPosition += 1;
      const slot = { position: slots.get(item.id)?.position ?? lastPosition, item };
      await saved.write(`${folder}/${item.id}`, slot).catch((error: unknown) => {
        report(error);
        throw new Refusal('not-stored');
      });
      slots.set(item.id, slot);
      store.setState({ items: items() });
    },
    async remove(id) {
      await saved.remove(`${folder}/${id}`);
      slots.delete(id);
      store.setState({ items: items() });
    },
  };
}
