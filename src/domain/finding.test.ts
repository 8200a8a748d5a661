import { findingKey, findingsOfEdit, objection, type Finding } from './finding';

const NO_RULE: Finding = { kind: 'no-rule', severity: 'warn', antigens: ['rabies'] };
const NOT_LOADED: Finding = { kind: 'history-not-loaded', severity: 'warn' };
const EXPIRED: Finding = { kind: 'expired', severity: 'block', expiry: '2027-01-31' };

function reasonFor(...findings: Finding[]) {
  return { overrideReason: 'Asked the doctor', acknowledged: findings.map(findingKey) };
}

test('a key does not depend on the order of the fields', () => {
  const reordered: Finding = { antigens: ['rabies'], severity: 'warn', kind: 'no-rule' };
  expect(findingKey(reordered)).toBe(findingKey(NO_RULE));
});

test('the same warning about another antigen has another key', () => {
  expect(findingKey({ ...NO_RULE, antigens: ['typhoid'] })).not.toBe(findingKey(NO_RULE));
});

test('no reason gets past a block', () => {
  expect(objection([EXPIRED], reasonFor(EXPIRED))).toBe('blocked');
});

test('a reason covers the warning that it was given for', () => {
  expect(objection([NO_RULE], reasonFor(NO_RULE))).toBeNull();
});

test('a reason covers no other warning', () => {
  expect(objection([NO_RULE, NOT_LOADED], reasonFor(NO_RULE))).toBe('needs-reason');
});

test('having seen a warning is not a reason', () => {
  expect(objection([NO_RULE], { ...reasonFor(NO_RULE), overrideReason: null })).toBe(
    'needs-reason',
  );
});

test('an edit answers for neither a recall nor what the record already holds', () => {
  const recalled: Finding = { kind: 'recalled', severity: 'block', lot: 'KB77' };
  expect(findingsOfEdit([recalled, EXPIRED, NO_RULE], [NO_RULE])).toEqual([EXPIRED]);
});
