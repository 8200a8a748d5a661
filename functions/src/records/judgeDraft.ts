import { checkDate, checkDose, sameDayDose } from '../../../src/domain/checkDose';
import { checkExpiry, checkRecalls } from '../../../src/domain/checkPack';
import { objection, type Finding } from '../../../src/domain/finding';
import type { Override } from '../../../src/domain/record';
import { Refusal } from '../../../src/domain/refusal';
import type { Visit } from './readVisit';

interface Verdict {
  findings: Finding[];
  ruleVersion: string;
  refusal: Refusal | null;
}

export function judgeDraft({ facts, access }: Visit, override: Override): Verdict {
  const { findings, ruleVersion } = checkDose(facts);
  if (access !== 'seen' && facts.date <= facts.today) {
    // Findings from the history would tell the clinic of doses that it may no longer see.
    const ofPack = packFindings(facts);
    return { findings: ofPack, ruleVersion, refusal: new Refusal(access, { findings: ofPack }) };
  }
  return { findings, ruleVersion, refusal: refusalOf(facts, findings, override) };
}

export function packFindings({ product, lot, expiry, date, recalls }: Visit['facts']): Finding[] {
  return [...checkRecalls(product.id, lot, recalls), ...checkExpiry(expiry, date)];
}

function refusalOf(facts: Visit['facts'], findings: Finding[], override: Override): Refusal | null {
  if (checkDate(facts.date, facts.patient.birthDate, facts.today).length > 0) {
    return new Refusal('impossible-date');
  }
  const existing = sameDayDose(facts);
  if (existing) return new Refusal('duplicate', { findings, existing });
  const reason = objection(findings, override);
  return reason && new Refusal(reason, { findings });
}
