import type { Day, Instant } from './day';
import { lotKey } from './lot';

export type NoticeKind = 'recall' | 'safety' | 'info';

/** What a list shows of a notice. Each delivery and follow-up carries a copy. */
interface NoticeSummary {
  kind: NoticeKind;
  productId: string;
  title: string;
  issuedAt: Instant;
  withdrawnAt: Instant | null;
}

export interface Notice extends NoticeSummary {
  id: string;
  /** As the operator wrote them, with ranges expanded. Empty means every lot. */
  lots: string[];
  body: string;
  /** What a clinic should do. */
  action: string;
}

export interface NoticeDelivery extends NoticeSummary {
  /** `{noticeId}_{institutionId}` */
  id: string;
  noticeId: string;
  institutionId: string;
  /** Later than `issuedAt` where a matching record came afterwards. */
  deliveredAt: Instant;
  readAt: Instant | null;
}

export const FOLLOW_UP_STATUSES = ['to_contact', 'contacted', 'resolved'] as const;
export type FollowUpStatus = (typeof FOLLOW_UP_STATUSES)[number];

/** One active record that a notice concerns. Its patient can read it once `toldAt` is set. */
export interface FollowUp extends NoticeSummary {
  /** `{noticeId}_{recordId}` */
  id: string;
  noticeId: string;
  body: string;
  recordId: string;
  lot: string;
  date: Day;
  institutionId: string;
  institutionName: string;
  patientId: string;
  /** The patient's account. Null until the clinic tells its patients. */
  toldUid: string | null;
  toldAt: Instant | null;
  status: FollowUpStatus;
}

/** The lots of an active recall, in `recalledLots` under the notice's id, for every clinic. */
export type Recall = Pick<Notice, 'id' | 'productId' | 'lots'>;

/** The id of a clinic's delivery or a record's follow-up. Being fixed, it allows no second one. */
export function copyId(noticeId: string, holderId: string): string {
  return `${noticeId}_${holderId}`;
}

/** Works out the notice's keys once, for testing thousands of lots against them. */
export function lotKeyMatcher({ lots }: Pick<Notice, 'lots'>): (key: string) => boolean {
  const keys = new Set(lots.map(lotKey));
  return (key) => keys.size === 0 || keys.has(key);
}

export function covers(notice: Recall, pack: { productId: string; lot: string }): boolean {
  return notice.productId === pack.productId && lotKeyMatcher(notice)(lotKey(pack.lot));
}
