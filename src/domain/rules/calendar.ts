import { addDays, DAY_MS, daysBetween, type Day } from '../day';
import type { Age, DayOfYear } from './ruleOptions';
import type { RuleSet } from './ruleSet';
import type { Span } from './scheduleFinding';

type Counting = Pick<RuleSet, 'ageCounting' | 'fiscalYearStart'>;

/**
 * Adds the calendar months first, then the weeks and days. A day that the month lacks rolls to the
 * 1st of the next, where date-fns would clamp it and end an interval a day early.
 */
export function addSpan(day: Day, span: Span): Day {
  const monthIndex = monthOf(day) - 1 + monthsIn(span);
  const sameDayNumber = Date.UTC(yearOf(day), monthIndex, Number(day.slice(8)));
  const firstOfNextMonth = Date.UTC(yearOf(day), monthIndex + 1, 1);
  const days = (span.weeks ?? 0) * 7 + (span.days ?? 0);
  return toDay(new Date(Math.min(sameDayNumber, firstOfNextMonth) + days * DAY_MS));
}

/** The day on which an age is reached: the first day of a `minAge` and the last of a `maxAge`. */
export function dayOfAge(birthDate: Day, age: Age, counting: Counting): Day {
  const onTheEve = counting.ageCounting === 'day-before' && monthsIn(age) > 0;
  const reached = addSpan(birthDate, onTheEve ? { ...age, days: (age.days ?? 0) - 1 } : age);
  if (!age.fiscalYear) return reached;

  const yearStart = counting.fiscalYearStart ?? '01-01';
  if (age.fiscalYear === 'start') return lastOnOrBefore(reached, yearStart);
  return addDays(firstAfter(reached, yearStart), -1);
}

export function lastOnOrBefore(day: Day, dayOfYear: DayOfYear): Day {
  const thisYear = `${yearOf(day)}-${dayOfYear}`;
  return thisYear <= day ? thisYear : `${yearOf(day) - 1}-${dayOfYear}`;
}

export function firstAfter(day: Day, dayOfYear: DayOfYear): Day {
  return `${yearOf(lastOnOrBefore(day, dayOfYear)) + 1}-${dayOfYear}`;
}

/** The years, months and days that `addSpan` needs to get from one day to a later one. */
export function spanBetween(from: Day, to: Day): Span {
  let months = (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from);
  if (addSpan(from, { months }) > to) months -= 1;
  const days = daysBetween(addSpan(from, { months }), to);
  return { years: Math.floor(months / 12), months: months % 12, days };
}

export function compareDays(a: Day, b: Day): number {
  return Number(a > b) - Number(a < b);
}

/** A forecast makes thousands of days, and `toISOString` would take most of its time. */
function toDay(date: Date): Day {
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  return `${date.getUTCFullYear()}-${month}-${String(date.getUTCDate()).padStart(2, '0')}`;
}

function monthsIn(span: Span): number {
  return (span.years ?? 0) * 12 + (span.months ?? 0);
}

function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

function monthOf(day: Day): number {
  return Number(day.slice(5, 7));
}
