import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordDraft, VaccinationRecord } from '../../domain/record';
import { Refusal, type RefusalDetails, type RefusalReason } from '../../domain/refusal';
import type { QueuedRecord, UnsentRecord } from '../../domain/unsentRecord';
import type { Queue } from '../offline/queue';
import type { ConnectionState } from './connection';
import type { Consents } from './consents';
import type { Scope } from './scope';
import { canSend, startSending } from './startSending';

export interface UnsentRecords extends StoreApi<{ items: UnsentRecord[]; unreadable: number }> {
  /** Resolves once the record is safe on the phone. It is uploaded from there. */
  save: (draft: RecordDraft) => Promise<void>;
  /** Sends a refused record again: with a reason, as a dose that was really given. */
  resend: (record: UnsentRecord, keepReason: string | null) => Promise<void>;
  discard: (id: string) => Promise<void>;
}

/** These say nothing against the record, so it is sent again later. */
const PASSING_REASONS: RefusalReason[] = ['unreachable', 'signed-out', 'suspended', 'not-allowed'];

interface Parts {
  queue: Queue<QueuedRecord>;
  connection: StoreApi<ConnectionState>;
  consents: Consents;
  onStored: (record: VaccinationRecord) => void;
}

export function createUnsentRecords(scope: Scope, parts: Parts): UnsentRecords {
  const { queue, connection, consents, onStored } = parts;
  const { server, report } = scope.services;
  // A refusal can quote the patient's history, so it is never stored. The server will repeat it.
  const refusals = new Map<string, RefusalDetails>();
  const items = (): UnsentRecord[] =>
    queue
      .getState()
      .items.map((record) => ({ ...record, refusal: refusals.get(record.id) ?? null }));
  const store = createStore(() => ({ items: items(), unreadable: queue.getState().unreadable }));
  const publish = (): void => store.setState({ items: items() });
  const toSend = (): QueuedRecord[] => queue.getState().items.filter(({ id }) => !refusals.has(id));

  async function upload(record: QueuedRecord): Promise<void> {
    try {
      const stored = await server.call('saveRecord', record);
      if (!scope.isOpen()) return;
      onStored(stored);
      await queue.remove(record.id);
    } catch (error) {
      report(error);
      if (!(error instanceof Refusal) || PASSING_REASONS.includes(error.details.reason)) return;
      refusals.set(record.id, error.details);
      publish();
    }
  }

  const sendNow = startSending(scope, connection, async () => {
    for (const record of toSend()) {
      if (canSend(scope)) await upload(record);
    }
    return toSend().length === 0 ? 'all-sent' : 'some-left';
  });

  function askAgain(id: string): void {
    refusals.delete(id);
    publish();
    sendNow();
  }

  queue.subscribe(publish);
  consents.subscribe((now, before) => {
    for (const { id, patientId } of queue.getState().items) {
      if (before[patientId] && now[patientId] === null) askAgain(id);
    }
  });

  return {
    ...store,
    save: (draft) => queue.put({ ...draft, keepReason: null }).then(sendNow),
    async resend({ refusal, ...record }, keepReason) {
      await queue.put({ ...record, keepReason });
      askAgain(record.id);
    },
    async discard(id) {
      await queue.remove(id);
      refusals.delete(id);
    },
  };
}
