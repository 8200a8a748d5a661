import { aRuleSet } from '../../../test/catalog/builders';
import { antigenName, ruleSetOn } from './ruleSet';

const spring = aRuleSet({ version: 'spring', effectiveFrom: '2026-04-01', sequence: 1 });
const autumn = aRuleSet({ version: 'autumn', effectiveFrom: '2026-10-01', sequence: 2 });

test.each([
  ['2026-03-31', undefined],
  ['2026-09-30', 'spring'],
  ['2026-10-01', 'autumn'],
])('the version in force on %s is %s', (day, version) => {
  expect(ruleSetOn([autumn, spring], day)?.version).toBe(version);
});

test('of two versions for one day, the one published later is in force', () => {
  const correction = { ...spring, version: 'correction', sequence: 3 };
  expect(ruleSetOn([correction, spring], '2026-04-01')).toBe(correction);
});

test('an antigen has the names that the rules give it', () => {
  const ruleSets = [aRuleSet({ antigens: [{ id: 'hib', name: 'Hib', nameJa: 'ヒブ' }] })];
  expect(antigenName({ products: [], ruleSets }, 'hib')).toEqual({ name: 'Hib', nameJa: 'ヒブ' });
});

test('an antigen that the rules do not name goes by its id', () => {
  expect(antigenName({ products: [], ruleSets: [spring] }, 'x')).toEqual({
    name: 'x',
    nameJa: 'x',
  });
});
