import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { MINUTE_MS, type Instant } from '../../../src/domain/day';
import type { EhrFailure } from '../../../src/domain/ehr';
import type { VaccinationRecord } from '../../../src/domain/record';
import { read, toDocument } from '../documents';
import { db } from '../firebase';
import { markOutcome, recordDocument } from './recordState';

/** Well over one attempt and the longest pause after it. */
const LEASE_MS = MINUTE_MS;

/** The right to send one record. Two senders at once could deliver an older state last. */
export interface Lease {
  sender: string;
  revision: number;
  /** How many attempts at that revision were begun, also by senders that died. */
  attempts: number;
  expiresAt: Instant;
}

interface Transfer {
  record: VaccinationRecord;
  lease: Lease | null;
}

function leaseDocument(recordId: string): DocumentReference {
  return db.doc(`ehrTransfers/${recordId}`);
}

/** Null unless the record is `sending`. */
export async function readTransfer(
  transaction: Transaction,
  recordId: string,
): Promise<Transfer | null> {
  const [recordDoc, leaseDoc] = await transaction.getAll(
    recordDocument(recordId),
    leaseDocument(recordId),
  );
  const record = read<VaccinationRecord>(recordDoc);
  return record?.ehrState === 'sending' ? { record, lease: read<Lease>(leaseDoc) } : null;
}

export function isHeld(lease: Lease | null): boolean {
  return lease !== null && lease.expiresAt > Date.now();
}

export function holdLease(
  transaction: Transaction,
  recordId: string,
  lease: Omit<Lease, 'expiresAt'>,
): void {
  const expiresAt = Date.now() + LEASE_MS;
  transaction.set(leaseDocument(recordId), toDocument({ ...lease, expiresAt }));
}

export function endTransfer(
  transaction: Transaction,
  recordId: string,
  failure: EhrFailure | null,
): void {
  markOutcome(transaction, recordId, failure);
  transaction.delete(leaseDocument(recordId));
}
