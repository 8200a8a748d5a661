import type { Query } from 'firebase-admin/firestore';
import { lotKey } from '../../../src/domain/lot';
import { lotKeyMatcher, type Notice } from '../../../src/domain/notice';
import type { VaccinationRecord } from '../../../src/domain/record';
import { readAll } from '../documents';
import { db } from '../firebase';
import { chunks } from './batches';

export type NoticedLots = Pick<Notice, 'productId' | 'lots'>;

/** The most values that Firestore's `in` takes. */
const LOTS_IN_A_QUERY = 30;

/** A notice concerns each active record of its product and lots. */
export function recordMatcher(noticed: NoticedLots): (record: VaccinationRecord) => boolean {
  const isNoticed = lotKeyMatcher(noticed);
  return (record) =>
    record.status === 'active' &&
    record.productId === noticed.productId &&
    isNoticed(record.lotKey);
}

export function activeRecordsOf(productId: string): Query {
  return db
    .collection('records')
    .where('productId', '==', productId)
    .where('status', '==', 'active');
}

/** Ordered by clinic, so that a batch of them concerns few clinics. */
export async function matchingRecordIds({ productId, lots }: NoticedLots): Promise<string[]> {
  const ofProduct = activeRecordsOf(productId).select('institutionId');
  const ofLots = chunks([...new Set(lots.map(lotKey))], LOTS_IN_A_QUERY).map((keys) =>
    ofProduct.where('lotKey', 'in', keys),
  );
  const queries = lots.length === 0 ? [ofProduct] : ofLots;
  const answers = await Promise.all(queries.map((query) => query.get()));
  return answers
    .flatMap((answer) => readAll<Pick<VaccinationRecord, 'id' | 'institutionId'>>(answer))
    .sort((a, b) => a.institutionId.localeCompare(b.institutionId))
    .map((record) => record.id);
}
