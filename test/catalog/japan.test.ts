import { addMonths, format, parseISO } from 'date-fns';
import fc from 'fast-check';
import { readShippedCatalog } from '../../functions/src/ops/catalog/shippedCatalog';
import { addDays, type Day } from '../../src/domain/day';
import { checkSchedule } from '../../src/domain/rules/checkSchedule';
import { nextDoses } from '../../src/domain/rules/nextDoses';
import { daysFrom } from './arbitraryDays';
import { historyOf } from './builders';

const { products, ruleSet } = readShippedCatalog();
const catalog = { products, ruleSets: [ruleSet] };
const births = daysFrom('2026-04-01');

const factsOf = (birthDate: Day, had: string[], usualProduct = '') => ({
  patient: { birthDate, sex: 'female' as const },
  history: historyOf(had, usualProduct),
  catalog,
});

function check(birthDate: Day, id: string, had: string[], date: Day) {
  const product = products.find((one) => one.id === id)!;
  return checkSchedule({ ...factsOf(birthDate, had, id), product, date });
}

const dueFor = (birthDate: Day, had: string[] = [], today = '2027-01-07') =>
  nextDoses({ ...factsOf(birthDate, had), today });

/** The Civil Code's count, apart from the engine's: the eve, or a too short month's last day. */
function reaches(birthDate: Day, months: number): Day {
  const clamped = format(addMonths(parseISO(birthDate), months), 'yyyy-MM-dd');
  return clamped.slice(8) === birthDate.slice(8) ? addDays(clamped, -1) : clamped;
}

describe('for any birth date', () => {
  const outcomesAround = (day: Day, born: Day, id: string, had: Day[] = []) =>
    [-1, 0, 1]
      .map((days) => check(born, id, had, addDays(day, days)).findings[0]?.severity ?? 'pass')
      .join(' ');

  test.each([
    ['gobik', 2, 'block pass pass'],
    ['gobik', 90, 'pass pass warn'],
    ['acthib', 60, 'pass pass warn'],
    ['prevenar-20', 2, 'block pass pass'],
    ['prevenar-20', 18 * 12, 'warn warn warn'],
    ['bcg', 12, 'pass pass warn'],
    ['mearubik', 12, 'block pass pass'],
    ['mearubik', 24, 'pass pass warn'],
    ['jebik-v', 6, 'block pass pass'],
    ['dtbik', 11 * 12, 'block pass pass'],
    ['flumist', 19 * 12, 'pass pass block'],
    ['varicella-biken', 50 * 12, 'warn pass pass'],
    ['comirnaty', 65 * 12, 'pass pass pass'],
  ])('%s around the day of reaching %i months gives %s', (id, months, outcomes) => {
    const property = fc.property(births, (born) => {
      expect(outcomesAround(reaches(born, months), born, id)).toBe(outcomes);
    });
    fc.assert(property, { seed: 3 });
  });

  test('the fourth 5-in-1 opens when six whole months have passed since the third', () => {
    const property = fc.property(births, (third) => {
      const had = [addDays(third, -60), addDays(third, -30), third];
      const outcomes = outcomesAround(reaches(third, 6), addDays(third, -130), 'gobik', had);
      expect(outcomes).toBe('block block pass');
    });
    fc.assert(property, { seed: 4 });
  });
});

describe('for any history', () => {
  const ids = [
    'gobik',
    'acthib',
    'prevenar-20',
    'rotateq',
    'bcg',
    'mearubik',
    'varicella-biken',
    'biken-ha',
  ];
  const anyDose = fc.record({
    id: fc.constantFrom(...ids),
    age: fc.integer({ min: 30, max: 500 }),
  });
  const visits = fc.tuple(births, fc.array(anyDose), anyDose).map(([born, doses, { id, age }]) => ({
    born,
    id,
    had: doses.map((dose) => `${dose.id}@${addDays(born, dose.age)}`),
    date: addDays(born, age),
  }));

  test('its order makes no difference', () => {
    const property = fc.property(visits, ({ born, id, had, date }) => {
      expect(check(born, id, [...had].reverse(), date)).toEqual(check(born, id, had, date));
    });
    fc.assert(property, { seed: 5 });
  });

  test('the earliest date has no block and no wait, and the day before has a finding', () => {
    const property = fc.property(visits, ({ born, id, had, date }) => {
      const { earliestDate } = check(born, id, had, date);
      fc.pre(earliestDate !== null);
      const then = check(born, id, had, earliestDate);
      expect(then.earliestDate).toBeNull();
      expect(then.findings[0]?.severity).not.toBe('block');
      expect(check(born, id, had, addDays(earliestDate, -1)).findings).not.toEqual([]);
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });

  test('each next dose passes the check on its first day', () => {
    const property = fc.property(visits, ({ born, had, date }) => {
      for (const { antigens, from, doseNumber } of dueFor(born, had, date)) {
        const checks = products
          .filter(({ antigen }) => antigen.join() === antigens.join())
          .map(({ id }) => check(born, id, had, from));
        expect(checks).toContainEqual(expect.objectContaining({ findings: [], doseNumber }));
      }
    });
    fc.assert(property, { seed: 7, numRuns: 50 });
  });
});

describe('next doses', () => {
  const namesDueFor = (born: Day, had: string[] = []) => dueFor(born, had).map(({ name }) => name);
  const threeOf = (id: string) =>
    ['2026-10-05', '2026-11-05', '2026-12-28'].map((day) => `${id}@${day}`);

  test('a baby is offered the vaccines of the first year, with the 5-in-1 as one', () => {
    expect(namesDueFor('2026-10-02').join(', ')).toBe(
      '5-in-1, Pneumococcal, Hepatitis B, Rotavirus, BCG, Japanese encephalitis, ' +
        'Measles and rubella, Varicella, Mumps, Influenza',
    );
  });

  test('a 68-year-old is offered no vaccine of childhood', () => {
    expect(namesDueFor('1958-06-01')).toEqual(['Influenza', 'COVID-19', 'Pneumococcal', 'Zoster']);
  });

  test('an adult is not offered a second influenza dose in a season', () => {
    expect(namesDueFor('1986-06-01', ['biken-ha@2026-10-20'])).toEqual([]);
  });

  test('rotavirus is due by the last day of the product that was begun', () => {
    expect(dueFor('2026-10-02', ['rotateq@2026-12-04'])).toContainEqual(
      expect.objectContaining({ name: 'Rotavirus', doseNumber: 2, until: '2027-05-14' }),
    );
  });

  test('a child who has finished the 4-in-1 is offered Hib alone', () => {
    const had = ['2024-03-05', '2024-04-05', '2024-05-05', '2025-02-05'];
    expect(
      namesDueFor(
        '2024-01-01',
        had.map((day) => `tetrabik@${day}`),
      )[0],
    ).toBe('Hib');
  });

  test('when the first of three doses is voided, the dose number and the date follow', () => {
    const fiveInOne = (had: string[]) =>
      dueFor('2026-08-01', had).find(({ name }) => name === '5-in-1');
    expect(fiveInOne(threeOf('gobik'))).toMatchObject({ doseNumber: 4, from: '2027-06-28' });
    expect(fiveInOne(threeOf('gobik').slice(1))).toMatchObject({
      doseNumber: 3,
      from: '2027-01-18',
    });
  });
});

test('every rule names its source', () => {
  expect(ruleSet.rules.filter(({ source }) => !source)).toEqual([]);
});

test('every antigen of a product has a name', () => {
  const antigens = new Set(products.flatMap(({ antigen }) => antigen));
  expect(new Set(ruleSet.antigens?.map(({ id }) => id))).toEqual(antigens);
});
