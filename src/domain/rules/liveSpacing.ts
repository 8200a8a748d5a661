import { addDays, daysBetween } from '../day';
import type { Chart, Dose } from './chart';
import type { Objection } from './objection';
import type { ScheduleFinding } from './scheduleFinding';

const USUAL_DAYS = 28;

/** Two live vaccines are given on one day or 28 days apart, whichever of them came first. */
export function checkLiveSpacing(
  chart: Chart,
  dose: Dose,
  others: Dose[],
  invalid: Dose[] = [],
): Objection[] {
  if (!needsSpacing(chart, dose)) return [];
  return others
    .filter((other) => other.date !== dose.date && needsSpacing(chart, other))
    .flatMap((other) => {
      const [first, second] = other.date < dose.date ? [other, dose] : [dose, other];
      const gapDays = daysBetween(first.date, second.date);
      const neededDays = daysNeeded(chart, first, second, invalid.includes(first));
      if (gapDays >= neededDays) return [];
      const finding: ScheduleFinding = {
        kind: 'live-spacing',
        severity: 'block',
        antigens: dose.antigens,
        otherProductId: other.product.id,
        otherDate: other.date,
        gapDays,
        neededDays,
      };
      return [{ finding, clearsOn: addDays(other.date, neededDays) }];
    });
}

function needsSpacing({ ruleSet }: Chart, { product }: Dose): boolean {
  return product.live && !ruleSet.liveSpacing?.exemptRoutes?.includes(product.route);
}

function daysNeeded(chart: Chart, first: Dose, second: Dose, firstIsInvalid: boolean): number {
  const pairs = chart.ruleSet.liveSpacing?.pairs;
  if (!pairs) return USUAL_DAYS;
  const pair = pairs.find(
    ({ earlier, later }) => earlier.includes(first.product.id) && later.includes(second.product.id),
  );
  if (!pair) return 0;
  return firstIsInvalid ? (pair.daysAfterInvalid ?? pair.days) : pair.days;
}
