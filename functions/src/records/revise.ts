import type { Transaction } from 'firebase-admin/firestore';
import {
  changesBetween,
  editBar,
  type Revision,
  type VaccinationRecord,
} from '../../../src/domain/record';
import { Refusal } from '../../../src/domain/refusal';
import type { Member } from '../../../src/domain/staff';
import { read, toDocument } from '../documents';
import { db } from '../firebase';
import { writeRecord } from './writeRecord';

/** Another clinic is not even told that the record exists. */
export async function readRevisable(
  transaction: Transaction,
  id: string,
  member: Member,
): Promise<VaccinationRecord> {
  const record = read<VaccinationRecord>(await transaction.get(db.doc(`records/${id}`)));
  if (record?.institutionId !== member.institutionId) throw new Refusal('not-found');
  const bar = editBar(record, member, Date.now());
  if (bar) throw new Refusal(bar);
  return record;
}

interface Change {
  before: VaccinationRecord;
  after: VaccinationRecord;
  reason: string;
  member: Member;
}

/** Stores the changed record together with who changed what, when and why. */
export function revise(transaction: Transaction, { before, after, reason, member }: Change): void {
  const record = { ...after, revision: before.revision + 1, updatedAt: Date.now() };
  const revision: Revision = {
    ...changesBetween(before, after),
    id: String(record.revision),
    institutionId: record.institutionId,
    kind: record.status === 'voided' ? 'void' : 'edit',
    reason,
    staffId: member.id,
    at: record.updatedAt,
  };
  writeRecord(transaction, record);
  transaction.create(db.doc(`records/${record.id}/revisions/${revision.id}`), toDocument(revision));
}
