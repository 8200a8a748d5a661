import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { db } from '../firebase';

/** Keeps a transaction short, and under Firestore's 10 MiB with the longest notice in each write. */
const BATCH_SIZE = 250;

export function chunks<T>(items: T[], size: number): T[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/** Works through the items, with one transaction for each batch of them. */
export async function inBatches<Item, Result>(
  items: Item[],
  work: (transaction: Transaction, batch: Item[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunks(items, BATCH_SIZE)) {
    results.push(await db.runTransaction((transaction) => work(transaction, batch)));
  }
  return results;
}

/** One snapshot for each id, in the same order. */
export async function getEach(
  transaction: Transaction,
  collection: string,
  ids: string[],
): Promise<DocumentSnapshot[]> {
  if (ids.length === 0) return [];
  return transaction.getAll(...ids.map((id) => db.collection(collection).doc(id)));
}
