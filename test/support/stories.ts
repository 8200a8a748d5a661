import { signInAs } from '../../dev/fixtures/client';
import { createAccount, createClinic, put } from '../../dev/fixtures/clinic';
import type { HeadlessPhone } from '../../dev/fixtures/headlessPhone';
import { aPatient, createVisit, daysAgo, type Visit } from '../../dev/fixtures/visit';
import { patientContract, type PatientContract } from '../../dev/patientApp/contract';
import { packCode } from '../../dev/samplePacks';
import type { Patient } from '../../src/domain/patient';
import type { Product } from '../../src/domain/product';
import { launchAs, tap, text } from './app';

export function packOf(product: Product, lot = 'Y140L', expiry = daysAgo(-400)): string {
  return packCode(product.gtin, lot, expiry);
}

/** Mori Hana, waiting at a clinic of her own. */
export async function waitingPatient(fields: Partial<Patient> = {}): Promise<Visit> {
  return createVisit(await createClinic(), fields);
}

/** A parent, signed in to the patient app, with one child who has not checked in anywhere. */
export async function parentWithChild(): Promise<{ app: PatientContract; child: Patient }> {
  const account = await createAccount();
  const child = await put('patients', aPatient({ ownerUid: account.id }));
  return { app: patientContract(await signInAs(account), account.id), child };
}

/** The nurse opens the patient, and the history loads. */
export async function openPatient({ clinic, patient }: Visit): Promise<HeadlessPhone> {
  const phone = await launchAs(clinic.nurse);
  await tap(`${patient.familyName} ${patient.givenName}`);
  await text('History');
  return phone;
}

export async function startVaccination(visit: Visit): Promise<HeadlessPhone> {
  const phone = await openPatient(visit);
  await tap('Start vaccination');
  return phone;
}
