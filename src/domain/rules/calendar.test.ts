import fc from 'fast-check';
import { daysFrom } from '../../../test/catalog/arbitraryDays';
import { addDays } from '../day';
import { addSpan, dayOfAge, spanBetween } from './calendar';

const LEGAL = { ageCounting: 'day-before', fiscalYearStart: '04-01' } as const;
const anyDay = daysFrom('2023-01-01');

test.each([
  ['2023-04-01', { months: 3 }, '2023-07-01'],
  ['2022-11-30', { months: 3 }, '2023-03-01'],
  ['2023-11-29', { months: 3 }, '2024-02-29'],
  ['2024-02-29', { years: 1 }, '2025-03-01'],
  ['2023-08-31', { months: 6, days: -4 }, '2024-02-26'],
  ['2023-01-01', { weeks: 14, days: 6 }, '2023-04-15'],
])('%s plus %j is %s', (day, span, expected) => {
  expect(addSpan(day, span)).toBe(expected);
});

test.each([
  ['2020-04-01', { years: 1 }, '2021-03-31'],
  ['2018-04-01', { months: 2 }, '2018-05-31'],
  ['2018-04-01', { months: 90 }, '2025-09-30'],
  ['2018-12-29', { months: 2 }, '2019-02-28'],
  ['2018-12-31', { months: 2 }, '2019-02-28'],
  ['2018-12-31', { months: 60 }, '2023-12-30'],
  ['2020-07-31', { months: 2 }, '2020-09-30'],
  ['2020-07-31', { weeks: 6 }, '2020-09-11'],
])('by legal counting, someone born on %s reaches %j on %s', (birthDate, age, expected) => {
  expect(dayOfAge(birthDate, age, LEGAL)).toBe(expected);
});

test('without legal counting an age is reached on its anniversary', () => {
  expect(dayOfAge('2020-04-01', { years: 1 }, {})).toBe('2021-04-01');
});

test('a child born on the first day of a fiscal year belongs to the year before', () => {
  expect(dayOfAge('2020-04-01', { years: 6, fiscalYear: 'end' }, LEGAL)).toBe('2026-03-31');
});

test('a child born on the second day of a fiscal year belongs to that year', () => {
  expect(dayOfAge('2020-04-02', { years: 6, fiscalYear: 'start' }, LEGAL)).toBe('2026-04-01');
});

test('months later is the same day number, or the 1st after a month that lacks it', () => {
  const property = fc.property(anyDay, fc.nat(1200), (day, months) => {
    const later = addSpan(day, { months });
    const rolledOver = later.endsWith('-01') && addDays(later, -1).slice(8) < day.slice(8);
    expect(later.slice(8) === day.slice(8) || rolledOver).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('the span between two days leads from the first to the second', () => {
  const property = fc.property(anyDay, fc.nat(9000), (day, days) => {
    const later = addDays(day, days);
    expect(addSpan(day, spanBetween(day, later))).toBe(later);
  });
  fc.assert(property, { seed: 2, numRuns: 1000 });
});
