import { DAY_MS, type Day, type Instant } from './day';
import { concernsPack, type Finding } from './finding';
import type { Route } from './product';
import type { KeepableReason } from './refusal';
import type { Site } from './site';
import type { Member } from './staff';

const EDIT_WINDOW_DAYS = 7;

export type EhrState = 'not_sent' | 'sending' | 'sent' | 'failed';

/** What a barcode tells of a pack. */
export interface Pack {
  productId: string;
  lot: string;
  expiry: Day;
}

/** What the vaccination form asks for. */
export interface DoseDetails extends Pack {
  doseNumber: number;
  date: Day;
  site: Site;
  route: Route;
  /** Who gave the dose. */
  staffId: string;
}

/** A reason to go on despite warnings, with the keys of the warnings that it was given for. */
export interface Override {
  overrideReason: string | null;
  acknowledged: string[];
}

/** A record as the phone hands it to the server. */
export interface RecordDraft extends DoseDetails, Override {
  id: string;
  patientId: string;
  checkinId: string;
  /** Who filled in the form. */
  createdBy: string;
}

export interface RecordEdit extends DoseDetails, Override {
  id: string;
  /** The revision that was on screen. An edit of an older one is refused. */
  revision: number;
  reason: string;
}

export interface VaccinationRecord extends Omit<RecordDraft, 'acknowledged'> {
  institutionId: string;
  lotKey: string;
  /** What the check found, which the override or the reason for keeping answers. */
  findings: Finding[];
  ruleVersion: string;
  /** Set where the server objected to a dose that had already been given. */
  kept: { reason: string; despite: KeepableReason } | null;
  status: 'active' | 'voided';
  voidReason: string | null;
  ehrState: EhrState;
  ehrError: string | null;
  /** How often the record was edited or voided. */
  revision: number;
  /** Differs from `createdBy` where a colleague's sign-in sent a record left on a shared phone. */
  uploadedBy: string;
  createdAt: Instant;
  updatedAt: Instant;
}

interface Changes {
  before: Partial<DoseDetails>;
  after: Partial<DoseDetails>;
}

export interface Revision extends Changes {
  id: string;
  institutionId: string;
  kind: 'edit' | 'void';
  reason: string;
  staffId: string;
  at: Instant;
}

export const DOSE_FIELDS = [
  'productId',
  'lot',
  'expiry',
  'doseNumber',
  'date',
  'site',
  'route',
  'staffId',
] as const satisfies (keyof DoseDetails)[];

export function changesBetween(before: DoseDetails, after: DoseDetails): Changes {
  const changed = DOSE_FIELDS.filter((field) => before[field] !== after[field]);
  return {
    before: Object.fromEntries(changed.map((field) => [field, before[field]])),
    after: Object.fromEntries(changed.map((field) => [field, after[field]])),
  };
}

/** Another product or date has to be judged against the patient's history again. */
export function changesSchedule(changes: Partial<DoseDetails>): boolean {
  return 'productId' in changes || 'date' in changes;
}

/**
 * An edit is checked for what it can affect, and no more. Otherwise a dose that was reported
 * since would block the correction of a lot, and a recall would miss the patient.
 */
export function editAffects(changes: Partial<DoseDetails>, finding: Finding): boolean {
  const changesPack = 'lot' in changes || 'expiry' in changes;
  return changesSchedule(changes) || (changesPack && concernsPack(finding));
}

type EditBar = 'voided' | 'not-author' | 'too-late';

/** A record can be edited or voided by its author or an administrator within seven days. */
export function editBar(record: VaccinationRecord, member: Member, now: Instant): EditBar | null {
  const ownClinic = member.institutionId === record.institutionId;
  const entitled = ownClinic && (member.role === 'admin' || member.id === record.createdBy);
  if (record.status === 'voided') return 'voided';
  if (now - record.createdAt > EDIT_WINDOW_DAYS * DAY_MS) return 'too-late';
  return entitled ? null : 'not-author';
}

/** A short form of the id, such as 7F3A-91C2, for a record whose patient cannot be named. */
export function recordReference(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
