import type { Transaction } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { ehrSettingsSchema, type EhrSettings } from '../../../src/domain/ehr';
import { Refusal } from '../../../src/domain/refusal';
import { requireAdmin } from '../access';
import { callable } from '../callable';
import { read } from '../documents';
import { db } from '../firebase';
import { keyFor, keyReference, type EhrKey } from './link';
import type { EhrNetwork } from './network';
import { isPermitted } from './request';

export function saveEhrSettings(network: EhrNetwork): HttpsFunction {
  return callable<'saveEhrSettings'>(ehrSettingsSchema.nullable(), async (settings, caller) => {
    const { institutionId } = await requireAdmin(caller);
    if (settings) await requirePermitted(network, settings.endpoint);

    await db.runTransaction(async (transaction) => {
      if (settings?.keyRef) await storeKey(transaction, institutionId, settings);
      else transaction.delete(keyReference(institutionId));
      transaction.update(db.doc(`institutions/${institutionId}`), {
        ehrEndpoint: settings?.endpoint ?? null,
        ehrKeyRef: settings?.keyRef || null,
      });
    });
    return null;
  });
}

async function requirePermitted(network: EhrNetwork, endpoint: string): Promise<void> {
  if (!URL.canParse(endpoint) || !(await isPermitted(network, endpoint))) {
    throw new Refusal('endpoint-not-public');
  }
}

async function storeKey(
  transaction: Transaction,
  institutionId: string,
  { endpoint, keyRef, key: typed }: EhrSettings,
): Promise<void> {
  const reference = keyReference(institutionId);
  const key = typed || keyFor(read<EhrKey>(await transaction.get(reference)), keyRef, endpoint);
  if (!key) throw new Refusal('key-needed');
  transaction.set(reference, { keyRef, origin: new URL(endpoint).origin, key } satisfies EhrKey);
}
