import {
  onSnapshot,
  runTransaction,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore';
import { fromDocument } from '../../domain/document';
import type { Watch } from '../services/watch';
import { answerOf, asRefusal } from './refusals';

// Offline, Firestore answers from its empty cache as if nothing existed. Such answers are skipped,
// and only with metadata changes does the server's later confirmation arrive.
const WITH_METADATA = { includeMetadataChanges: true };

export function watchDocument<T>(reference: DocumentReference): Watch<T | null> {
  return ({ next, error }) =>
    onSnapshot(reference, WITH_METADATA, {
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        next(snapshot.exists() ? fromDocument<T>(snapshot) : null);
      },
      error: (cause) => error(asRefusal(cause)),
    });
}

/** A document that has not changed keeps its identity, so nothing is stored or drawn for it again. */
export function watchQuery<T>(query: Query): Watch<T[]> {
  return ({ next, error }) => {
    const values = new Map<string, T>();
    return onSnapshot(query, WITH_METADATA, {
      next(snapshot) {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'removed') values.delete(doc.id);
          else values.set(doc.id, fromDocument<T>(doc));
        }
        if (!snapshot.metadata.fromCache) next(snapshot.docs.map(({ id }) => values.get(id) as T));
      },
      error: (cause) => error(asRefusal(cause)),
    });
  };
}

export function watchInTouch(reference: DocumentReference): Watch<boolean> {
  return ({ next, error }) =>
    onSnapshot(reference, WITH_METADATA, {
      next: (snapshot) => next(!snapshot.metadata.fromCache),
      error: (cause) => error(asRefusal(cause)),
    });
}

/** Offline, a plain write hangs and is lost at restart. A transaction fails, which can be shown. */
export function write(db: Firestore, change: (transaction: Transaction) => void): Promise<void> {
  const run = (transaction: Transaction): Promise<void> => Promise.resolve(change(transaction));
  return answerOf(runTransaction(db, run, { maxAttempts: 1 }));
}
