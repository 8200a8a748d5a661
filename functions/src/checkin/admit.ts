import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { ResponseOf } from '../../../src/domain/api';
import type { Checkin } from '../../../src/domain/checkin';
import { consentId, searchableIdentity, type Consent } from '../../../src/domain/consent';
import { MINUTE_MS, type Instant } from '../../../src/domain/day';
import type { Institution } from '../../../src/domain/institution';
import type { Patient } from '../../../src/domain/patient';
import { Refusal } from '../../../src/domain/refusal';
import { dayOf } from '../../../src/domain/timeZone';
import { read, readAll, readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';
import { counter, refuseIfFull, type RateLimit } from '../rateLimit';
import type { KnownToken } from './tokens';

export const FAILED_SCANS: RateLimit = { name: 'check-in', max: 10, windowMs: 10 * MINUTE_MS };

interface Scan {
  token: KnownToken;
  patientId: string;
  ownerUid: string;
  at: Instant;
}

/** Leaves the patient with a standing consent and one check-in for the clinic's day. */
export function admit({ token, patientId, ownerUid, at }: Scan): Promise<ResponseOf<'checkIn'>> {
  const { institutionId } = token;
  const parties = { patientId, ownerUid, institutionId };
  const consentRef = db.doc(`consents/${consentId(institutionId, patientId)}`);

  return db.runTransaction(async (transaction) => {
    const [failures, tokenDoc, institutionDoc, patientDoc, consentDoc] = await transaction.getAll(
      counter(FAILED_SCANS, ownerUid),
      db.doc(`checkinTokens/${token.id}`),
      db.doc(`institutions/${institutionId}`),
      db.doc(`patients/${patientId}`),
      consentRef,
    );
    refuseIfFull(FAILED_SCANS, failures);
    if (!tokenDoc?.get('active')) throw new Refusal('bad-token');
    const patient = read<Patient>(patientDoc);
    if (patient?.ownerUid !== ownerUid) throw new Refusal('not-your-patient');

    const { name: institutionName, timeZone } = readOrRefuse<Institution>(institutionDoc);
    const arrival: Checkin = {
      ...parties,
      id: randomUUID(),
      tokenId: token.id,
      at,
      day: dayOf(at, timeZone),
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
      ...parties,
      id: consentRef.id,
      institutionName,
      grantedAt: standing?.grantedAt ?? at,
      revokedAt: null,
      lastActivityAt: at,
    };
    transaction.set(consentRef, toDocument(consent));
    transaction.set(db.doc(`checkins/${checkin.id}`), toDocument(checkin));
    return { checkin, institutionName };
  });
}

async function findSameDay(transaction: Transaction, like: Checkin): Promise<Checkin | undefined> {
  const sameDay = db
    .collection('checkins')
    .where('institutionId', '==', like.institutionId)
    .where('patientId', '==', like.patientId)
    .where('day', '==', like.day);
  return readAll<Checkin>(await transaction.get(sameDay))[0];
}
