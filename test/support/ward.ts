import { randomUUID } from 'node:crypto';
import { signInAs, type Client } from '../../dev/fixtures/client';
import { createClinic, put } from '../../dev/fixtures/clinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { aConsent, aDraft, createVisit, type Visit } from '../../dev/fixtures/visit';
import { readAll } from '../../functions/src/documents';
import { db } from '../../functions/src/firebase';
import { consentId, type Consent } from '../../src/domain/consent';
import type { HistoryEntry } from '../../src/domain/history';
import type { Recall } from '../../src/domain/notice';
import type { RecordDraft, VaccinationRecord } from '../../src/domain/record';
import { recordsOf, stored } from './server';

interface Ward extends Visit {
  nurse: Client;
  admin: Client;
}

/** A clinic with its nurse and administrator signed in, and a new patient for each test. */
export const ward = {} as Ward;

beforeAll(async () => {
  ward.clinic = await createClinic();
  ward.nurse = await signInAs(ward.clinic.nurse);
  ward.admin = await signInAs(ward.clinic.admin);
});

beforeEach(async () => {
  Object.assign(ward, await createVisit(ward.clinic));
});

export function save(
  fields: Partial<RecordDraft> & { keepReason?: string } = {},
  caller = ward.nurse,
): Promise<VaccinationRecord> {
  return caller.call('saveRecord', { keepReason: null, ...aDraft(ward, fields) });
}

/** Recalls a lot that no other test uses, and names it. */
export async function recallALot(productId = PRODUCTS.hepatitisB.id): Promise<string> {
  const id = randomUUID();
  const lot = `R${id.slice(0, 8).toUpperCase()}`;
  await put<Recall>('recalledLots', { id, productId, lots: [lot] });
  return lot;
}

export function changeConsent(change: Partial<Consent>): Promise<Consent> {
  return put('consents', { ...aConsent(ward.clinic, ward.patient, ward.checkin.at), ...change });
}

export function storedConsent(): Promise<Consent | null> {
  return stored(`consents/${consentId(ward.clinic.id, ward.patient.id)}`);
}

export function storedRecords(): Promise<VaccinationRecord[]> {
  return recordsOf(ward);
}

export async function storedHistory(): Promise<HistoryEntry[]> {
  return readAll(await db.collection(`patients/${ward.patient.id}/history`).orderBy('date').get());
}
