import { statusAfter, type Checkin, type StatusChange } from './checkin';
import type { Consent } from './consent';
import type { Identity } from './patient';
import { searchKey } from './typedText';

export interface TodayRow extends Checkin {
  /** Null once the patient has removed access. */
  identity: Identity | null;
  /** Another patient has the same family name and birth date, as a twin does. */
  lookAlike: boolean;
}

type Consents = Record<string, Consent | null>;

function likeness({ familyName, birthDate }: Identity): string {
  return `${searchKey(familyName)} ${birthDate}`;
}

export function lookAlikeIds(consents: Consents): Set<string> {
  const groups = new Map<string, string[]>();
  for (const [id, consent] of Object.entries(consents)) {
    if (!consent) continue;
    const key = likeness(consent);
    groups.set(key, [...(groups.get(key) ?? []), id]);
  }
  return new Set([...groups.values()].filter((ids) => ids.length > 1).flat());
}

/** A check-in as it will be once the changes that wait on this phone have been sent. */
export function withChanges(checkin: Checkin, changes: StatusChange[]): Checkin {
  const own = changes.filter(({ checkinId }) => checkinId === checkin.id);
  return { ...checkin, status: own.reduce(statusAfter, checkin.status) };
}

/** Joins nameless check-ins to consents. One whose consent is not known yet waits for it. */
export function todayRows(
  checkins: Checkin[],
  consents: Consents,
  changes: StatusChange[],
): TodayRow[] {
  const lookAlikes = lookAlikeIds(consents);
  return checkins.flatMap((checkin) => {
    const identity = consents[checkin.patientId];
    if (identity === undefined) return [];
    return {
      ...withChanges(checkin, changes),
      identity,
      lookAlike: lookAlikes.has(checkin.patientId),
    };
  });
}
