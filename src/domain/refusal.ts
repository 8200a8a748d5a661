import type { Finding } from './finding';
import type { HistoryEntry } from './history';

/** Objections to a dose that was really given. The user may keep its record, with a reason. */
const KEEPABLE_REASONS = [
  'duplicate',
  'blocked',
  'needs-reason',
  'consent-withdrawn',
  'outside-period',
] as const;
export type KeepableReason = (typeof KEEPABLE_REASONS)[number];

export type RefusalReason =
  | KeepableReason
  | 'unreachable'
  | 'unexpected'
  | 'invalid'
  | 'signed-out'
  | 'suspended'
  | 'not-allowed'
  | 'not-found'
  | 'too-many-attempts'
  | 'wrong-password'
  | 'not-staff'
  | 'bad-token'
  | 'not-your-patient'
  | 'no-checkin'
  | 'unknown-product'
  | 'impossible-date'
  | 'voided'
  | 'not-author'
  | 'too-late'
  | 'changed-meanwhile'
  | 'nothing-changed'
  | 'patient-not-seen'
  | 'bad-invitation'
  | 'email-in-use'
  | 'bad-passkey'
  | 'too-many-passkeys'
  | 'last-admin'
  | 'no-ehr'
  | 'endpoint-not-public'
  | 'key-needed'
  | 'not-stored';

export interface RefusalDetails {
  reason: RefusalReason;
  findings?: Finding[];
  /** For a duplicate: the dose that the history already holds. */
  existing?: HistoryEntry;
}

/** A "no" that the user can be told the reason for. It crosses from server to phone unchanged. */
export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(reason: RefusalReason, more: Omit<RefusalDetails, 'reason'> = {}) {
    super(reason);
    this.details = { ...more, reason };
  }
}

export function reasonOf(error: unknown): RefusalReason {
  return error instanceof Refusal ? error.details.reason : 'unexpected';
}

export function isKeepable(reason: RefusalReason): reason is KeepableReason {
  return KEEPABLE_REASONS.some((keepable) => keepable === reason);
}
