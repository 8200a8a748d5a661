import type { Transaction } from 'firebase-admin/firestore';
import { object } from 'yup';
import { copyId, type FollowUp, type NoticeDelivery } from '../../../src/domain/notice';
import type { Patient } from '../../../src/domain/patient';
import { Refusal } from '../../../src/domain/refusal';
import { idSchema } from '../../../src/domain/validation';
import { requireMember } from '../access';
import { callable } from '../callable';
import { read, readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';
import { getEach, inBatches } from './batches';

const requestSchema = object({ noticeId: idSchema });

/** Makes a notice readable by the clinic's affected patients, also those it no longer sees. */
export const tellPatients = callable<'tellPatients'>(requestSchema, async (request, caller) => {
  const { institutionId } = await requireMember(caller);
  const deliveryRef = db.doc(`noticeDeliveries/${copyId(request.noticeId, institutionId)}`);
  const delivery = readOrRefuse<NoticeDelivery>(await deliveryRef.get());
  if (delivery.withdrawnAt !== null) throw new Refusal('changed-meanwhile');

  const untold = await db
    .collection('recallFollowUps')
    .where('noticeId', '==', request.noticeId)
    .where('institutionId', '==', institutionId)
    .where('toldAt', '==', null)
    .select()
    .get();
  const untoldIds = untold.docs.map(({ id }) => id);
  const counts = await inBatches(untoldIds, tell);
  return { told: counts.reduce((sum, count) => sum + count, 0) };
});

async function tell(transaction: Transaction, followUpIds: string[]): Promise<number> {
  const followUps = (await getEach(transaction, 'recallFollowUps', followUpIds))
    .flatMap((followUp) => read<FollowUp>(followUp) ?? [])
    .filter(({ toldAt }) => toldAt === null);
  const patientIds = followUps.map(({ patientId }) => patientId);
  const patients = await getEach(transaction, 'patients', patientIds);

  const reachable = followUps.flatMap(({ id }, index) => {
    const patient = read<Patient>(patients[index]);
    return patient ? [{ id, toldUid: patient.ownerUid, toldAt: Date.now() }] : [];
  });
  for (const telling of reachable) {
    transaction.update(db.doc(`recallFollowUps/${telling.id}`), toDocument(telling));
  }
  return reachable.length;
}
