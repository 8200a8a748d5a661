import { addDays, daysBetween, type Day } from '../day';
import type { Age, DayOfYear } from './ruleOptions';
import type { RuleSet } from './ruleSet';
import type { Span } from './scheduleFinding';

type Counting = Pick<RuleSet, 'ageCounting' | 'fiscalYearStart'>;

/** Adds the calendar months first, then the weeks and days. */
export function addSpan(day: Day, span: Span): Day {
  const days = (span.weeks ?? 0) * 7 + (span.days ?? 0);
  return addDays(addMonths(day, monthsIn(span)), days);
}

/** The day on which an age is reached: the first day of a `minAge` and the last of a `maxAge`. */
export function dayOfAge(birthDate: Day, age: Age, counting: Counting): Day {
  const anniversary = addSpan(birthDate, age);
  const onTheEve = counting.ageCounting === 'day-before' && monthsIn(age) > 0;
  const reached = onTheEve ? addDays(anniversary, -1) : anniversary;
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
  if (addMonths(from, months) > to) months -= 1;
  const days = daysBetween(addMonths(from, months), to);
  return { years: Math.floor(months / 12), months: months % 12, days };
}

export function compareDays(a: Day, b: Day): number {
  return Number(a > b) - Number(a < b);
}

/** A day that the month lacks rolls to the 1st of the next. date-fns would clamp it, a day early. */
function addMonths(day: Day, months: number): Day {
  if (months === 0) return day;
  const monthIndex = monthOf(day) - 1 + months;
  const sameDayNumber = Date.UTC(yearOf(day), monthIndex, Number(day.slice(8)));
  const firstOfNextMonth = Date.UTC(yearOf(day), monthIndex + 1, 1);
  return new Date(Math.min(sameDayNumber, firstOfNextMonth)).toISOString().slice(0, 10);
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
