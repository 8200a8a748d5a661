import type { Transaction } from 'firebase-admin/firestore';
import { copyId, type Notice, type NoticeDelivery } from '../../../src/domain/notice';
import type { VaccinationRecord } from '../../../src/domain/record';
import { read, readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';
import { getEach, inBatches } from './batches';
import { summaryOf } from './copies';
import { usageOf } from './lotUsage';
import { recordMatcher } from './matching';

interface Recipient {
  institutionId: string;
  /** True where the matching record came after the notice. */
  isLate?: boolean;
}

/**
 * Gives each clinic its one delivery. A late record makes a delivery that was read unread again,
 * because the clinic has another patient to contact. Call it before any write of the transaction.
 */
export async function deliver(
  transaction: Transaction,
  notice: Notice,
  recipients: Recipient[],
): Promise<void> {
  const clinics = [...new Set(recipients.map(({ institutionId }) => institutionId))];
  const ids = clinics.map((institutionId) => copyId(notice.id, institutionId));
  const stored = await getEach(transaction, 'noticeDeliveries', ids);

  for (const [index, institutionId] of clinics.entries()) {
    const earlier = read<NoticeDelivery>(stored[index]);
    const hasNews = recipients.some((one) => one.isLate && one.institutionId === institutionId);
    if (earlier && !(hasNews && earlier.readAt !== null)) continue;
    const delivery: NoticeDelivery = {
      ...summaryOf(notice),
      id: copyId(notice.id, institutionId),
      institutionId,
      deliveredAt: Date.now(),
      readAt: null,
    };
    transaction.set(db.doc(`noticeDeliveries/${delivery.id}`), toDocument(delivery));
  }
}

/** Reaches the clinics through the index of lots, without waiting for all their records. */
export async function deliverByUsage(notice: Notice): Promise<void> {
  const usage = await usageOf(notice);
  const sampleIds = usage.flatMap(({ lots }) => lots[0]?.sampleRecordId ?? []);

  await inBatches(sampleIds, async (transaction, recordIds) => {
    const [noticeDoc, samples] = await Promise.all([
      transaction.get(db.doc(`notices/${notice.id}`)),
      getEach(transaction, 'records', recordIds),
    ]);
    if (readOrRefuse<Notice>(noticeDoc).withdrawnAt !== null) return;
    const records = samples.flatMap((sample) => read<VaccinationRecord>(sample) ?? []);
    await deliver(transaction, notice, records.filter(recordMatcher(notice)));
  });
}
