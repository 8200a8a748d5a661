import { DAY_MS, type Instant } from './day';
import type { Identity } from './patient';
import { searchKey } from './typedText';

/** The one place outside the profile that holds a name, so that the name vanishes with it. */
export interface Consent extends SearchableIdentity {
  id: string;
  patientId: string;
  ownerUid: string;
  institutionId: string;
  institutionName: string;
  grantedAt: Instant;
  revokedAt: Instant | null;
  /** The newest check-in or new record. */
  lastActivityAt: Instant;
}

interface SearchableIdentity extends Identity {
  /** Every beginning of the name, in either order, for search. */
  namePrefixes: string[];
}

const LONGEST_PREFIX = 20;

export function consentId(institutionId: string, patientId: string): string {
  return `${institutionId}_${patientId}`;
}

export function periodStart(now: Instant, displayPeriodDays: number): Instant {
  return now - displayPeriodDays * DAY_MS;
}

/** A clinic sees a patient while consent stands and the last activity lies within the period. */
export function clinicSees(consent: Consent, since: Instant): boolean {
  return consent.revokedAt === null && consent.lastActivityAt >= since;
}

/** What a search for this text looks for among `namePrefixes`. */
export function namePrefix(text: string): string {
  return [...searchKey(text)].slice(0, LONGEST_PREFIX).join('');
}

export function searchableIdentity(identity: Identity): SearchableIdentity {
  const { familyName, givenName, birthDate } = identity;
  const prefixes = [familyName + givenName, givenName + familyName].flatMap((name) => {
    const letters = [...namePrefix(name)];
    return letters.map((_, index) => letters.slice(0, index + 1).join(''));
  });
  return { familyName, givenName, birthDate, namePrefixes: [...new Set(prefixes)] };
}
