import fc from 'fast-check';
import { addDays, daysBetween, isDay } from './day';

test('29 February is a day in a leap year', () => {
  expect(isDay('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-7', '2027-01-07T00:00', ''])(
  '%j is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('adding days crosses the end of a year and a leap day', () => {
  expect(addDays('2027-12-31', 61)).toBe('2028-03-01');
});

test('days that are added can be counted back, and sort as text', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (days) => {
      const day = addDays('2027-03-14', days);
      expect(isDay(day)).toBe(true);
      expect(daysBetween('2027-03-14', day)).toBe(days);
      expect(day > '2027-03-14').toBe(days > 0);
    }),
    { seed: 365 },
  );
});
