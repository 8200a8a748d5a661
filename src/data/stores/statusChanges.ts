import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StatusChange } from '../../domain/checkin';
import { reasonOf } from '../../domain/refusal';
import type { Queue } from '../offline/queue';
import type { Checkins } from './checkins';
import type { ConnectionState } from './connection';
import type { Scope } from './scope';
import { canSend, startSending } from './startSending';

export type QueuedChange = StatusChange & { id: string };

export interface StatusChanges {
  queue: Queue<QueuedChange>;
  /** Counts the changes that came too late to apply, so that the user can be told. */
  overruled: StoreApi<{ count: number }>;
  make: (change: StatusChange) => Promise<void>;
}

interface Parts {
  queue: Queue<QueuedChange>;
  connection: StoreApi<ConnectionState>;
  checkins: Checkins;
}

export function createStatusChanges(scope: Scope, parts: Parts): StatusChanges {
  const { queue, connection, checkins } = parts;
  const overruled = createStore(() => ({ count: 0 }));

  async function upload(change: QueuedChange): Promise<void> {
    const status = await scope.database.changeStatus(change).catch((error: unknown) => {
      // The check-in has left the display period, and nobody can change it any more.
      if (reasonOf(error) === 'not-allowed') return null;
      throw error;
    });
    if (!scope.isOpen()) return;
    if (status) checkins.noteStatus(change.checkinId, status);
    if (status !== change.to) overruled.setState(({ count }) => ({ count: count + 1 }));
    await queue.remove(change.id);
  }

  // Each change builds on the one before, so a failure ends the round.
  const sendNow = startSending(scope, connection, async () => {
    for (const change of queue.getState().items) {
      if (!canSend(scope)) return 'some-left';
      await upload(change);
    }
    return 'all-sent';
  });

  return {
    queue,
    overruled,
    async make(change) {
      await queue.put({ ...change, id: scope.services.phone.newId() });
      sendNow();
    },
  };
}
