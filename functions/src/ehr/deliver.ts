import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { EhrFailure } from '../../../src/domain/ehr';
import type { VaccinationRecord } from '../../../src/domain/record';
import { db } from '../firebase';
import { isWorthRetrying } from './judgeAnswer';
import type { EhrNetwork } from './network';
import { sendRecord } from './sendRecord';
import { endTransfer, holdLease, isHeld, readTransfer } from './transfers';

/** The first, and three retries. */
const MAX_ATTEMPTS = 4;
const LEASE_POLL_MS = 1_000;

interface Attempt {
  sender: string;
  record: VaccinationRecord;
  number: number;
}

/** Sends a `sending` record's newest state, and returns only once it is `sent` or `failed`. */
export async function deliver(network: EhrNetwork, recordId: string): Promise<void> {
  const sender = randomUUID();
  for (;;) {
    const attempt = await beginAttempt(recordId, sender);
    if (attempt === 'ended') return;
    if (attempt === 'held') {
      // The holder may be dead, and returning would use up the event that can replace it.
      await sleep(LEASE_POLL_MS);
      continue;
    }

    const failure = await sendRecord(network, attempt.record);
    if ((await endAttempt(attempt, failure)) === 'ended') return;
    if (failure) await sleep(network.backoffMs[attempt.number - 1] ?? network.backoffMs[0]);
  }
}

function beginAttempt(recordId: string, sender: string): Promise<Attempt | 'held' | 'ended'> {
  return db.runTransaction(async (transaction) => {
    const transfer = await readTransfer(transaction, recordId);
    if (!transfer) return 'ended';
    const { record, lease } = transfer;
    if (isHeld(lease) && lease?.sender !== sender) return 'held';

    const number = lease?.revision === record.revision ? lease.attempts + 1 : 1;
    if (number > MAX_ATTEMPTS) {
      endTransfer(transaction, recordId, { cause: 'interrupted' });
      return 'ended';
    }
    holdLease(transaction, recordId, { sender, revision: record.revision, attempts: number });
    return { sender, record, number };
  });
}

/** An outcome counts only while the lease is still ours and the record is as it was sent. */
function endAttempt(
  { sender, record, number }: Attempt,
  failure: EhrFailure | null,
): Promise<'again' | 'ended'> {
  return db.runTransaction(async (transaction) => {
    const transfer = await readTransfer(transaction, record.id);
    if (!transfer) return 'ended';
    if (transfer.lease?.sender !== sender) return 'again';
    if (transfer.record.revision !== record.revision) return 'again';
    if (failure && isWorthRetrying(failure) && number < MAX_ATTEMPTS) return 'again';
    endTransfer(transaction, record.id, failure);
    return 'ended';
  });
}
