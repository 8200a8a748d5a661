import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase, type Firebase } from '../../src/data/firebase/openFirebase';
import { PROJECT_ID, type EmulatorAddresses } from './addresses';

/** The app's own Firebase client, pointed at the emulators. Each name is a separate sign-in. */
export function connectToEmulators(
  name: string,
  { host, auth, firestore, functions }: EmulatorAddresses,
  persistence: Persistence = inMemoryPersistence,
): Firebase {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, name);
  const firebase = openFirebase(app, persistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, firestore);
  connectFunctionsEmulator(firebase.functions, host, functions);
  return firebase;
}

/** For stand-ins of what lies outside Firebase: the push networks and the poster at reception. */
export function connectPastRules(name: string, { host, firestore }: EmulatorAddresses): Firestore {
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, name));
  connectFirestoreEmulator(db, host, firestore, { mockUserToken: 'owner' });
  return db;
}
