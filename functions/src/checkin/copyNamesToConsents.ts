import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { FUNCTIONS_REGION } from '../../../src/domain/api';
import { searchableIdentity } from '../../../src/domain/consent';
import type { Patient } from '../../../src/domain/patient';
import { readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';

/** Keeps the name and birth date on a patient's consents in step with the profile. */
export const copyNamesToConsents = onDocumentUpdated(
  { document: 'patients/{patientId}', region: FUNCTIONS_REGION, retry: true },
  async ({ data, params: { patientId } }) => {
    const before = searchableIdentity(readOrRefuse<Patient>(data?.before));
    const after = searchableIdentity(readOrRefuse<Patient>(data?.after));
    if (isDeepStrictEqual(before, after)) return;

    // Events can arrive out of order, so the profile is read again.
    await db.runTransaction(async (transaction) => {
      const [patient, consents] = await Promise.all([
        transaction.get(db.doc(`patients/${patientId}`)),
        transaction.get(db.collection('consents').where('patientId', '==', patientId)),
      ]);
      if (!patient.exists) return;
      const identity = searchableIdentity(readOrRefuse<Patient>(patient));
      for (const consent of consents.docs) transaction.update(consent.ref, toDocument(identity));
    });
  },
);
