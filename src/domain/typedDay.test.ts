import fc from 'fast-check';
import { addDays } from './day';
import { isAmbiguousDay, readTypedDay } from './typedDay';

test.each(['2027/3/4', '２０２７．０３．０４', '20270304', '2027年3月4日', ' 4 March 2027'])(
  '%j is read as a day',
  (typed) => {
    expect(readTypedDay(typed)).toBe('2027-03-04');
  },
);

test.each(['2027/2/30', '4 Foo 2027', '03/04/2027', 'KB77', ''])('%j is not', (typed) => {
  expect(readTypedDay(typed)).toBeNull();
});

test('any day is read back when typed without its zeros', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (days) => {
      const day = addDays('2000-01-01', days);
      expect(readTypedDay(day.replace(/-0?/g, '/'))).toBe(day);
    }),
    { seed: 31 },
  );
});

test('a date with the year last is ambiguous', () => {
  expect(['03/04/2027', '2027/03/04'].map(isAmbiguousDay)).toEqual([true, false]);
});
