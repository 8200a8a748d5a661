import {
  Timestamp,
  type DocumentData,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase-admin/firestore';
import { fromDocument } from '../../src/domain/document';
import { Refusal } from '../../src/domain/refusal';

const INSTANT_FIELD = /^at$|At$/;

export function read<T>(snapshot: DocumentSnapshot | undefined): T | null {
  return snapshot?.exists ? fromDocument<T>(snapshot) : null;
}

export function readOrRefuse<T>(snapshot: DocumentSnapshot | undefined): T {
  const value = read<T>(snapshot);
  if (value === null) throw new Refusal('not-found');
  return value;
}

export function readAll<T>(snapshot: QuerySnapshot): T[] {
  return snapshot.docs.map((document) => fromDocument<T>(document));
}

/** Leaves out the id, and stores `at` and each field that ends in `At` as a timestamp. */
export function toDocument<T extends object>(value: T): DocumentData {
  const fields = Object.entries(value)
    .filter(([field]) => field !== 'id')
    .map(([field, content]): [string, unknown] => {
      const isInstant = INSTANT_FIELD.test(field) && typeof content === 'number';
      return [field, isInstant ? Timestamp.fromMillis(content) : content];
    });
  return Object.fromEntries(fields);
}
