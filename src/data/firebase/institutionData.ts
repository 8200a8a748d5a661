import { collection, doc, serverTimestamp, where, type Firestore } from 'firebase/firestore';
import type { InstitutionData } from '../services/database';
import { clinicQuery } from './clinicQuery';
import { watchDocument, watchInTouch, watchQuery, write } from './documents';

export function institutionData(db: Firestore, institutionId: string): InstitutionData {
  const ours = clinicQuery(db, institutionId);
  const institution = doc(db, 'institutions', institutionId);
  return {
    inTouch: () => watchInTouch(institution),
    institution: () => watchDocument(institution),
    updateInstitution: (changes) =>
      write(db, (transaction) => transaction.update(institution, changes)),
    staff: () => watchQuery(ours('staff')),
    activeTokens: () => watchQuery(ours('checkinTokens', where('active', '==', true))),
    products: () => watchQuery(collection(db, 'products')),
    ruleSets: () => watchQuery(collection(db, 'rules')),
    recalls: () => watchQuery(collection(db, 'recalledLots')),
    savePushToken({ id, ...token }) {
      const stored = { ...token, institutionId, updatedAt: serverTimestamp() };
      return write(db, (transaction) => transaction.set(doc(db, 'pushTokens', id), stored));
    },
    removePushToken: (id) =>
      write(db, (transaction) => transaction.delete(doc(db, 'pushTokens', id))),
  };
}
