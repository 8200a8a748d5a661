import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  runTransaction,
  Timestamp,
  where,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type QueryConstraint,
  type Transaction,
} from 'firebase/firestore';
import { db as server } from '../../functions/src/firebase';
import { periodStart } from '../../src/domain/consent';
import { MINUTE_MS } from '../../src/domain/day';
import { CALLERS, world, type Caller } from './world';

export interface Request<T = unknown> {
  send(db: Firestore): Promise<T>;
  /** The document that it changes. */
  writes?: string;
}

export function get(path: string): Request {
  return { send: (db) => getDoc(doc(db, path)) };
}

/** Gives the ids that the query finds. */
export function list(path: string, ...constraints: QueryConstraint[]): Request<string[]> {
  return {
    async send(db) {
      const { docs } = await getDocs(query(collection(db, path), ...constraints));
      return docs.map(({ id }) => id);
    },
  };
}

export function set(path: string, data: DocumentData): Request {
  return write(path, (transaction, ref) => transaction.set(ref, data));
}

export function update(path: string, data: DocumentData): Request {
  return write(path, (transaction, ref) => transaction.update(ref, data));
}

export function remove(path: string): Request {
  return write(path, (transaction, ref) => transaction.delete(ref));
}

/** Through a transaction, as the phone writes. */
function write(
  path: string,
  change: (transaction: Transaction, ref: DocumentReference) => unknown,
): Request {
  return {
    writes: path,
    send: (db) =>
      runTransaction(db, (transaction) => Promise.resolve(change(transaction, doc(db, path)))),
  };
}

export function ofClinic(): QueryConstraint {
  return where('institutionId', '==', world.clinic.id);
}

export function ofOwner(): QueryConstraint {
  return where('ownerUid', '==', world.patient.ownerUid);
}

/** With a margin, because the period has moved on by the time that the query arrives. */
export function withinDays(field: string, days: number): QueryConstraint {
  return where(field, '>=', Timestamp.fromMillis(periodStart(Date.now(), days) + 5 * MINUTE_MS));
}

async function isAllowed(caller: Caller, request: Request): Promise<boolean> {
  try {
    await request.send(world.as[caller]);
    return true;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return false;
    throw error;
  }
}

/** The callers that the rules let make a request. Each meets the document as it was at first. */
export async function whoMay(
  request: Request,
  callers: readonly Caller[] = CALLERS,
): Promise<Caller[]> {
  const before = request.writes ? await server.doc(request.writes).get() : null;
  const data = before?.data();
  const allowed: Caller[] = [];
  for (const caller of callers) {
    if (!(await isAllowed(caller, request))) continue;
    allowed.push(caller);
    await (data ? before?.ref.set(data) : before?.ref.delete());
  }
  return allowed;
}

export async function may(caller: Caller, request: Request): Promise<boolean> {
  return (await whoMay(request, [caller])).includes(caller);
}

/** Whoever may copy, rewrite or delete a document. */
export async function whoMayWrite(path: string, change: DocumentData): Promise<Caller[]> {
  const stored = JSON.stringify((await server.doc(path).get()).data());
  return [
    ...(await whoMay(set(`${path}-copy`, JSON.parse(stored) as DocumentData))),
    ...(await whoMay(update(path, change))),
    ...(await whoMay(remove(path))),
  ];
}
