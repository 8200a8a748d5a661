import type { Notice, NoticeDelivery } from '../../../src/domain/notice';

type Summary = Pick<
  NoticeDelivery,
  'noticeId' | 'kind' | 'productId' | 'title' | 'issuedAt' | 'withdrawnAt'
>;

/** What every delivery and follow-up repeats of its notice. */
export function summaryOf({ id, kind, productId, title, issuedAt, withdrawnAt }: Notice): Summary {
  return { noticeId: id, kind, productId, title, issuedAt, withdrawnAt };
}
