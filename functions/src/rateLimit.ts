import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { Refusal } from '../../src/domain/refusal';
import { read } from './documents';
import { db } from './firebase';
import { sha256 } from './sha256';

/** At most `max` counted attempts by one subject in each window of the clock. */
export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

export function counter(limit: RateLimit, subject: string): DocumentReference {
  const window = Math.floor(Date.now() / limit.windowMs);
  return db.doc(`rateLimits/${sha256(subject)}_${limit.name}_${window}`);
}

export function refuseIfFull(limit: RateLimit, counted: DocumentSnapshot | undefined): void {
  const attempts = read<{ count: number }>(counted);
  if (attempts && attempts.count >= limit.max) throw new Refusal('too-many-attempts');
}

export async function refuseOverLimit(limit: RateLimit, subject: string): Promise<void> {
  refuseIfFull(limit, await counter(limit, subject).get());
}

export async function countAttempt(limit: RateLimit, subject: string): Promise<void> {
  const expiresAt = Timestamp.fromMillis(Date.now() + limit.windowMs);
  await counter(limit, subject).set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
}
