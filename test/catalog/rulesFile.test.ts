import fc from 'fast-check';
import { ruleSetProblems } from '../../functions/src/catalog/ruleSetProblems';
import { ruleSetChanges } from '../../functions/src/ops/catalog/changes';
import { readRulesFile } from '../../functions/src/ops/catalog/rulesFile';
import { asSpan } from '../../functions/src/ops/catalog/spanText';
import { scratchFile } from '../support/scratchFile';
import { aProduct, aRule, aRuleSet } from './builders';

const FILE = `version: 2026.10
effectiveFrom: 2026-10-01
series:
  - id: pair
    antigens: [a, b]
    source: A law
    when: { products: [combined] }
    limits: [{ severity: warn, maxAge: 1 year }]
    doses:
      - doseNumber: 1
      - doseNumber: 2
        limits: [{ severity: block, minAge: 2 months }]
`;

const catalog = { products: [aProduct('combined', ['a', 'b'])], ruleSets: [] };
const read = (content: string) => readRulesFile(scratchFile('rules.yaml', content));

test('a series becomes a rule for each antigen and dose', () => {
  const shared = { version: '2026.10', maxDoses: 2, severity: 'warn', source: 'A law' };
  const ids = ['pair/a/1', 'pair/a/2', 'pair/b/1', 'pair/b/2'];
  expect(read(FILE).rules).toMatchObject(ids.map((id) => ({ id, ...shared })));
});

test('plain rules in JSON are read as they stand', () => {
  const json = JSON.stringify(aRuleSet({ rules: [aRule({ maxAgeDays: null })] }));
  expect(read(json).rules).toEqual([aRule({ maxAgeDays: null })]);
});

test.each([
  ['minAge', 'minAeg', 'line 12: series[0].doses[1].limits[0] has no field called minAeg'],
  ['2 months', '2', 'line 12: series[0].doses[1].limits[0].minAge "2" is not a length of time'],
  ['severity: warn', 'severity: amber', 'line 8: series[0].limits[0].severity "amber" is not one'],
  ['    source: A law\n', '', 'line 4: series[0].source is missing'],
  ['[a, b]', 'a', 'line 5: series[0].antigens must be a list'],
  ['{ products: [combined] }', '', 'line 7: series[0].when is empty'],
  ['1 year', '', 'line 8: series[0].limits[0].maxAge is empty'],
  ['2026-10-01', '2026-02-30', 'line 2: effectiveFrom "2026-02-30" is not a day'],
  ['2026.10', 'a/b', 'line 1: version "a/b" may hold only'],
  ['effectiveFrom', 'version', 'line 2: Map keys must be unique'],
  ['[a, b]', '*nowhere', 'Unresolved alias'],
])('with %j written as %j, the file is refused: %s', (right, wrong, message) => {
  expect(() => read(FILE.replace(right, wrong))).toThrow(message);
});

test('an empty file is refused', () => {
  expect(() => read('')).toThrow('the file is empty');
});

test.each([
  ['2 months', '13 months', 'rule pair/a/2: maxAge lies under minAge'],
  ['[combined]', '[combned]', 'series pair: no product is called combned'],
  ['[a, b]', '[a, c]', 'rule pair/c/1: no product has the antigen c'],
  ['doseNumber: 2', 'doseNumber: 1', 'doseNumber: dose 1 of a (pair) has two rules'],
  ['minAge:', 'afterDose: 2, minInterval:', 'rule pair/a/2: afterDose must name an earlier dose'],
])('with %j written as %j, the rules are unsound: %s', (right, wrong, problem) => {
  expect(ruleSetProblems(read(FILE.replace(right, wrong)), catalog)).toContain(problem);
});

test('the changes between two versions name each field, and leave out the version', () => {
  const next = read(FILE.replace('2026.10', '2027.04').replace('1 year', '2 years'));
  expect(ruleSetChanges(read(FILE), next)).toEqual(['~ series pair limits.0.maxAge.years: 1 -> 2']);
});

test('any months less any days are read as written', () => {
  const property = fc.property(fc.nat(999), fc.integer({ min: 1, max: 99 }), (months, days) => {
    expect(asSpan(`${months} Months - ${days} days`)).toEqual({ months, days: -days });
  });
  fc.assert(property, { seed: 10 });
});
