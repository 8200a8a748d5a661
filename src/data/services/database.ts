import type { Checkin, CheckinStatus, CheckinToken, StatusChange } from '../../domain/checkin';
import type { Consent } from '../../domain/consent';
import type { Day, Instant } from '../../domain/day';
import type { HistoryEntry } from '../../domain/history';
import type { Institution, InstitutionChanges } from '../../domain/institution';
import type { FollowUp, FollowUpStatus, Notice, NoticeDelivery, Recall } from '../../domain/notice';
import type { Patient } from '../../domain/patient';
import type { Product } from '../../domain/product';
import type { PushToken } from '../../domain/push';
import type { Revision, VaccinationRecord } from '../../domain/record';
import type { RecordFilter } from '../../domain/recordSearch';
import type { RuleSet } from '../../domain/rules/ruleSet';
import type { Staff } from '../../domain/staff';
import type { Watch } from './watch';

/** The shared database. A write either reaches the server or rejects; none waits in memory. */
export interface Database {
  setConnected: (connected: boolean) => Promise<void>;
  staffMember: (uid: string) => Watch<Staff | null>;
  ofClinic: (institutionId: string) => ClinicDatabase;
}

export type ClinicDatabase = InstitutionData & VisitData & RecordData & NoticeData;

export interface InstitutionData {
  /** Whether the server answers, which a Wi-Fi connection alone does not prove. */
  inTouch: () => Watch<boolean>;
  institution: () => Watch<Institution | null>;
  updateInstitution: (changes: InstitutionChanges) => Promise<void>;
  staff: () => Watch<Staff[]>;
  activeTokens: () => Watch<CheckinToken[]>;
  products: () => Watch<Product[]>;
  ruleSets: () => Watch<RuleSet[]>;
  recalls: () => Watch<Recall[]>;
  savePushToken: (token: Omit<PushToken, 'institutionId' | 'updatedAt'>) => Promise<void>;
  removePushToken: (id: string) => Promise<void>;
}

export interface CheckinFilter {
  status?: CheckinStatus;
  patientIds?: string[];
  limit: number;
}

/** `since` is the start of the display period, without which the rules refuse a list. */
export interface VisitData {
  /** Newest first. */
  checkins: (since: Instant, filter: CheckinFilter) => Watch<Checkin[]>;
  /** A day's patients who are waiting or in progress, longest wait first. */
  queue: (since: Instant, day: Day, limit: number) => Watch<Checkin[]>;
  checkin: (id: string) => Watch<Checkin | null>;
  /** Resolves with the status that the check-in has afterwards. */
  changeStatus: (change: StatusChange) => Promise<CheckinStatus>;
  consentsActiveSince: (instant: Instant) => Watch<Consent[]>;
  consentsOf: (since: Instant, patientIds: string[]) => Watch<Consent[]>;
  consentsByName: (since: Instant, prefix: string) => Watch<Consent[]>;
  patient: (id: string) => Watch<Patient | null>;
  history: (patientId: string) => Watch<HistoryEntry[]>;
  saveHistoryEntry: (patientId: string, entry: HistoryEntry) => Promise<void>;
  removeHistoryEntry: (patientId: string, entryId: string) => Promise<void>;
}

export interface RecordData {
  /** Newest first. */
  records: (filter: RecordFilter, limit: number) => Watch<VaccinationRecord[]>;
  record: (id: string) => Watch<VaccinationRecord | null>;
  revisions: (recordId: string) => Watch<Revision[]>;
}

export interface FollowUpCounts {
  total: number;
  toContact: number;
  untold: number;
}

export interface NoticeData {
  /** Newest first. */
  deliveries: (limit: number) => Watch<NoticeDelivery[]>;
  unreadDeliveries: () => Watch<NoticeDelivery[]>;
  notice: (id: string) => Watch<Notice | null>;
  markRead: (noticeId: string) => Promise<void>;
  followUps: (noticeId: string, limit: number) => Watch<FollowUp[]>;
  countFollowUps: (noticeId: string) => Promise<FollowUpCounts>;
  setFollowUpStatus: (id: string, status: FollowUpStatus) => Promise<void>;
}
