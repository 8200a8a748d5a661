import { onCall, type HttpsFunction } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../src/domain/api';
import { db } from '../src/firebase';

export interface BareWrite {
  path: string;
  fields: Record<string, string>;
}

/**
 * The benchmarks' yardstick: a callable that writes one document and does nothing else. It is never
 * deployed, and lies here because only this folder can import firebase-functions.
 */
export const bareWrite: HttpsFunction = onCall<BareWrite>(
  { region: FUNCTIONS_REGION },
  async ({ data }) => {
    await db.doc(data.path).set(data.fields);
  },
);
