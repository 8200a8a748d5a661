import type { Transaction } from 'firebase-admin/firestore';
import { recordEntry } from '../../../src/domain/history';
import type { VaccinationRecord } from '../../../src/domain/record';
import { toDocument } from '../documents';
import { db } from '../firebase';

/** Writes a record and keeps the patient's history in step: one entry for each active record. */
export function writeRecord(transaction: Transaction, record: VaccinationRecord): void {
  transaction.set(db.doc(`records/${record.id}`), toDocument(record));
  const entry = db.doc(`patients/${record.patientId}/history/${record.id}`);
  if (record.status === 'voided') transaction.delete(entry);
  else transaction.set(entry, toDocument(recordEntry(record, record.institutionId)));
}
