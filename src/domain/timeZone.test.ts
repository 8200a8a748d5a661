import fc from 'fast-check';
import { MINUTE_MS } from './day';
import { dayOf, isTimeZone, wallClock } from './timeZone';

test("a day begins at the clinic's midnight, which reads 00:00", () => {
  const midnight = Date.parse('2027-03-01T15:00Z');
  expect(dayOf(midnight - 1, 'Asia/Tokyo')).toBe('2027-03-01');
  expect(wallClock(midnight, 'Asia/Tokyo')).toEqual({ day: '2027-03-02', time: '00:00' });
});

test('the wall clock follows summer time', () => {
  expect(wallClock(Date.parse('2027-07-01T23:30Z'), 'Europe/London').time).toBe('00:30');
});

test('Tokyo is nine hours ahead of UTC at any instant', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.parse('2100-01-01') }), (instant) => {
      const { day, time } = wallClock(instant, 'Asia/Tokyo');
      expect(Date.parse(`${day}T${time}+09:00`)).toBe(instant - (instant % MINUTE_MS));
    }),
    { seed: 9 },
  );
});

test('only a known name is a time zone', () => {
  expect(['Asia/Tokyo', 'Tokyo', ''].map(isTimeZone)).toEqual([true, false, false]);
});
