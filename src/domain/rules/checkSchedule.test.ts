import { aDose, aRule, aRuleSet } from '../../../test/catalog/builders';
import { checkSchedule } from './checkSchedule';

describe('ages in days', () => {
  const rules = [aRule({ minAgeDays: 10, maxAgeDays: 20 })];

  test('a day under the youngest age is blocked until the next day', () => {
    expect(checkSchedule(aDose({ rules, date: '2026-01-10' }))).toMatchObject({
      findings: [{ kind: 'too-young', severity: 'block', minAge: { days: 10 } }],
      earliestDate: '2026-01-11',
    });
  });

  test.each(['2026-01-11', '2026-01-21'])('%s, at an end of the ages, passes', (date) => {
    expect(checkSchedule(aDose({ rules, date }))).toEqual({
      findings: [],
      ruleVersion: 'v1',
      doseNumber: 1,
      earliestDate: null,
    });
  });

  test('a day over the oldest age is blocked for good', () => {
    expect(checkSchedule(aDose({ rules, date: '2026-01-22' }))).toMatchObject({
      findings: [{ kind: 'too-old', lastDay: '2026-01-21' }],
      earliestDate: null,
    });
  });
});

describe('an interval of 27 clear days', () => {
  const rules = [aRule(), aRule({ doseNumber: 2, minIntervalDaysFromPrev: 28 })];

  test('after a dose on 1 June, 28 June is blocked, naming 29 June', () => {
    expect(checkSchedule(aDose({ rules, had: ['2026-06-01'], date: '2026-06-28' }))).toMatchObject({
      findings: [
        { kind: 'too-soon', severity: 'block', otherDoseNumber: 1, gapDays: 27, neededDays: 28 },
      ],
      earliestDate: '2026-06-29',
    });
  });

  test('after a dose on 1 June, 29 June passes', () => {
    const dose = aDose({ rules, had: ['2026-06-01'], date: '2026-06-29' });
    expect(checkSchedule(dose).findings).toEqual([]);
  });

  test('a dose dated 5 June is too close to one recorded on 10 June', () => {
    expect(checkSchedule(aDose({ rules, had: ['2026-06-10'], date: '2026-06-05' }))).toMatchObject({
      findings: [
        { kind: 'too-close-to-later', otherDate: '2026-06-10', gapDays: 5, neededDays: 28 },
      ],
      earliestDate: '2026-07-08',
    });
  });

  test('a dose dated well before a recorded one passes as the first', () => {
    const dose = aDose({ rules, had: ['2026-06-29'] });
    expect(checkSchedule(dose)).toMatchObject({ findings: [], doseNumber: 1 });
  });

  test('there is no earliest date when the wait would end past the oldest age', () => {
    const closing = [aRule({ minIntervalDaysFromPrev: 28, maxAgeDays: 160 })];
    expect(checkSchedule(aDose({ rules: closing, had: ['2026-05-30'] })).earliestDate).toBeNull();
  });
});

describe('the number of doses', () => {
  const rules = [aRule({ maxDoses: 2, severity: 'warn' })];

  test('a dose too many has the severity of the rule', () => {
    expect(checkSchedule(aDose({ rules, had: ['2026-02-01', '2026-03-01'] })).findings).toEqual([
      { kind: 'series-complete', severity: 'warn', antigens: ['a'], maxDoses: 2, seasonal: false },
    ]);
  });

  test('a back-dated dose can be the one too many', () => {
    const dose = aDose({ rules, had: ['2026-02-01', '2026-09-01'] });
    expect(checkSchedule(dose).findings).toMatchObject([{ kind: 'series-complete' }]);
  });

  test('one antigen twice on one date counts once', () => {
    const dose = aDose({ rules, had: ['2026-02-01', 'combined@2026-02-01'] });
    expect(checkSchedule(dose)).toMatchObject({ findings: [], doseNumber: 2 });
  });

  test('a product that the catalog lacks is left out of the count', () => {
    expect(checkSchedule(aDose({ had: ['gone@2026-02-01'] })).doseNumber).toBe(1);
  });

  test('an antigen already given that day is blocked', () => {
    expect(checkSchedule(aDose({ had: ['combined@2026-06-01'] })).findings).toEqual([
      { kind: 'same-day', severity: 'block', antigens: ['a'] },
    ]);
  });
});

describe('a combination vaccine', () => {
  const rules = ['a', 'b'].map((antigen) => aRule({ antigen, minIntervalDaysFromPrev: 21 }));

  test('one cause gives one finding for all its antigens', () => {
    const dose = aDose({ rules, product: 'combined', had: ['2026-05-22'] });
    expect(checkSchedule(dose).findings).toMatchObject([
      { kind: 'too-soon', antigens: ['a', 'b'] },
    ]);
  });

  test('the dose number comes from the antigen with the fewest doses', () => {
    const dose = aDose({ rules, product: 'combined', had: ['2026-02-01', 'plain@2026-03-01'] });
    expect(checkSchedule(dose).doseNumber).toBe(2);
  });

  test('an antigen with no rule gives a warning', () => {
    expect(checkSchedule(aDose({ product: 'combined' })).findings).toEqual([
      { kind: 'no-rule', severity: 'warn', antigens: ['b'] },
    ]);
  });
});

describe('versions', () => {
  const rules = [aRule({ minAgeDays: 300 })];
  const laterVersions = [aRuleSet({ version: 'v2', effectiveFrom: '2026-07-01' })];

  test('a dose is judged by the version in force on its date', () => {
    const check = checkSchedule(aDose({ rules, laterVersions }));
    expect(check).toMatchObject({ ruleVersion: 'v1', findings: [{ kind: 'too-young' }] });
  });

  test('the earliest date heeds a version that takes effect meanwhile', () => {
    expect(checkSchedule(aDose({ rules, laterVersions })).earliestDate).toBe('2026-07-01');
  });

  test('before the first version there is no rule', () => {
    const check = checkSchedule(aDose({ effectiveFrom: '2026-06-02' }));
    expect(check).toMatchObject({ ruleVersion: 'none', findings: [{ kind: 'no-rule' }] });
  });
});
