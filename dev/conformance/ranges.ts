import { asDay } from '../../functions/src/ops/catalog/cells';
import { asSpan } from '../../functions/src/ops/catalog/spanText';
import { addDays, type Day } from '../../src/domain/day';
import type { DoseFilter } from '../../src/domain/rules/ruleOptions';
import type { Span } from '../../src/domain/rules/scheduleFinding';
import { text, type Element } from './supportingData';

export function spanIn(element: Element | undefined, name: string): Span | undefined {
  return text(element, name) ? asSpan(text(element, name)) : undefined;
}

/** CDC's upper ages are the first day outside a range. Ours are the last day inside it. */
export function agesIn(element: Element | undefined, begin: string, end: string): DoseFilter {
  const tooOld = spanIn(element, end);
  return {
    minAge: spanIn(element, begin),
    maxAge: tooOld && { ...tooOld, days: (tooOld.days ?? 0) - 1 },
  };
}

/** The dates of a skip's condition, whose end is left out in the same way. */
export function datesIn(condition: Element): DoseFilter {
  const tooLate = dayIn(condition, 'endDate');
  return { from: dayIn(condition, 'startDate'), until: tooLate && addDays(tooLate, -1) };
}

/** The dates of the doses that an age, an interval or a skip applies to, both ends included. */
export function inEffect(element: Element): DoseFilter {
  return { from: dayIn(element, 'effectiveDate'), until: dayIn(element, 'cessationDate') };
}

function dayIn(element: Element, name: string): Day | undefined {
  return text(element, name) ? asDay(text(element, name)) : undefined;
}
