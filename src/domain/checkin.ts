import type { Day, Instant } from './day';

export const CHECKIN_STATUSES = ['waiting', 'in_progress', 'done', 'cancelled'] as const;
export type CheckinStatus = (typeof CHECKIN_STATUSES)[number];

export interface Checkin {
  id: string;
  patientId: string;
  ownerUid: string;
  institutionId: string;
  tokenId: string;
  at: Instant;
  /** The clinic's day at `at`. */
  day: Day;
  status: CheckinStatus;
}

export interface CheckinToken {
  id: string;
  institutionId: string;
  token: string;
  active: boolean;
  createdAt: Instant;
}

/** A change of status, with the status that the phone showed when it was made. */
export interface StatusChange {
  checkinId: string;
  from: CheckinStatus;
  to: CheckinStatus;
}

/** The moves that staff may make. Only a new scan reopens a cancelled check-in. */
const MOVES: Record<CheckinStatus, CheckinStatus[]> = {
  waiting: ['in_progress', 'done', 'cancelled'],
  in_progress: ['waiting', 'done', 'cancelled'],
  done: ['in_progress'],
  cancelled: [],
};

export function canMove(from: CheckinStatus, to: CheckinStatus): boolean {
  return MOVES[from].includes(to);
}

/**
 * A change that waited offline gives way to one made on another phone meanwhile.
 * Finishing a visit is the exception, because the patient has left.
 */
export function statusAfter(current: CheckinStatus, change: StatusChange): CheckinStatus {
  const stillMeant = current === change.from || change.to === 'done';
  return stillMeant && canMove(current, change.to) ? change.to : current;
}
