import { doc, limit, orderBy, where, type Firestore } from 'firebase/firestore';
import type { VaccinationRecord } from '../../domain/record';
import type { RecordMatch } from '../../domain/recordSearch';
import { uniqueBy } from '../../domain/uniqueBy';
import type { RecordData } from '../services/database';
import type { Watch } from '../services/watch';
import { clinicQuery } from './clinicQuery';
import { watchDocument, watchQuery } from './documents';

/** The newest records of several lists, reported once every list has answered. */
function newestOf(watches: Watch<VaccinationRecord[]>[], most: number): Watch<VaccinationRecord[]> {
  return ({ next, error }) => {
    const lists = new Map<number, VaccinationRecord[]>();
    const take = (index: number, list: VaccinationRecord[]): void => {
      lists.set(index, list);
      if (lists.size < watches.length) return;
      const records = uniqueBy([...lists.values()].flat(), ({ id }) => id);
      next(records.sort((a, b) => b.createdAt - a.createdAt).slice(0, most));
    };
    const stops = watches.map((watch, index) =>
      watch({ next: (list) => take(index, list), error }),
    );
    return () => stops.forEach((stop) => stop());
  };
}

export function recordData(db: Firestore, institutionId: string): RecordData {
  const ours = clinicQuery(db, institutionId);
  return {
    records({ anyOf, ehrState }, most) {
      const matching = (match?: RecordMatch): Watch<VaccinationRecord[]> =>
        watchQuery(
          ours(
            'records',
            match && where(match.field, 'in', match.values),
            ehrState && where('ehrState', '==', ehrState),
            orderBy('createdAt', 'desc'),
            limit(most),
          ),
        );
      return anyOf ? newestOf(anyOf.map(matching), most) : matching();
    },
    record: (id) => watchDocument(doc(db, 'records', id)),
    revisions: (recordId) =>
      watchQuery(ours(`records/${recordId}/revisions`, orderBy('at', 'desc'))),
  };
}
