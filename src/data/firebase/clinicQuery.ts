import {
  collection,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

type ClinicQuery = (path: string, ...constraints: (QueryConstraint | undefined)[]) => Query;

/** Builds queries over one clinic's documents, which is all that the rules let its staff list. */
export function clinicQuery(db: Firestore, institutionId: string): ClinicQuery {
  return (path, ...constraints) =>
    query(
      collection(db, path),
      where('institutionId', '==', institutionId),
      ...constraints.filter((constraint) => constraint !== undefined),
    );
}
