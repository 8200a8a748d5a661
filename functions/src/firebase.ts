import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth: Auth = getAuth(app);
export const db: Firestore = getFirestore(app);
