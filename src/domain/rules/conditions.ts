import type { Day } from '../day';
import { addSpan } from './calendar';
import { dayAt, type Chart, type Dose } from './chart';
import type { Condition, DoseCount, DoseFilter, Interval } from './ruleOptions';

/** A dose that advanced a series, with the place in the series that it filled. */
export interface CountedDose extends Dose {
  doseNumber: number;
}

/** A dose, and where its series stood when it came. */
export interface Occasion {
  chart: Chart;
  dose: Dose;
  counted: CountedDose[];
  previous: Dose | undefined;
}

export function countedAs(doseNumber: number, { product, date, antigens }: Dose): CountedDose {
  return { product, date, antigens, doseNumber };
}

/** The occasion of a dose outside any series: each earlier day with one of its antigens counts. */
export function plainOccasion(
  chart: Chart,
  dose: Dose,
  earlier = dosesBefore(chart, dose),
): Occasion {
  const counted = earlier.map((other, index) => countedAs(index + 1, other));
  return { chart, dose, counted, previous: counted[counted.length - 1] };
}

export function holds(condition: Condition, occasion: Occasion): boolean {
  const { chart, dose } = occasion;
  return (
    passes(condition, dose, chart) &&
    (condition.sexes?.includes(chart.patient.sex) ?? true) &&
    isWithin(chart.patient.birthDate, condition.bornFrom, condition.bornUntil) &&
    hasElapsed(condition, occasion) &&
    (condition.earlier ?? []).every((count) => countHolds(count, occasion))
  );
}

export function holdsAny(conditions: Condition[] | undefined, occasion: Occasion): boolean {
  return conditions?.some((condition) => holds(condition, occasion)) ?? false;
}

export function passes(filter: DoseFilter, dose: Dose, chart: Chart): boolean {
  const { products, minAge, maxAge, from, until } = filter;
  return (
    (products?.includes(dose.product.id) ?? true) &&
    isWithin(dose.date, from, until) &&
    isWithin(dose.date, minAge && dayAt(chart, minAge), maxAge && dayAt(chart, maxAge))
  );
}

/** The dose that an interval is measured from, if the patient has had it. */
export function startOf(interval: Interval, occasion: Occasion): Dose | undefined {
  const { afterDose, afterProducts } = interval;
  if (afterDose) return occasion.counted.find((dose) => dose.doseNumber === afterDose);
  if (!afterProducts) return occasion.previous;
  return occasion.chart.doses
    .filter((dose) => dose.date <= occasion.dose.date && afterProducts.includes(dose.product.id))
    .filter((dose) => dose !== occasion.dose)
    .pop();
}

function dosesBefore(chart: Chart, dose: Dose): Dose[] {
  return chart.doses
    .filter((other) => other.antigens.some((antigen) => dose.antigens.includes(antigen)))
    .filter(({ date }, index, others) => date < dose.date && date !== others[index - 1]?.date);
}

function hasElapsed(interval: Interval, occasion: Occasion): boolean {
  if (!interval.minInterval) return true;
  const start = startOf(interval, occasion);
  return start !== undefined && occasion.dose.date >= addSpan(start.date, interval.minInterval);
}

function countHolds(count: DoseCount, { chart, dose, counted }: Occasion): boolean {
  const doses = count.wholeHistory ? chart.doses.filter(({ date }) => date < dose.date) : counted;
  const found = doses.filter((earlier) => passes(count, earlier, chart)).length;
  return found >= (count.atLeast ?? 0) && found <= (count.atMost ?? Infinity);
}

function isWithin(day: Day, first: Day | undefined, last: Day | undefined): boolean {
  return day >= (first ?? day) && day <= (last ?? day);
}
