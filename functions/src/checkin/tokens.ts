import { randomBytes, randomUUID } from 'node:crypto';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { CheckinToken } from '../../../src/domain/checkin';
import { readAll, toDocument } from '../documents';
import { db } from '../firebase';

const TOKEN = /^[0-9a-f]{32}$/;

export function activeTokens(): Query {
  return db.collection('checkinTokens').where('active', '==', true);
}

export function createToken(transaction: Transaction, institutionId: string): void {
  const token: CheckinToken = {
    id: randomUUID(),
    institutionId,
    token: randomBytes(16).toString('hex'),
    active: true,
    createdAt: Date.now(),
  };
  transaction.create(db.doc(`checkinTokens/${token.id}`), toDocument(token));
}

/** Of simultaneous rotations one writes. The rest find their work done, and need no turn. */
export async function replaceToken(institutionId: string): Promise<void> {
  const active = activeTokens().where('institutionId', '==', institutionId);
  const unwanted = (await active.get()).docs.map(({ id }) => id);

  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(active);
    if (docs.some(({ id }) => !unwanted.includes(id))) return;
    for (const token of docs) transaction.update(token.ref, { active: false });
    createToken(transaction, institutionId);
  });
}

/** Whose token it is never changes. Whether it is still active is for the check-in to read. */
export type KnownToken = Pick<CheckinToken, 'id' | 'institutionId'>;

const known = new Map<string, KnownToken>();

export async function findToken(scanned: string): Promise<KnownToken | undefined> {
  if (TOKEN.test(scanned) && !known.has(scanned)) {
    const [token] = readAll<CheckinToken>(await activeTokens().where('token', '==', scanned).get());
    if (token) known.set(scanned, token);
  }
  return known.get(scanned);
}
