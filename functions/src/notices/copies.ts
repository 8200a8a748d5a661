import type { Notice, NoticeDelivery } from '../../../src/domain/notice';

type Summary = Pick<
  NoticeDelivery,
  'noticeId' | 'kind' | 'productId' | 'title' | 'issuedAt' | 'withdrawnAt'
>;

/** The id of a clinic's delivery or a record's follow-up. Being fixed, it allows no second one. */
export function copyId(noticeId: string, holderId: string): string {
  return `${noticeId}_${holderId}`;
}

/** What every delivery and follow-up repeats of its notice. */
export function summaryOf({ id, kind, productId, title, issuedAt, withdrawnAt }: Notice): Summary {
  return { noticeId: id, kind, productId, title, issuedAt, withdrawnAt };
}
