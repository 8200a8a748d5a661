import { statusAfter, type Checkin, type StatusChange } from './checkin';
import type { Consent } from './consent';
import type { Identity } from './patient';

export interface TodayRow extends Checkin {
  /** Null once the patient has removed access. */
  identity: Identity | null;
}

/** A check-in as it will be once the changes that wait on this phone have been sent. */
export function withChanges(checkin: Checkin, changes: StatusChange[]): Checkin {
  const own = changes.filter(({ checkinId }) => checkinId === checkin.id);
  return { ...checkin, status: own.reduce(statusAfter, checkin.status) };
}

/** Joins nameless check-ins to consents. One whose consent is not known yet waits for it. */
export function todayRows(
  checkins: Checkin[],
  consents: Record<string, Consent | null>,
  changes: StatusChange[],
): TodayRow[] {
  return checkins.flatMap((checkin) => {
    const identity = consents[checkin.patientId];
    return identity === undefined ? [] : { ...withChanges(checkin, changes), identity };
  });
}
