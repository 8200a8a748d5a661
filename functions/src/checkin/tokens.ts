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

export async function findActiveToken(scanned: string): Promise<CheckinToken | undefined> {
  if (!TOKEN.test(scanned)) return undefined;
  return readAll<CheckinToken>(await activeTokens().where('token', '==', scanned).get())[0];
}
