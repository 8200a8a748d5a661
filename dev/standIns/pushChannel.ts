import {
  collection,
  deleteDoc,
  doc,
  onSnapshot,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PushChannel, PushMessage } from '../../src/data/services/device';
import type { Stop } from '../../src/data/services/watch';
import { fromDocument } from '../../src/domain/document';
import type { PushData } from '../../src/domain/push';

interface ArrivedPush {
  id: string;
  title: string;
  body: string;
  data: PushData;
}

export interface StandInPushChannel extends PushChannel {
  /** The phone's notification list, newest first. */
  tray: StoreApi<{ pushes: ArrivedPush[] }>;
  tap: (push: ArrivedPush) => void;
}

/** Receives what the stand-in sender of the Functions' dev entry leaves for this token. */
export function standInPushChannel(backstage: Firestore, token: string): StandInPushChannel {
  const tray = createStore<{ pushes: ArrivedPush[] }>(() => ({ pushes: [] }));
  const handlers = new Set<(message: PushMessage) => void>();
  let stop: Stop | undefined;

  function receive(push: ArrivedPush): void {
    // Taken off the server once it has arrived, as a push network does.
    deleteDoc(doc(backstage, 'devPushes', push.id)).catch(console.error);
    tray.setState(({ pushes }) => ({ pushes: [push, ...pushes] }));
    handlers.forEach((handler) => handler({ data: push.data, tapped: false }));
  }

  return {
    tray,
    tap({ id, data }) {
      tray.setState(({ pushes }) => ({ pushes: pushes.filter((push) => push.id !== id) }));
      handlers.forEach((handler) => handler({ data, tapped: true }));
    },
    register() {
      stop?.();
      stop = onSnapshot(
        query(collection(backstage, 'devPushes'), where('token', '==', token)),
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'added') receive(fromDocument(change.doc));
          }
        },
      );
      return Promise.resolve({ platform: 'android', token });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister: () => Promise.resolve(stop?.()),
  };
}
