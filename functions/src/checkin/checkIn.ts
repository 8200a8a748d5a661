import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { object, string } from 'yup';
import type { ResponseOf } from '../../../src/domain/api';
import type { Checkin, CheckinToken } from '../../../src/domain/checkin';
import { consentId, searchableIdentity, type Consent } from '../../../src/domain/consent';
import { MINUTE_MS } from '../../../src/domain/day';
import type { Institution } from '../../../src/domain/institution';
import type { Patient } from '../../../src/domain/patient';
import { Refusal } from '../../../src/domain/refusal';
import { dayOf } from '../../../src/domain/timeZone';
import { idSchema } from '../../../src/domain/validation';
import { requireUid } from '../access';
import { callable } from '../callable';
import { read, readAll, readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';
import { countAttempt, refuseOverLimit, type RateLimit } from '../rateLimit';
import { findActiveToken } from './tokens';

const FAILED_SCANS: RateLimit = { name: 'check-in', max: 10, windowMs: 10 * MINUTE_MS };

const requestSchema = object({ token: string().trim().lowercase().defined(), patientId: idSchema });

/** Called by the patient app with the text of the reception QR code. */
export const checkIn = callable<'checkIn'>(requestSchema, async (request, caller) => {
  const uid = requireUid(caller);
  const [token] = await Promise.all([
    findActiveToken(request.token),
    refuseOverLimit(FAILED_SCANS, uid),
  ]);
  if (!token) {
    await countAttempt(FAILED_SCANS, uid);
    throw new Refusal('bad-token');
  }
  return db.runTransaction((transaction) => admit(transaction, token, request.patientId, uid));
});

async function admit(
  transaction: Transaction,
  token: CheckinToken,
  patientId: string,
  ownerUid: string,
): Promise<ResponseOf<'checkIn'>> {
  const { institutionId } = token;
  const consentRef = db.doc(`consents/${consentId(institutionId, patientId)}`);
  const [institutionDoc, patientDoc, consentDoc] = await transaction.getAll(
    db.doc(`institutions/${institutionId}`),
    db.doc(`patients/${patientId}`),
    consentRef,
  );
  const patient = read<Patient>(patientDoc);
  if (patient?.ownerUid !== ownerUid) throw new Refusal('not-your-patient');

  const { name: institutionName, timeZone } = readOrRefuse<Institution>(institutionDoc);
  const now = Date.now();
  const arrival: Checkin = {
    id: randomUUID(),
    patientId,
    ownerUid,
    institutionId,
    tokenId: token.id,
    at: now,
    day: dayOf(now, timeZone),
    status: 'waiting',
  };
  const earlierConsent = read<Consent>(consentDoc);
  const earlier = earlierConsent && (await findSameDay(transaction, arrival));

  // Someone who comes back after a cancellation joins the end of the queue.
  const isRepeat = earlier && earlier.status !== 'cancelled';
  const checkin = isRepeat ? earlier : { ...arrival, id: earlier?.id ?? arrival.id };
  const standing = earlierConsent?.revokedAt === null ? earlierConsent : null;
  if (isRepeat && standing) return { checkin, institutionName };

  const consent: Consent = {
    ...searchableIdentity(patient),
    id: consentRef.id,
    patientId,
    ownerUid,
    institutionId,
    institutionName,
    grantedAt: standing?.grantedAt ?? now,
    revokedAt: null,
    lastActivityAt: now,
  };
  transaction.set(consentRef, toDocument(consent));
  transaction.set(db.doc(`checkins/${checkin.id}`), toDocument(checkin));
  return { checkin, institutionName };
}

async function findSameDay(transaction: Transaction, like: Checkin): Promise<Checkin | undefined> {
  const sameDay = db
    .collection('checkins')
    .where('institutionId', '==', like.institutionId)
    .where('patientId', '==', like.patientId)
    .where('day', '==', like.day);
  return readAll<Checkin>(await transaction.get(sameDay))[0];
}
