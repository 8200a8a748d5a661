import fc from 'fast-check';
import { addDays, type Day } from '../../src/domain/day';

/** Days of four years from the given one, so a leap day too. Half of them lie at a month's end. */
export function daysFrom(first: Day): fc.Arbitrary<Day> {
  const any = fc.nat(4 * 366).map((days) => addDays(first, days));
  return fc.oneof(
    any,
    any.filter((day) => day.slice(8) >= '28'),
  );
}
