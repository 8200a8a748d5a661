import { checkDate, checkDose, sameDayDose, type DoseFacts } from '../../../src/domain/checkDose';
import { concernsPack, objection, type Finding } from '../../../src/domain/finding';
import {
  changesSchedule,
  editAffects,
  type DoseDetails,
  type Override,
  type VaccinationRecord,
} from '../../../src/domain/record';
import { Refusal } from '../../../src/domain/refusal';
import type { Visit } from './readVisit';

type Check = Pick<VaccinationRecord, 'findings' | 'ruleVersion'>;

interface Verdict extends Check {
  refusal: Refusal | null;
}

export function judgeDraft({ facts, access }: Visit, override: Override): Verdict {
  const { findings, ruleVersion } = checkDose(facts);
  if (access !== 'seen' && facts.date <= facts.today) {
    // Any other finding would tell the clinic of a profile or doses that it may no longer see.
    const ofPack = findings.filter(concernsPack);
    return { findings: ofPack, ruleVersion, refusal: new Refusal(access, { findings: ofPack }) };
  }
  return { findings, ruleVersion, refusal: refusalOf(facts, findings, override) };
}

export function judgeEdit(visit: Visit, stored: Check, changes: Partial<DoseDetails>): Check {
  const rescheduled = changesSchedule(changes);
  if (rescheduled && visit.access !== 'seen') throw new Refusal('patient-not-seen');
  const check = checkDose(visit.facts);
  const findings = [
    ...check.findings.filter((finding) => editAffects(changes, finding)),
    ...stored.findings.filter((finding) => !editAffects(changes, finding)),
  ];
  return { findings, ruleVersion: (rescheduled ? check : stored).ruleVersion };
}

function refusalOf(facts: DoseFacts, findings: Finding[], override: Override): Refusal | null {
  if (checkDate(facts.date, facts.patient.birthDate, facts.today).length > 0) {
    return new Refusal('impossible-date');
  }
  const existing = sameDayDose(facts);
  if (existing) return new Refusal('duplicate', { findings, existing });
  const reason = objection(findings, override);
  return reason && new Refusal(reason, { findings });
}
