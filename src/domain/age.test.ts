import fc from 'fast-check';
import { ageInMonths, ageOn } from './age';
import { addDays } from './day';

test.each([
  ['2026-03-09', 0, 'days'],
  ['2026-03-23', 13, 'days'],
  ['2026-03-24', 2, 'weeks'],
  ['2026-05-09', 8, 'weeks'],
  ['2026-05-10', 2, 'months'],
  ['2028-03-09', 23, 'months'],
  ['2028-03-10', 2, 'years'],
])('on %s a child born on 10 March 2026 is %i %s old', (day, count, unit) => {
  expect(ageOn('2026-03-10', day)).toEqual({ unit, count });
});

test('nobody grows younger overnight, or by more than a month older', () => {
  const births = fc.nat(1500).map((days) => addDays('2023-01-01', days));
  // The end of February is where month arithmetic goes wrong.
  const days = fc.nat(6).map((count) => addDays('2028-02-25', count));
  fc.assert(
    fc.property(births, days, (birth, day) => {
      expect([0, 1]).toContain(ageInMonths(birth, addDays(day, 1)) - ageInMonths(birth, day));
    }),
    { seed: 12, numRuns: 1000 },
  );
});
