import type { StoreApi } from 'zustand/vanilla';
import type { RecordDraft, VaccinationRecord } from '../../domain/record';
import { Refusal, type RefusalReason } from '../../domain/refusal';
import type { UnsentRecord } from '../../domain/unsentRecord';
import type { Queue } from '../offline/queue';
import type { ConnectionState } from './connection';
import type { Scope } from './scope';
import { canSend, startSending } from './startSending';

export interface UnsentRecords {
  queue: Queue<UnsentRecord>;
  /** Resolves once the record is safe on the phone. It is uploaded from there. */
  save: (draft: RecordDraft) => Promise<void>;
  /** Sends a refused record again, as a dose that was really given. */
  keep: (record: UnsentRecord, reason: string) => Promise<void>;
  sendNow: () => void;
}

/** These say nothing against the record, so it is sent again later. */
const PASSING_REASONS: RefusalReason[] = ['unreachable', 'signed-out', 'suspended', 'not-allowed'];

interface Parts {
  queue: Queue<UnsentRecord>;
  connection: StoreApi<ConnectionState>;
  onStored: (record: VaccinationRecord) => void;
}

export function createUnsentRecords(scope: Scope, parts: Parts): UnsentRecords {
  const { queue, connection, onStored } = parts;
  const { server, report } = scope.services;
  const toSend = (): UnsentRecord[] => queue.getState().items.filter(({ refusal }) => !refusal);

  async function upload(record: UnsentRecord): Promise<void> {
    const { refusal, ...request } = record;
    try {
      const stored = await server.call('saveRecord', request);
      if (!scope.isOpen()) return;
      onStored(stored);
      await queue.remove(record.id);
    } catch (error) {
      report(error);
      const refused = error instanceof Refusal && !PASSING_REASONS.includes(error.details.reason);
      if (refused && scope.isOpen()) await queue.put({ ...record, refusal: error.details });
    }
  }

  const sendNow = startSending(scope, connection, async () => {
    for (const record of toSend()) {
      if (canSend(scope)) await upload(record);
    }
    return toSend().length === 0 ? 'all-sent' : 'some-left';
  });

  async function enqueue(draft: RecordDraft, keepReason: string | null): Promise<void> {
    await queue.put({ ...draft, keepReason, refusal: null });
    sendNow();
  }

  return { queue, save: (draft) => enqueue(draft, null), keep: enqueue, sendNow };
}
