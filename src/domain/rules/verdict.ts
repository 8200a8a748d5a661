import type { Day } from '../day';
import type { Product } from '../product';
import { chartOn, doseOf, type Chart, type Dose } from './chart';
import { judgeDose } from './judgeDose';
import type { Objection } from './objection';
import { ruleSetOn } from './ruleSet';

/** Real rules settle in two or three waits. This only ends the search under rules that never do. */
const MAX_WAITS = 50;

/** A dose as the version in force on its date judges it. */
export interface Verdict {
  chart: Chart;
  dose: Dose;
  objections: Objection[];
}

/** The chart is read again only if another version is in force on the date. */
export function verdictOn(known: Chart, product: Product, date: Day): Verdict {
  const isInForce = ruleSetOn(known.catalog.ruleSets, date) === known.ruleSet;
  const chart = isInForce ? known : chartOn(known, date);
  const dose = doseOf(chart, product, date);
  return { chart, dose, objections: judgeDose(chart, dose) };
}

/**
 * The verdict of the first day, from the given one on, that leaves nothing for waiting to cure.
 * Each day is judged afresh, since a wait can run into another dose, age or version of the rules.
 */
export function afterWaiting(start: Verdict): Verdict | null {
  let verdict = start;
  for (let waits = 0; waits < MAX_WAITS; waits += 1) {
    const day = nextDayToTry(verdict);
    if (!day) return verdict;
    verdict = verdictOn(verdict.chart, verdict.dose.product, day);
  }
  return null;
}

function nextDayToTry({ chart, dose, objections }: Verdict): Day | undefined {
  const allClear = objections
    .flatMap(({ clearsOn }) => clearsOn ?? [])
    .sort()
    .pop();
  if (!allClear) return undefined;
  const newVersions = chart.catalog.ruleSets
    .map((ruleSet) => ruleSet.effectiveFrom)
    .filter((day) => day > dose.date);
  return [allClear, ...newVersions].sort()[0];
}
