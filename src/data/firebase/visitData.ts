import {
  collection,
  doc,
  limit,
  orderBy,
  runTransaction,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { statusAfter, type Checkin } from '../../domain/checkin';
import type { Instant } from '../../domain/day';
import { fromDocument } from '../../domain/document';
import { MOST_VALUES } from '../../domain/recordSearch';
import type { VisitData } from '../services/database';
import { clinicQuery } from './clinicQuery';
import { watchDocument, watchQuery, write } from './documents';
import { answerOf } from './refusals';

function checkedInSince(since: Instant): QueryConstraint {
  return where('at', '>=', Timestamp.fromMillis(since));
}

function standingSince(since: Instant): QueryConstraint[] {
  return [
    where('revokedAt', '==', null),
    where('lastActivityAt', '>=', Timestamp.fromMillis(since)),
    orderBy('lastActivityAt', 'desc'),
  ];
}

export function visitData(db: Firestore, institutionId: string): VisitData {
  const ours = clinicQuery(db, institutionId);
  return {
    checkins: (since, filter) =>
      watchQuery(
        ours(
          'checkins',
          filter.status && where('status', '==', filter.status),
          filter.patientIds && where('patientId', 'in', filter.patientIds),
          checkedInSince(since),
          orderBy('at', 'desc'),
          limit(filter.limit),
        ),
      ),

    queue: (since, day, most) =>
      watchQuery(
        ours(
          'checkins',
          where('day', '==', day),
          where('status', 'in', ['waiting', 'in_progress']),
          checkedInSince(since),
          orderBy('at'),
          limit(most),
        ),
      ),

    checkin: (id) => watchDocument(doc(db, 'checkins', id)),

    changeStatus: (change) =>
      answerOf(
        runTransaction(db, async (transaction) => {
          const reference = doc(db, 'checkins', change.checkinId);
          const current = fromDocument<Checkin>(await transaction.get(reference)).status;
          const status = statusAfter(current, change);
          if (status !== current) transaction.update(reference, { status });
          return status;
        }),
      ),

    consentsActiveSince: (instant) => watchQuery(ours('consents', ...standingSince(instant))),

    consentsOf: (since, patientIds) =>
      watchQuery(ours('consents', where('patientId', 'in', patientIds), ...standingSince(since))),

    consentsByName: (since, prefix) =>
      watchQuery(
        ours(
          'consents',
          where('namePrefixes', 'array-contains', prefix),
          ...standingSince(since),
          limit(MOST_VALUES),
        ),
      ),

    patient: (id) => watchDocument(doc(db, 'patients', id)),
    history: (patientId) => watchQuery(collection(db, 'patients', patientId, 'history')),
    saveHistoryEntry: (patientId, { id, ...entry }) =>
      write(db, (transaction) =>
        transaction.set(doc(db, 'patients', patientId, 'history', id), entry),
      ),
    removeHistoryEntry: (patientId, id) =>
      write(db, (transaction) => transaction.delete(doc(db, 'patients', patientId, 'history', id))),
  };
}
