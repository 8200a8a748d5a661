import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { PasskeySummary } from '../../../src/domain/account';
import type { Instant } from '../../../src/domain/day';
import { readAll } from '../documents';
import { db } from '../firebase';
import { sha256 } from '../sha256';
import { findUser } from './authUsers';

export interface Passkey extends PasskeySummary {
  uid: string;
  credentialId: string;
  /** A COSE key in base64url. */
  publicKey: string;
  counter: number;
  /** When the session that added it signed in. */
  sessionAt: Instant;
}

/** The phone chooses a credential's id, so only its hash is fit to name a document. */
export function passkeyReference(credentialId: string): DocumentReference {
  return db.doc(`passkeys/${sha256(credentialId)}`);
}

export function passkeysOf(uid: string): Query {
  return db.collection('passkeys').where('uid', '==', uid);
}

/**
 * A password reset ends the sessions from before it, and their passkeys must end with them.
 * Otherwise whoever held the account before its owner took it back would keep a way in.
 */
export async function sessionsValidSince(uid: string): Promise<Instant> {
  const user = await findUser({ uid });
  if (!user) return Infinity;
  return user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
}

/** Deletes an account's passkeys that a password reset has ended, and returns the others. */
export async function prunePasskeys(uid: string): Promise<Passkey[]> {
  const [stored, since] = await Promise.all([passkeysOf(uid).get(), sessionsValidSince(uid)]);
  const passkeys = readAll<Passkey>(stored);
  const ended = passkeys.filter(({ sessionAt }) => sessionAt < since);
  await Promise.all(ended.map(({ credentialId }) => passkeyReference(credentialId).delete()));
  return passkeys.filter((passkey) => !ended.includes(passkey));
}
