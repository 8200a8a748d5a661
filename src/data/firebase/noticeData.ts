import {
  doc,
  getCountFromServer,
  limit,
  orderBy,
  serverTimestamp,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { copyId } from '../../domain/notice';
import type { NoticeData } from '../services/database';
import { clinicQuery } from './clinicQuery';
import { watchDocument, watchQuery, write } from './documents';
import { answerOf } from './refusals';

async function count(query: Query): Promise<number> {
  return (await answerOf(getCountFromServer(query))).data().count;
}

export function noticeData(db: Firestore, institutionId: string): NoticeData {
  const ours = clinicQuery(db, institutionId);
  const followUps = (noticeId: string, ...constraints: QueryConstraint[]): Query =>
    ours('recallFollowUps', where('noticeId', '==', noticeId), ...constraints);

  return {
    deliveries: (most) =>
      watchQuery(ours('noticeDeliveries', orderBy('deliveredAt', 'desc'), limit(most))),
    unreadDeliveries: () => watchQuery(ours('noticeDeliveries', where('readAt', '==', null))),
    notice: (id) => watchDocument(doc(db, 'notices', id)),
    markRead(noticeId) {
      const delivery = doc(db, 'noticeDeliveries', copyId(noticeId, institutionId));
      return write(db, (transaction) =>
        transaction.update(delivery, { readAt: serverTimestamp() }),
      );
    },
    followUps: (noticeId, most) =>
      watchQuery(followUps(noticeId, orderBy('date', 'desc'), limit(most))),
    async countFollowUps(noticeId) {
      const [total, toContact, untold] = await Promise.all([
        count(followUps(noticeId)),
        count(followUps(noticeId, where('status', '==', 'to_contact'))),
        count(followUps(noticeId, where('toldAt', '==', null))),
      ]);
      return { total, toContact, untold };
    },
    setFollowUpStatus: (id, status) =>
      write(db, (transaction) => transaction.update(doc(db, 'recallFollowUps', id), { status })),
  };
}
