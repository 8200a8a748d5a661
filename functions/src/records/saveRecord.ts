import type { Transaction } from 'firebase-admin/firestore';
import type { RequestOf } from '../../../src/domain/api';
import { consentId } from '../../../src/domain/consent';
import { lotKey } from '../../../src/domain/lot';
import {
  changesBetween,
  type RecordDraft,
  type VaccinationRecord,
} from '../../../src/domain/record';
import { recordDraftSchema } from '../../../src/domain/recordSchemas';
import { isKeepable, Refusal } from '../../../src/domain/refusal';
import { optionalReasonSchema } from '../../../src/domain/validation';
import { claimedBy, requireColleagues, type Claimed } from '../access';
import { callable } from '../callable';
import { toDocument } from '../documents';
import { db } from '../firebase';
import { judgeDraft } from './judge';
import { readVisit } from './readVisit';
import { writeRecord } from './writeRecord';

const requestSchema = recordDraftSchema.shape({ keepReason: optionalReasonSchema });

export const saveRecord = callable<'saveRecord'>(requestSchema, async (request, caller) =>
  saveDose(request, claimedBy(caller)),
);

/** Checks a dose and stores it under the id that the phone chose. A repeat stores nothing. */
export function saveDose(
  request: RequestOf<'saveRecord'>,
  member: Claimed,
): Promise<VaccinationRecord> {
  return db.runTransaction((transaction) => checkAndStore(transaction, request, member));
}

async function checkAndStore(
  transaction: Transaction,
  request: RequestOf<'saveRecord'>,
  member: Claimed,
): Promise<VaccinationRecord> {
  const { keepReason, acknowledged, ...draft } = request;
  const { id: uploadedBy, institutionId } = member;
  const visit = await readVisit(transaction, member, draft);
  await requireColleagues(member, [draft.staffId, draft.createdBy]);
  const { checkin, stored } = visit;
  if (checkin?.institutionId !== institutionId || checkin.patientId !== draft.patientId) {
    throw new Refusal('no-checkin');
  }
  if (stored && !isRepeatOf(stored, request)) throw new Refusal('invalid');
  if (stored) return stored;

  const { findings, ruleVersion, refusal } = judgeDraft(visit, request);
  const now = Date.now();
  const record: VaccinationRecord = {
    ...draft,
    institutionId,
    lotKey: lotKey(draft.lot),
    findings,
    ruleVersion,
    kept: refusal && keepOrRefuse(refusal, keepReason),
    status: 'active',
    voidReason: null,
    ehrState: 'not_sent',
    ehrError: null,
    revision: 0,
    uploadedBy,
    createdAt: now,
    updatedAt: now,
  };
  writeRecord(transaction, record);
  // A kept record never reopens access that has ended.
  if (visit.access === 'seen') {
    const consent = db.doc(`consents/${consentId(institutionId, draft.patientId)}`);
    transaction.update(consent, toDocument({ lastActivityAt: now }));
  }
  return record;
}

/** Answering another dose with the stored one would lose it. An edited record differs by right. */
function isRepeatOf(stored: VaccinationRecord, draft: RecordDraft): boolean {
  const sameDose = Object.keys(changesBetween(stored, draft).after).length === 0;
  return stored.checkinId === draft.checkinId && (sameDose || stored.revision > 0);
}

function keepOrRefuse(refusal: Refusal, keepReason: string | null): VaccinationRecord['kept'] {
  const despite = refusal.details.reason;
  if (keepReason === null || !isKeepable(despite)) throw refusal;
  return { reason: keepReason, despite };
}
