import type { Transaction } from 'firebase-admin/firestore';
import type { DoseFacts } from '../../../src/domain/checkDose';
import type { Checkin } from '../../../src/domain/checkin';
import { consentId, type Consent } from '../../../src/domain/consent';
import type { HistoryEntry } from '../../../src/domain/history';
import type { Institution } from '../../../src/domain/institution';
import type { Recall } from '../../../src/domain/notice';
import type { Patient } from '../../../src/domain/patient';
import { productById } from '../../../src/domain/product';
import type { DoseDetails, VaccinationRecord } from '../../../src/domain/record';
import { Refusal } from '../../../src/domain/refusal';
import { dayOf } from '../../../src/domain/timeZone';
import { accessOf, confirmMember, type Access, type Claimed } from '../access';
import { loadCatalog } from '../catalog/loadCatalog';
import { read, readAll, readOrRefuse } from '../documents';
import { db } from '../firebase';

export interface Visit {
  facts: DoseFacts;
  access: Access;
  checkin: Checkin | null;
  /** The record that already has the dose's id. */
  stored: VaccinationRecord | null;
}

/** Reads all that bears on a dose, in as few trips as can be. The history leaves the dose out. */
export async function readVisit(
  transaction: Transaction,
  claimed: Claimed,
  dose: DoseDetails & Pick<VaccinationRecord, 'id' | 'patientId' | 'checkinId'>,
): Promise<Visit> {
  const { institutionId } = claimed;
  const [documents, history, recalls, catalog] = await Promise.all([
    transaction.getAll(
      db.doc(`staff/${claimed.id}`),
      db.doc(`institutions/${institutionId}`),
      db.doc(`patients/${dose.patientId}`),
      db.doc(`consents/${consentId(institutionId, dose.patientId)}`),
      db.doc(`checkins/${dose.checkinId}`),
      db.doc(`records/${dose.id}`),
    ),
    transaction.get(db.collection(`patients/${dose.patientId}/history`)),
    // Outside the transaction, so that no save ever holds up the issue of a recall.
    db.collection('recalledLots').where('productId', '==', dose.productId).get(),
    loadCatalog(),
  ]);
  const [staffDoc, institutionDoc, patientDoc, consentDoc, checkinDoc, recordDoc] = documents;
  // The caller is confirmed here, which saves a round trip.
  confirmMember(claimed, staffDoc);
  const consent = read<Consent>(consentDoc);
  if (!consent) throw new Refusal('no-checkin');
  const product = productById(catalog.products, dose.productId);
  if (!product) throw new Refusal('unknown-product');

  // A record's entry goes under the record's id, and must not replace one that someone else wrote.
  const entries = readAll<HistoryEntry>(history);
  if (entries.some(({ id, source }) => id === dose.id && source !== 'clinic')) {
    throw new Refusal('invalid');
  }

  const institution = readOrRefuse<Institution>(institutionDoc);
  const facts: DoseFacts = {
    product,
    lot: dose.lot,
    expiry: dose.expiry,
    date: dose.date,
    today: dayOf(Date.now(), institution.timeZone),
    patient: readOrRefuse<Patient>(patientDoc),
    history: entries.filter((entry) => entry.id !== dose.id),
    catalog,
    recalls: readAll<Recall>(recalls),
  };
  return {
    facts,
    access: accessOf(consent, institution),
    checkin: read<Checkin>(checkinDoc),
    stored: read<VaccinationRecord>(recordDoc),
  };
}
