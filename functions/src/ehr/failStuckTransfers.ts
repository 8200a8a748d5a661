import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../../../src/domain/api';
import { MINUTE_MS } from '../../../src/domain/day';
import { db } from '../firebase';
import { endTransfer, isHeld, readTransfer } from './transfers';

const STUCK_AFTER_MS = 10 * MINUTE_MS;

/** The last resort for a record whose event never came back: it fails, and so offers Retry. */
export const failStuckTransfers = onSchedule(
  { schedule: 'every 5 minutes', region: FUNCTIONS_REGION },
  async () => {
    const longAgo = Timestamp.fromMillis(Date.now() - STUCK_AFTER_MS);
    const stuck = await db.collection('records').where('ehrQueuedAt', '<', longAgo).select().get();
    for (const { id } of stuck.docs) {
      await db.runTransaction(async (transaction) => {
        const transfer = await readTransfer(transaction, id);
        if (!transfer || isHeld(transfer.lease)) return;
        endTransfer(transaction, id, { cause: 'interrupted' });
      });
    }
  },
);
