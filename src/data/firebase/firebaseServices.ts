import { disableNetwork, doc, enableNetwork, type Firestore } from 'firebase/firestore';
import type { Services } from '../services';
import type { Database } from '../services/database';
import { firebaseAccounts } from './accounts';
import { watchDocument } from './documents';
import { institutionData } from './institutionData';
import { noticeData } from './noticeData';
import type { Firebase } from './openFirebase';
import { recordData } from './recordData';
import { firebaseServer } from './server';
import { visitData } from './visitData';

function firestoreDatabase(db: Firestore): Database {
  return {
    // On a phone the SDK does not notice the network's return, and would wait up to a minute.
    setConnected: (connected) => (connected ? enableNetwork(db) : disableNetwork(db)),
    staffMember: (uid) => watchDocument(doc(db, 'staff', uid)),
    ofClinic: (institutionId) => ({
      ...institutionData(db, institutionId),
      ...visitData(db, institutionId),
      ...recordData(db, institutionId),
      ...noticeData(db, institutionId),
    }),
  };
}

export function firebaseServices(
  firebase: Firebase,
): Pick<Services, 'accounts' | 'database' | 'server'> {
  return {
    accounts: firebaseAccounts(firebase.auth),
    database: firestoreDatabase(firebase.db),
    server: firebaseServer(firebase.functions),
  };
}
