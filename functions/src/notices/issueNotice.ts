import { lotKey } from '../../../src/domain/lot';
import type { Notice, Recall } from '../../../src/domain/notice';
import { read, toDocument } from '../documents';
import { db } from '../firebase';
import { sha256 } from '../sha256';
import { deliverByUsage } from './deliveries';
import { syncFollowUps } from './followUps';
import { matchingRecordIds } from './matching';

export type NoticeDraft = Omit<Notice, 'id' | 'issuedAt' | 'withdrawnAt'>;

/** The same words about the same lots are the same notice, so a second run continues the first. */
export function noticeIdOf({ kind, productId, lots, title, body, action }: NoticeDraft): string {
  const keys = [...new Set(lots.map(lotKey))].sort();
  const content = JSON.stringify([kind, productId, keys, title, body, action]);
  return sha256(content).slice(0, 16);
}

/** Issues a notice in full. Running it again adds only what is missing. */
export async function issueNotice(draft: NoticeDraft): Promise<Notice> {
  const notice = await announce(draft);
  await followUpRecords(notice);
  return notice;
}

/** The urgent half: blocks a recall's lots everywhere, and tells the clinics that gave them. */
export async function announce(draft: NoticeDraft): Promise<Notice> {
  const notice = await storeOnce(draft);
  if (notice.withdrawnAt !== null) throw new Error(`Notice ${notice.id} was withdrawn.`);
  await deliverByUsage(notice);
  return notice;
}

/** The long half. It reads the records themselves, so it also reaches a clinic not yet indexed. */
export async function followUpRecords(notice: Notice): Promise<void> {
  await syncFollowUps(notice.id, await matchingRecordIds(notice));
}

function storeOnce(draft: NoticeDraft): Promise<Notice> {
  const id = noticeIdOf(draft);
  const noticeRef = db.doc(`notices/${id}`);
  return db.runTransaction(async (transaction) => {
    const earlier = read<Notice>(await transaction.get(noticeRef));
    if (earlier) return earlier;

    const notice: Notice = { ...draft, id, issuedAt: Date.now(), withdrawnAt: null };
    transaction.create(noticeRef, toDocument(notice));
    if (notice.kind === 'recall') {
      const recall: Recall = { id, productId: notice.productId, lots: notice.lots };
      transaction.create(db.doc(`recalledLots/${id}`), toDocument(recall));
    }
    return notice;
  });
}
