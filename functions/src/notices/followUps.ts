import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Institution } from '../../../src/domain/institution';
import { copyId, type FollowUp, type Notice } from '../../../src/domain/notice';
import type { VaccinationRecord } from '../../../src/domain/record';
import { read, readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';
import { getEach, inBatches } from './batches';
import { summaryOf } from './copies';
import { deliver } from './deliveries';
import { recordMatcher } from './matching';

type NewMatch = VaccinationRecord & { isLate: boolean };

/**
 * Makes a notice's follow-ups agree with these records as they now stand. Everything is read again
 * in the transaction, so it is safe to repeat, in any order, beside saves and a withdrawal.
 */
export async function syncFollowUps(noticeId: string, recordIds: string[]): Promise<void> {
  await inBatches(recordIds, (transaction, batch) => syncBatch(transaction, noticeId, batch));
}

async function syncBatch(
  transaction: Transaction,
  noticeId: string,
  recordIds: string[],
): Promise<void> {
  const followUpIds = recordIds.map((recordId) => copyId(noticeId, recordId));
  const [noticeDoc, recordDocs, followUpDocs] = await Promise.all([
    transaction.get(db.doc(`notices/${noticeId}`)),
    getEach(transaction, 'records', recordIds),
    getEach(transaction, 'recallFollowUps', followUpIds),
  ]);
  const notice = readOrRefuse<Notice>(noticeDoc);
  const matches = recordMatcher(notice);
  const rows = followUpDocs.map((followUpDoc, index) => {
    const record = read<VaccinationRecord>(recordDocs[index]);
    return {
      ref: followUpDoc.ref,
      followUp: read<FollowUp>(followUpDoc),
      match: record && matches(record) ? record : null,
      isLate: isWrittenAfter(recordDocs[index], noticeDoc),
    };
  });

  if (notice.withdrawnAt === null) {
    const newMatches = rows.flatMap(({ followUp, match, isLate }) =>
      match && !followUp ? [{ ...match, isLate }] : [],
    );
    await openFollowUps(transaction, notice, newMatches);
  }
  for (const { ref, followUp, match } of rows) {
    if (!followUp) continue;
    if (!match) transaction.delete(ref);
    else if (followUp.lot !== match.lot || followUp.date !== match.date) {
      transaction.update(ref, { lot: match.lot, date: match.date });
    }
  }
}

/** By Firestore's own clock, since `issuedAt` comes from the operator's machine. */
function isWrittenAfter(record: DocumentSnapshot | undefined, notice: DocumentSnapshot): boolean {
  return Boolean(record?.updateTime && notice.createTime && record.updateTime > notice.createTime);
}

async function openFollowUps(
  transaction: Transaction,
  notice: Notice,
  matches: NewMatch[],
): Promise<void> {
  const clinicIds = [...new Set(matches.map(({ institutionId }) => institutionId))];
  const clinics = await getEach(transaction, 'institutions', clinicIds);
  const names = new Map(clinics.map((clinic) => [clinic.id, read<Institution>(clinic)?.name]));
  await deliver(transaction, notice, matches);

  for (const record of matches) {
    const followUp: FollowUp = {
      ...summaryOf(notice),
      id: copyId(notice.id, record.id),
      body: notice.body,
      recordId: record.id,
      lot: record.lot,
      date: record.date,
      institutionId: record.institutionId,
      institutionName: names.get(record.institutionId) ?? '',
      patientId: record.patientId,
      toldUid: null,
      toldAt: null,
      status: 'to_contact',
    };
    transaction.create(db.doc(`recallFollowUps/${followUp.id}`), toDocument(followUp));
  }
}
