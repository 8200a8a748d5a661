import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { ehrErrorText, type EhrFailure } from '../../../src/domain/ehr';
import type { VaccinationRecord } from '../../../src/domain/record';
import { toDocument } from '../documents';
import { db } from '../firebase';

export function recordDocument(recordId: string): DocumentReference {
  return db.doc(`records/${recordId}`);
}

/** A record that was voided before any transfer is nothing that the EHR needs to hear of. */
export function isVoidedUnsent({ status, ehrState }: VaccinationRecord): boolean {
  return status === 'voided' && ehrState === 'not_sent';
}

/** This write starts a transfer. One that is under way takes up the newest state by itself. */
export function markSending(transaction: Transaction, record: VaccinationRecord): void {
  if (record.ehrState === 'sending') return;
  const sending = { ehrState: 'sending', ehrError: null, ehrQueuedAt: Date.now() };
  transaction.update(recordDocument(record.id), toDocument(sending));
}

export function markOutcome(
  transaction: Transaction,
  recordId: string,
  failure: EhrFailure | null,
): void {
  transaction.update(recordDocument(recordId), {
    ehrState: failure ? 'failed' : 'sent',
    ehrError: failure && ehrErrorText(failure),
    ehrQueuedAt: FieldValue.delete(),
  });
}
