import { aDose, aRule } from '../../../test/catalog/builders';
import { checkSchedule } from './checkSchedule';
import type { Limit } from './ruleOptions';

const limitedBy = (...limits: Limit[]) => [aRule({ limits })];

test.each([
  ['2026-05-12', ['block']],
  ['2026-05-11', ['warn']],
  ['2026-05-04', []],
])('with a block at 21 days and a warning at 28, a dose of %s gives %j', (earlier, severities) => {
  const rules = limitedBy(
    { severity: 'block', minInterval: { days: 21 } },
    { severity: 'warn', minInterval: { days: 28 } },
  );
  const { findings } = checkSchedule(aDose({ rules, had: [earlier] }));
  expect(findings.map(({ severity }) => severity)).toEqual(severities);
});

test('an interval can run from the first dose', () => {
  const rules = limitedBy({ severity: 'block', minInterval: { months: 5 }, afterDose: 1 });
  expect(checkSchedule(aDose({ rules, had: ['2026-01-31', '2026-03-01'] }))).toMatchObject({
    findings: [{ kind: 'too-soon', otherDoseNumber: 1, otherDate: '2026-01-31' }],
    earliestDate: '2026-07-01',
  });
});

test('an interval can run from a product of another antigen', () => {
  const rules = limitedBy({
    severity: 'warn',
    minInterval: { weeks: 1 },
    afterProducts: ['other'],
  });
  const dose = aDose({ rules, had: ['other@2026-06-01'] });
  expect(checkSchedule(dose).earliestDate).toBe('2026-06-08');
});

test('a product outside the list is not allowed', () => {
  const rules = limitedBy({ severity: 'block', onlyProducts: ['rival'] });
  expect(checkSchedule(aDose({ rules })).findings).toMatchObject([{ kind: 'product-not-allowed' }]);
});

test('a change from a product that should be kept names that product', () => {
  const rules = limitedBy({ severity: 'warn', keepProducts: ['rival'] });
  const { findings } = checkSchedule(aDose({ rules, had: ['rival@2026-03-01'] }));
  expect(findings).toMatchObject([{ kind: 'product-change', otherProductId: 'rival' }]);
});

test.each([
  ['male', 1],
  ['female', 0],
] as const)('a limit for boys gives a %s patient %i findings', (sex, count) => {
  const rules = limitedBy({ severity: 'warn', minAge: { years: 1 }, when: { sexes: ['male'] } });
  expect(checkSchedule(aDose({ rules, sex })).findings).toHaveLength(count);
});

test.each([
  ['2026-06-01', 0],
  ['2026-06-02', 1],
])('a waiver that runs until 1 June leaves %s with %i findings', (date, count) => {
  const unless = [{ bornUntil: '2026-01-01', until: '2026-06-01' }];
  const rules = limitedBy({ severity: 'warn', maxAge: { months: 1 }, unless });
  expect(checkSchedule(aDose({ rules, date })).findings).toHaveLength(count);
});

test('the start of a fiscal year is reported as the age of this patient on that day', () => {
  const rules = limitedBy({ severity: 'warn', minAge: { years: 6, fiscalYear: 'start' } });
  expect(checkSchedule(aDose({ rules, fiscalYearStart: '04-01' }))).toMatchObject({
    findings: [{ minAge: { years: 5, months: 3 } }],
    earliestDate: '2031-04-01',
  });
});

test('a product has ages of its own', () => {
  const limits: Limit[] = [{ severity: 'block', maxAge: { months: 2 } }];
  const dose = aDose({ productRules: [{ products: ['plain'], limits }] });
  expect(checkSchedule(dose).findings).toMatchObject([{ kind: 'too-old', lastDay: '2026-03-01' }]);
});

test('from some age a product is judged as another antigen', () => {
  const judgedAs = { minAge: { months: 3 }, antigens: ['c'] };
  const dose = aDose({ productRules: [{ products: ['plain'], judgedAs }], had: ['2026-02-01'] });
  expect(checkSchedule(dose)).toMatchObject({ findings: [{ antigens: ['c'] }], doseNumber: 1 });
});
