import { createHash } from 'node:crypto';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { Refusal } from '../../src/domain/refusal';
import { read } from './documents';
import { db } from './firebase';

/** At most `max` counted attempts by one subject in each window of the clock. */
export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

function counter(limit: RateLimit, subject: string): DocumentReference {
  const window = Math.floor(Date.now() / limit.windowMs);
  const hashed = createHash('sha256').update(subject).digest('hex');
  return db.doc(`rateLimits/${hashed}_${limit.name}_${window}`);
}

export async function refuseOverLimit(limit: RateLimit, subject: string): Promise<void> {
  const attempts = read<{ count: number }>(await counter(limit, subject).get());
  if (attempts && attempts.count >= limit.max) throw new Refusal('too-many-attempts');
}

export async function countAttempt(limit: RateLimit, subject: string): Promise<void> {
  const expiresAt = Timestamp.fromMillis(Date.now() + limit.windowMs);
  await counter(limit, subject).set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
}
