import { onDocumentWritten } from 'firebase-functions/firestore';
import { FUNCTIONS_REGION } from '../../../src/domain/api';
import type { Institution } from '../../../src/domain/institution';
import type { VaccinationRecord } from '../../../src/domain/record';
import { read } from '../documents';
import { db } from '../firebase';
import { deliver } from './deliver';
import type { EhrNetwork } from './network';
import { isVoidedUnsent, markSending, recordDocument } from './recordState';

/** Room to wait out a dead instance's lease and then make every attempt. */
const TIMEOUT_SECONDS = 300;

/** Runs the transfers. If its instance dies, the event comes again and another takes over. */
export function followRecordToEhr(network: EhrNetwork): unknown {
  return onDocumentWritten(
    {
      document: 'records/{recordId}',
      region: FUNCTIONS_REGION,
      retry: true,
      timeoutSeconds: TIMEOUT_SECONDS,
    },
    async ({ data }) => {
      const before = read<VaccinationRecord>(data?.before);
      const after = read<VaccinationRecord>(data?.after);
      if (!after) return;

      const wasQueued = before && before.ehrState !== 'sending' && after.ehrState === 'sending';
      if (wasQueued) await deliver(network, after.id);
      else if (await goesUnasked(before, after)) await queue(after.id);
    },
  );
}

async function goesUnasked(
  before: VaccinationRecord | null,
  after: VaccinationRecord,
): Promise<boolean> {
  if (before?.revision === after.revision) return false;
  // Even a failed transfer may have been stored, so every change after one follows it.
  if (after.ehrState !== 'not_sent') return before !== null && after.ehrState !== 'sending';

  const clinic = read<Institution>(await db.doc(`institutions/${after.institutionId}`).get());
  return Boolean(clinic?.ehrAutoSend && clinic.ehrEndpoint);
}

/** Events can arrive late, so the record is read again. */
async function queue(recordId: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const record = read<VaccinationRecord>(await transaction.get(recordDocument(recordId)));
    if (record && !isVoidedUnsent(record)) markSending(transaction, record);
  });
}
