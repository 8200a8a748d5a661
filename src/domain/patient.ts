import type { Day } from './day';

export type Sex = 'female' | 'male' | 'other' | 'unknown';

/** What tells one patient from another in a list. */
export interface Identity {
  familyName: string;
  givenName: string;
  birthDate: Day;
}

export interface Patient extends Identity {
  id: string;
  /** The patient app's account. A parent's account owns each of the children. */
  ownerUid: string;
  sex: Sex;
  allergies: string[];
  notes: string | null;
}
