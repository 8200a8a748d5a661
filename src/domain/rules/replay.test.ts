import { aDose, aRule } from '../../../test/catalog/builders';
import { checkSchedule } from './checkSchedule';

const kindsOf = (scene: Parameters<typeof aDose>[0]) =>
  checkSchedule(aDose(scene)).findings.map(({ kind }) => kind);

describe('a long and a short series', () => {
  const rules = [aRule({ series: 'long', maxDoses: 2 }), aRule({ series: 'short', maxDoses: 1 })];
  const series = [
    { id: 'long', startsWhen: { maxAge: { days: 59 } } },
    { id: 'short', startsWhen: { minAge: { days: 60 } } },
  ];

  test('an early start takes the long one', () => {
    expect(kindsOf({ rules, series, had: ['2026-03-01'] })).toEqual([]);
  });

  test('a late start takes the short one', () => {
    expect(kindsOf({ rules, series, had: ['2026-03-02'] })).toEqual(['series-complete']);
  });

  test('a product that neither can judge has no rule', () => {
    const forRival = series.map(({ id }) => ({ id, when: { products: ['rival'] } }));
    expect(kindsOf({ rules, series: forRival })).toEqual(['no-rule']);
  });
});

test('a series can leave other products out of its count, yet keep its distance from them', () => {
  const rules = [aRule({ series: 'own', maxDoses: 1, minIntervalDaysFromPrev: 7 })];
  const series = [{ id: 'own', counts: { products: ['plain'] } }];
  expect(kindsOf({ rules, series, had: ['rival@2026-05-30'] })).toEqual(['too-soon']);
});

describe('a second dose that is skipped from 3 months', () => {
  const rules = [
    aRule(),
    aRule({ doseNumber: 2, skipWhen: [{ minAge: { months: 3 } }] }),
    aRule({ doseNumber: 3, maxDoses: 3, minIntervalDaysFromPrev: 30 }),
  ];

  test('leaves the dose to the rule of the third', () => {
    expect(kindsOf({ rules, had: ['2026-05-20'] })).toEqual(['too-soon']);
  });

  test('completes the series with two doses', () => {
    const dose = aDose({ rules, had: ['2026-02-01', '2026-04-01'] });
    expect(checkSchedule(dose).findings).toMatchObject([{ kind: 'series-complete', maxDoses: 2 }]);
  });
});

test('a recurring dose never completes its series', () => {
  const rules = [aRule({ maxDoses: 1, recurring: true })];
  expect(kindsOf({ rules, had: ['2026-02-01', '2026-03-01'] })).toEqual([]);
});

describe('one dose a season', () => {
  const rules = [aRule({ maxDoses: 1 })];
  const antigens = [{ id: 'a', name: 'A', nameJa: 'A', seasonStart: '04-01' }];

  test('a dose of last season does not count', () => {
    expect(kindsOf({ rules, antigens, had: ['2026-03-31'] })).toEqual([]);
  });

  test('a second dose has to wait for next season', () => {
    expect(checkSchedule(aDose({ rules, antigens, had: ['2026-04-01'] }))).toMatchObject({
      findings: [{ kind: 'series-complete', seasonal: true }],
      earliestDate: '2027-04-01',
    });
  });
});

describe('an earlier dose that was given too young', () => {
  const scene = { rules: [aRule({ minAgeDays: 60, maxDoses: 1 })], had: ['2026-02-01'] };

  test('counts', () => {
    expect(kindsOf(scene)).toEqual(['series-complete']);
  });

  test('does not count where only valid doses do', () => {
    expect(kindsOf({ ...scene, onlyValidDosesCount: true })).toEqual([]);
  });
});
