import type {
  Invitation,
  Invitee,
  PasskeyAnswer,
  PasskeyChallenge,
  PasskeySummary,
  Redemption,
} from './account';
import type { Checkin } from './checkin';
import type { Instant } from './day';
import type { EhrSettings } from './ehr';
import type { InstitutionSetup } from './institution';
import type { RecordEdit, VaccinationRecord } from './record';
import type { Role } from './staff';
import type { QueuedRecord } from './unsentRecord';

/** Tokyo, beside the clinics and their database. */
export const FUNCTIONS_REGION = 'asia-northeast1';

/** The callable Functions. The phone and the server are both typed from this list. */
interface Api {
  serverTime(request: null): Instant;
  syncClaims(request: null): null;
  setUpInstitution(request: InstitutionSetup): { institutionId: string };

  rotateToken(request: null): null;
  checkIn(request: { token: string; patientId: string }): {
    checkin: Checkin;
    institutionName: string;
  };

  saveRecord(request: QueuedRecord): VaccinationRecord;
  editRecord(request: RecordEdit): null;
  voidRecord(request: { id: string; reason: string }): null;
  setAsideDose(request: { patientId: string; entryId: string; reason: string }): null;

  tellPatients(request: { noticeId: string }): { told: number };

  inviteStaff(request: Invitee): Invitation;
  updateStaff(request: { staffId: string; role: Role; active: boolean }): null;
  startPasskeyRegistration(request: null): PasskeyChallenge;
  addPasskey(request: PasskeyAnswer & { name: string }): null;
  listPasskeys(request: null): PasskeySummary[];
  removePasskey(request: { id: string }): null;
  startPasskeySignIn(request: null): PasskeyChallenge;
  issueToken(request: { passkey: PasskeyAnswer } | { invitation: Redemption }): { token: string };

  /** Null unlinks the EHR and forgets its key. */
  saveEhrSettings(request: EhrSettings | null): null;
  sendToEhr(request: { recordId: string }): null;
}

export type FunctionName = keyof Api;
export type RequestOf<Name extends FunctionName> = Parameters<Api[Name]>[0];
export type ResponseOf<Name extends FunctionName> = ReturnType<Api[Name]>;
