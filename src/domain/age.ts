import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween, type Day } from './day';

export interface Age {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

export function ageInMonths(birthDate: Day, day: Day): number {
  return differenceInMonths(parseISO(day), parseISO(birthDate));
}

/** An age as a clinic says it: days, then weeks, then months until the second birthday. */
export function ageOn(birthDate: Day, day: Day): Age {
  const days = Math.max(0, daysBetween(birthDate, day));
  const months = ageInMonths(birthDate, day);
  if (days < 14) return { unit: 'days', count: days };
  if (months < 2) return { unit: 'weeks', count: Math.floor(days / 7) };
  if (months < 24) return { unit: 'months', count: months };
  return { unit: 'years', count: Math.floor(months / 12) };
}
