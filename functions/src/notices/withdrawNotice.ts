import type { Notice } from '../../../src/domain/notice';
import { readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';
import { inBatches } from './batches';

/** Lifts a recall's block and marks every copy of the notice. A second run finishes the first. */
export async function withdrawNotice(id: string): Promise<void> {
  const noticeRef = db.doc(`notices/${id}`);
  const withdrawal = await db.runTransaction(async (transaction) => {
    const notice = readOrRefuse<Notice>(await transaction.get(noticeRef));
    const change = toDocument({ withdrawnAt: notice.withdrawnAt ?? Date.now() });
    transaction.update(noticeRef, change);
    transaction.delete(db.doc(`recalledLots/${id}`));
    return change;
  });

  // No copy can appear from here on: each is made in a transaction that reads the notice.
  for (const collection of ['noticeDeliveries', 'recallFollowUps']) {
    const unmarked = await db
      .collection(collection)
      .where('noticeId', '==', id)
      .where('withdrawnAt', '==', null)
      .select()
      .get();
    await inBatches(unmarked.docs, async (transaction, batch) => {
      for (const copy of await transaction.getAll(...batch.map(({ ref }) => ref))) {
        if (copy.exists) transaction.update(copy.ref, withdrawal);
      }
    });
  }
}
