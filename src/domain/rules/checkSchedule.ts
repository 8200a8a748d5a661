import type { Day } from '../day';
import type { Product } from '../product';
import { chartOn, suggestDoseNumber, type Facts } from './chart';
import { isBlock } from './objection';
import type { ScheduleFinding } from './scheduleFinding';
import { afterWaiting, verdictOn, type Verdict } from './verdict';

interface ScheduleCheck {
  /** One for each cause, blocks first. */
  findings: ScheduleFinding[];
  /** `none` when no version is in force on the date. */
  ruleVersion: string;
  doseNumber: number;
  /** The first later day with no block and nothing that waiting cures, if there is cause to wait. */
  earliestDate: Day | null;
}

/** Judges one dose by the version of the rules that is in force on its date. */
export function checkSchedule(question: Facts & { product: Product; date: Day }): ScheduleCheck {
  const { product, date } = question;
  const verdict = verdictOn(chartOn(question, date), product, date);
  return {
    findings: verdict.objections.map(({ finding }) => finding),
    ruleVersion: verdict.chart.ruleSet.version,
    doseNumber: suggestDoseNumber(verdict.chart, verdict.dose),
    earliestDate: earliestDate(verdict),
  };
}

function earliestDate(verdict: Verdict): Day | null {
  const later = afterWaiting(verdict);
  if (!later || later === verdict || later.objections.some(isBlock)) return null;
  return later.dose.date;
}
