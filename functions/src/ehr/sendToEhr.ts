import { object } from 'yup';
import type { Institution } from '../../../src/domain/institution';
import type { VaccinationRecord } from '../../../src/domain/record';
import { Refusal } from '../../../src/domain/refusal';
import { idSchema } from '../../../src/domain/validation';
import { requireMember } from '../access';
import { callable } from '../callable';
import { read, readOrRefuse } from '../documents';
import { db } from '../firebase';
import { isVoidedUnsent, markSending, recordDocument } from './recordState';

const requestSchema = object({ recordId: idSchema });

/** Send and Retry. It only marks the record, which the phone watches for the outcome. */
export const sendToEhr = callable<'sendToEhr'>(requestSchema, async ({ recordId }, caller) => {
  const { institutionId } = await requireMember(caller);
  const clinic = readOrRefuse<Institution>(await db.doc(`institutions/${institutionId}`).get());

  await db.runTransaction(async (transaction) => {
    const record = read<VaccinationRecord>(await transaction.get(recordDocument(recordId)));
    if (record?.institutionId !== institutionId) throw new Refusal('not-found');
    if (clinic.ehrEndpoint === null) throw new Refusal('no-ehr');
    if (isVoidedUnsent(record)) throw new Refusal('voided');
    markSending(transaction, record);
  });
  return null;
});
