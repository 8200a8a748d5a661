import type { Checkin } from '../../../src/domain/checkin';
import type { NoticeDelivery } from '../../../src/domain/notice';

type Queued = Pick<Checkin, 'status'>;
type Delivered = Pick<NoticeDelivery, 'deliveredAt'>;

/** A scan, first or after a cancellation. Staff who put a patient back to waiting need no push. */
export function isArrival(before: Queued | null, after: Queued): boolean {
  return after.status === 'waiting' && (before === null || before.status === 'cancelled');
}

/** A first delivery, or one that a late record renewed. Reading and withdrawing keep the time. */
export function isNewDelivery(before: Delivered | null, after: Delivered): boolean {
  return after.deliveredAt !== before?.deliveredAt;
}
