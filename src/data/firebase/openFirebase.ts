import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/api';

export interface Firebase {
  app: FirebaseApp;
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function openFirebase(app: FirebaseApp, persistence: Persistence): Firebase {
  // Firestore's warnings quote the failed request, and with it patient data.
  setLogLevel('silent');
  // A document leaves memory with its last listener, as a withdrawn consent requires.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
