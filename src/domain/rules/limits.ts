import { daysBetween } from '../day';
import { addSpan, spanBetween } from './calendar';
import { countUpTo, dayAt, type Chart } from './chart';
import { holds, holdsAny, startOf, type Occasion } from './conditions';
import { lasting, type Objection } from './objection';
import type { Age, Limit } from './ruleOptions';
import type { Rule } from './ruleSet';
import type { ScheduleFinding, Span } from './scheduleFinding';

type Label = Pick<ScheduleFinding, 'severity' | 'antigens'>;

const CHECKS = [checkMinAge, checkMaxAge, checkInterval, checkProduct, checkProductChange];

export function checkLimits(limits: Limit[], occasion: Occasion, antigen: string): Objection[] {
  return limits
    .filter(({ when, unless }) => (!when || holds(when, occasion)) && !holdsAny(unless, occasion))
    .flatMap((limit) => {
      const label = { severity: limit.severity, antigens: [antigen] };
      return CHECKS.map((check) => check(limit, occasion, label)).filter((found) => found !== null);
    });
}

/** A rule's ages and interval in days are one more limit, with the rule's severity. */
export function limitInDays(rule: Rule): Limit {
  return {
    severity: rule.severity,
    minAge: inDays(rule.minAgeDays),
    maxAge: inDays(rule.maxAgeDays),
    minInterval: inDays(rule.minIntervalDaysFromPrev),
  };
}

/** A dose may be given from the day on which the youngest age is reached. */
function checkMinAge({ minAge }: Limit, { chart, dose }: Occasion, label: Label): Objection | null {
  if (!minAge) return null;
  const clearsOn = dayAt(chart, minAge);
  if (dose.date >= clearsOn) return null;
  return { finding: { kind: 'too-young', minAge: asSpan(minAge, chart), ...label }, clearsOn };
}

/** A dose may still be given on the day on which the oldest age is reached. */
function checkMaxAge({ maxAge }: Limit, { chart, dose }: Occasion, label: Label): Objection | null {
  if (!maxAge) return null;
  const lastDay = dayAt(chart, maxAge);
  if (dose.date <= lastDay) return null;
  return lasting({ kind: 'too-old', maxAge: asSpan(maxAge, chart), lastDay, ...label });
}

function checkInterval(limit: Limit, occasion: Occasion, label: Label): Objection | null {
  const other = startOf(limit, occasion);
  if (!limit.minInterval || !other) return null;
  const clearsOn = addSpan(other.date, limit.minInterval);
  if (occasion.dose.date >= clearsOn) return null;

  const shared = other.antigens.filter((antigen) => label.antigens.includes(antigen));
  const numbers = (shared.length > 0 ? shared : other.antigens).map((antigen) =>
    countUpTo(occasion.chart, antigen, other.date),
  );
  const finding: ScheduleFinding = {
    kind: 'too-soon',
    otherDoseNumber: Math.min(...numbers),
    otherDate: other.date,
    gapDays: daysBetween(other.date, occasion.dose.date),
    neededDays: daysBetween(other.date, clearsOn),
    ...label,
  };
  return { finding, clearsOn };
}

function checkProduct({ onlyProducts }: Limit, { dose }: Occasion, label: Label): Objection | null {
  if (!onlyProducts || onlyProducts.includes(dose.product.id)) return null;
  return lasting({ kind: 'product-not-allowed', ...label });
}

function checkProductChange(limit: Limit, occasion: Occasion, label: Label): Objection | null {
  const otherProductId = occasion.previous?.product.id;
  if (!otherProductId || otherProductId === occasion.dose.product.id) return null;
  if (!limit.keepProducts?.includes(otherProductId)) return null;
  return lasting({ kind: 'product-change', otherProductId, ...label });
}

/** The edge of a fiscal year falls at another age for each patient, so a finding gives theirs. */
function asSpan(age: Age, chart: Chart): Span {
  return age.fiscalYear ? spanBetween(chart.patient.birthDate, dayAt(chart, age)) : age;
}

function inDays(days: number | null | undefined): Span | undefined {
  return typeof days === 'number' ? { days } : undefined;
}
