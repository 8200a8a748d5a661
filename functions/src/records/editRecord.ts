import { findingsOfEdit, objection } from '../../../src/domain/finding';
import { lotKey } from '../../../src/domain/lot';
import {
  changesBetween,
  type RecordEdit,
  type VaccinationRecord,
} from '../../../src/domain/record';
import { recordEditSchema } from '../../../src/domain/recordSchemas';
import { Refusal } from '../../../src/domain/refusal';
import { requireColleagues, requireMember } from '../access';
import { callable } from '../callable';
import { db } from '../firebase';
import { judgeEdit } from './judge';
import { readVisit, type Visit } from './readVisit';
import { readRevisable, revise } from './revise';

export const editRecord = callable<'editRecord'>(recordEditSchema, async (edit, caller) => {
  const member = await requireMember(caller);
  await db.runTransaction(async (transaction) => {
    const before = await readRevisable(transaction, edit.id, member);
    if (before.revision !== edit.revision) throw new Refusal('changed-meanwhile');
    if (before.staffId !== edit.staffId) await requireColleagues(member, [edit.staffId]);
    const visit = await readVisit(transaction, member, { ...before, ...edit });
    const after = checkedEdit(before, edit, visit);
    revise(transaction, { before, after, reason: edit.reason, member });
  });
  return null;
});

function checkedEdit(before: VaccinationRecord, edit: RecordEdit, visit: Visit): VaccinationRecord {
  const changes = changesBetween(before, edit).after;
  if (Object.keys(changes).length === 0) throw new Refusal('nothing-changed');

  const { findings, ruleVersion } = judgeEdit(visit, before, changes);
  const unanswered = findingsOfEdit(findings, before.findings);
  const reason = objection(unanswered, edit);
  if (reason) throw new Refusal(reason, { findings: unanswered });

  const reasons = [before.overrideReason, unanswered.length > 0 ? edit.overrideReason : null];
  return {
    ...before,
    ...changes,
    lotKey: lotKey(edit.lot),
    findings,
    ruleVersion,
    overrideReason: reasons.filter(Boolean).join('\n') || null,
  };
}
