import { consentId, type Consent } from '../../../src/domain/consent';
import type { EhrFailure } from '../../../src/domain/ehr';
import type { Institution } from '../../../src/domain/institution';
import type { Patient } from '../../../src/domain/patient';
import type { Product } from '../../../src/domain/product';
import type { VaccinationRecord } from '../../../src/domain/record';
import type { Staff } from '../../../src/domain/staff';
import { accessOf } from '../access';
import { read } from '../documents';
import { db } from '../firebase';
import { transactionBundle } from './bundle';
import { keyFor, keyReference, type EhrKey } from './link';
import type { EhrNetwork } from './network';
import { postBundle } from './request';

/** One attempt. The link and the consent are read anew, since either may end between retries. */
export async function sendRecord(
  network: EhrNetwork,
  record: VaccinationRecord,
): Promise<EhrFailure | null> {
  const { institutionId, patientId } = record;
  const [institutionDoc, keyDoc, consentDoc, patientDoc, productDoc, staffDoc] = await db.getAll(
    db.doc(`institutions/${institutionId}`),
    keyReference(institutionId),
    db.doc(`consents/${consentId(institutionId, patientId)}`),
    db.doc(`patients/${patientId}`),
    db.doc(`products/${record.productId}`),
    db.doc(`staff/${record.staffId}`),
  );
  const institution = read<Institution>(institutionDoc);
  if (!institution?.ehrEndpoint) return { cause: 'unlinked' };
  const { ehrEndpoint: endpoint, ehrKeyRef: keyRef } = institution;
  const key = keyRef && keyFor(read<EhrKey>(keyDoc), keyRef, endpoint);
  if (keyRef && !key) return { cause: 'key-missing' };
  const product = read<Product>(productDoc);
  if (!product) return { cause: 'interrupted' };

  const consent = read<Consent>(consentDoc);
  const isSeen = consent !== null && accessOf(consent, institution) === 'seen';
  const bundle = transactionBundle({
    record,
    product,
    institution,
    patient: isSeen ? read<Patient>(patientDoc) : null,
    staffName: read<Staff>(staffDoc)?.name,
  });
  return postBundle(network, { endpoint, key }, bundle);
}
