import type { DocumentReference } from 'firebase-admin/firestore';
import { db } from '../firebase';

export interface EhrLink {
  endpoint: string;
  key: string | null;
}

/** A clinic's one key. No client can read it. */
export interface EhrKey {
  keyRef: string;
  origin: string;
  key: string;
}

export function keyReference(institutionId: string): DocumentReference {
  return db.doc(`ehrKeys/${institutionId}`);
}

/** A key goes only to the origin that it was saved for, or a changed endpoint would reveal it. */
export function keyFor(stored: EhrKey | null, keyRef: string, endpoint: string): string | null {
  const fits = stored?.keyRef === keyRef && stored.origin === new URL(endpoint).origin;
  return fits ? stored.key : null;
}
