import {
  addDoc,
  collection,
  doc,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { watchQuery } from '../../src/data/firebase/documents';
import type { Firebase } from '../../src/data/firebase/openFirebase';
import { firebaseServer } from '../../src/data/firebase/server';
import type { Watch } from '../../src/data/services/watch';
import type { ResponseOf } from '../../src/domain/api';
import type { Consent } from '../../src/domain/consent';
import type { HistoryEntry } from '../../src/domain/history';
import type { FollowUp } from '../../src/domain/notice';
import type { Patient } from '../../src/domain/patient';
import type { Product } from '../../src/domain/product';

/** What docs/patient-app.md promises a patient app, used by an ordinary signed-in client. */
export interface PatientContract {
  patients: Watch<Patient[]>;
  consents: Watch<Consent[]>;
  notices: Watch<FollowUp[]>;
  products: Watch<Product[]>;
  history: (patientId: string) => Watch<HistoryEntry[]>;
  checkIn: (token: string, patientId: string) => Promise<ResponseOf<'checkIn'>>;
  revoke: (consentId: string) => Promise<void>;
  changeProfile: (patientId: string, changes: Partial<Patient>) => Promise<void>;
  reportDose: (
    patientId: string,
    dose: Pick<HistoryEntry, 'productId' | 'date'>,
  ) => Promise<unknown>;
}

export function patientContract({ db, functions }: Firebase, uid: string): PatientContract {
  function mine<T>(path: string, field: string): Watch<T[]> {
    return watchQuery(query(collection(db, path), where(field, '==', uid)));
  }
  return {
    patients: mine('patients', 'ownerUid'),
    consents: mine('consents', 'ownerUid'),
    notices: mine('recallFollowUps', 'toldUid'),
    products: watchQuery(collection(db, 'products')),
    history: (patientId) => watchQuery(collection(db, 'patients', patientId, 'history')),
    checkIn: (token, patientId) => firebaseServer(functions).call('checkIn', { token, patientId }),
    revoke: (consentId) =>
      updateDoc(doc(db, 'consents', consentId), { revokedAt: serverTimestamp() }),
    changeProfile: (patientId, changes) => updateDoc(doc(db, 'patients', patientId), changes),
    reportDose: (patientId, dose) =>
      addDoc(collection(db, 'patients', patientId, 'history'), {
        ...dose,
        source: 'patient',
        authorUid: uid,
        doseNumber: null,
        lot: null,
        institutionId: null,
        setAside: null,
      }),
  };
}
