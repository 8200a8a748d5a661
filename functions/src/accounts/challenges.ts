import { randomUUID } from 'node:crypto';
import { mixed, object, type ObjectSchema } from 'yup';
import type { PasskeyAnswer, PasskeyChallenge, WebAuthnJson } from '../../../src/domain/account';
import { MINUTE_MS, type Instant } from '../../../src/domain/day';
import { Refusal } from '../../../src/domain/refusal';
import { idSchema } from '../../../src/domain/validation';
import { read, toDocument } from '../documents';
import { db } from '../firebase';
import { countAttempt, refuseOverLimit, type RateLimit } from '../rateLimit';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const CHALLENGES: RateLimit = { name: 'challenge', max: 60, windowMs: MINUTE_MS };
const MAX_RESPONSE_LENGTH = 16_000;

interface Challenge {
  id: string;
  challenge: string;
  /** Who is adding a passkey. Null for a sign-in, where the passkey tells who it is. */
  uid: string | null;
  expiresAt: Instant;
}

/** Checks only the response's id and size. The WebAuthn library reads the rest. */
export const passkeyAnswerSchema: ObjectSchema<PasskeyAnswer> = object({
  challengeId: idSchema,
  response: mixed(isCredential).required(),
});

function isCredential(value: unknown): value is WebAuthnJson {
  if (typeof value !== 'object' || value === null || !('id' in value)) return false;
  return typeof value.id === 'string' && JSON.stringify(value).length <= MAX_RESPONSE_LENGTH;
}

/** Remembers the options' challenge. `asker` is whom the rate limit counts. */
export async function issueChallenge(
  options: { challenge: string },
  { uid, asker }: { uid: string | null; asker: string },
): Promise<PasskeyChallenge> {
  await refuseOverLimit(CHALLENGES, asker);
  const challenge: Challenge = {
    id: randomUUID(),
    challenge: options.challenge,
    uid,
    expiresAt: Date.now() + CHALLENGE_LIFETIME_MS,
  };
  await Promise.all([
    countAttempt(CHALLENGES, asker),
    db.doc(`passkeyChallenges/${challenge.id}`).create(toDocument(challenge)),
  ]);
  return { challengeId: challenge.id, options };
}

/** Hands out a challenge once, whether or not the answer then proves right. */
export async function spendChallenge(id: string, uid: string | null): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const reference = db.doc(`passkeyChallenges/${id}`);
    const stored = read<Challenge>(await transaction.get(reference));
    if (stored?.uid !== uid || stored.expiresAt <= Date.now()) throw new Refusal('bad-passkey');
    transaction.delete(reference);
    return stored.challenge;
  });
}
