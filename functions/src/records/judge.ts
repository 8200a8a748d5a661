import { checkDate, checkDose, sameDayDose, type DoseFacts } from '../../../src/domain/checkDose';
import { checkExpiry, checkRecalls } from '../../../src/domain/checkPack';
import { objection, type Finding } from '../../../src/domain/finding';
import type { DoseDetails, Override, VaccinationRecord } from '../../../src/domain/record';
import { Refusal } from '../../../src/domain/refusal';
import type { Visit } from './readVisit';

type Check = Pick<VaccinationRecord, 'findings' | 'ruleVersion'>;

interface Verdict extends Check {
  refusal: Refusal | null;
}

const OF_THE_PACK: Finding['kind'][] = ['expired', 'recalled', 'begins-with-recalled'];

export function judgeDraft({ facts, access }: Visit, override: Override): Verdict {
  const { findings, ruleVersion } = checkDose(facts);
  if (access !== 'seen' && facts.date <= facts.today) {
    // Any other finding would tell the clinic of a profile or doses that it may no longer see.
    const ofPack = packFindings(facts);
    return { findings: ofPack, ruleVersion, refusal: new Refusal(access, { findings: ofPack }) };
  }
  return { findings, ruleVersion, refusal: refusalOf(facts, findings, override) };
}

/**
 * Checks again what the edit can affect, and no more. Otherwise a dose that was reported since
 * would block the correction of a lot, and a recall would miss the patient.
 */
export function judgeEdit(visit: Visit, stored: Check, changes: Partial<DoseDetails>): Check {
  if (changes.productId ?? changes.date) {
    if (visit.access !== 'seen') throw new Refusal('patient-not-seen');
    return checkDose(visit.facts);
  }
  if (changes.lot ?? changes.expiry) {
    const others = stored.findings.filter(({ kind }) => !OF_THE_PACK.includes(kind));
    return { findings: [...packFindings(visit.facts), ...others], ruleVersion: stored.ruleVersion };
  }
  return stored;
}

function packFindings({ product, lot, expiry, date, recalls }: DoseFacts): Finding[] {
  return [...checkRecalls(product.id, lot, recalls), ...checkExpiry(expiry, date)];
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
