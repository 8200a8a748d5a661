import { object } from 'yup';
import { consentId, type Consent } from '../../../src/domain/consent';
import type { HistoryEntry } from '../../../src/domain/history';
import type { Institution } from '../../../src/domain/institution';
import { Refusal } from '../../../src/domain/refusal';
import { idSchema, reasonSchema } from '../../../src/domain/validation';
import { accessOf, requireMember } from '../access';
import { callable } from '../callable';
import { read, readOrRefuse } from '../documents';
import { db } from '../firebase';

const requestSchema = object({ patientId: idSchema, entryId: idSchema, reason: reasonSchema });

/** Stops a dose that a patient reported wrongly from counting. The report stays readable. */
export const setAsideDose = callable<'setAsideDose'>(requestSchema, async (request, caller) => {
  const { id: staffId, institutionId } = await requireMember(caller);
  const entryRef = db.doc(`patients/${request.patientId}/history/${request.entryId}`);

  await db.runTransaction(async (transaction) => {
    const [institutionDoc, consentDoc, entryDoc] = await transaction.getAll(
      db.doc(`institutions/${institutionId}`),
      db.doc(`consents/${consentId(institutionId, request.patientId)}`),
      entryRef,
    );
    const consent = read<Consent>(consentDoc);
    if (!consent || accessOf(consent, readOrRefuse<Institution>(institutionDoc)) !== 'seen') {
      throw new Refusal('patient-not-seen');
    }
    const entry = readOrRefuse<HistoryEntry>(entryDoc);
    if (entry.source !== 'patient') throw new Refusal('not-allowed');
    if (entry.setAside) return;
    transaction.update(entryRef, { setAside: { reason: request.reason, institutionId, staffId } });
  });
  return null;
});
