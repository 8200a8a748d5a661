import { idSchema, optionalReasonSchema, reasonSchema, wholeNumberSchema } from './validation';

const period = wholeNumberSchema(1, 365, 'displayPeriod');

test.each([
  [1, 1],
  ['365', 365],
  [' ３０ ', 30],
])('%j is read as the number %i', (typed, value) => {
  expect(period.validateSync(typed)).toBe(value);
});

test.each([0, 366, -1, 7.5, '1e2', '3 0', '', null, undefined])(
  '%j gets the one message',
  (typed) => {
    expect(() => period.validateSync(typed)).toThrow('displayPeriod');
  },
);

test.each(['', 'a/b', '..', 'a'.repeat(129)])('%j is not an id', (id) => {
  expect(idSchema.isValidSync(id)).toBe(false);
});

test('a reason of spaces is no reason', () => {
  expect(optionalReasonSchema.validateSync(' \u3000\n')).toBeNull();
  expect(() => reasonSchema.validateSync(' \u3000\n')).toThrow('reason');
});

test('a reason has at most 500 characters', () => {
  expect(() => reasonSchema.validateSync('a'.repeat(501))).toThrow('tooLong');
});
