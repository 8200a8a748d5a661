import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween, type Day } from './day';

interface Age {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

export function ageInMonths(birthDate: Day, day: Day): number {
  const [birth, date] = [parseISO(birthDate), parseISO(day)];
  // Not differenceInMonths, which takes 28 February of a leap year for the month's end.
  const months = differenceInCalendarMonths(date, birth);
  return addMonths(birth, months).getDate() > date.getDate() ? months - 1 : months;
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
