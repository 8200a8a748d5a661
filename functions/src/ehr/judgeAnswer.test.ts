import fc from 'fast-check';
import { isWorthRetrying, judgeAnswer } from './judgeAnswer';

function transactionResponse(...statuses: string[]) {
  const entry = statuses.map((status) => ({ response: { status } }));
  return { resourceType: 'Bundle', type: 'transaction-response', entry };
}

test('a FHIR server confirms with a transaction-response', () => {
  expect(judgeAnswer(200, transactionResponse('200', '201 Created'))).toBeNull();
});

test.each([201, 204])('a plain receiver confirms with %i', (status) => {
  expect(judgeAnswer(status, '')).toBeNull();
});

test.each([
  ['a sign-in page', '<html>Please sign in</html>'],
  ['nothing', ''],
  ['a complaint', { resourceType: 'OperationOutcome' }],
  ['a refused entry', transactionResponse('201', '422')],
  ['a missing entry', transactionResponse('201')],
])('a 200 with %s confirms nothing', (_what, body) => {
  expect(judgeAnswer(200, body)).toEqual({ cause: 'not-confirmed' });
});

test('a 202 has not stored the record yet', () => {
  expect(judgeAnswer(202, '')).toEqual({ cause: 'not-confirmed' });
});

test('no other JSON passes for an entry', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (entry) => {
      const body = { ...transactionResponse(), entry: [entry, entry] };
      expect(judgeAnswer(200, body)).toEqual({ cause: 'not-confirmed' });
    }),
    { seed: 7 },
  );
});

test.each([409, 429, 500, 503])('status %i may pass, and is retried', (status) => {
  expect(isWorthRetrying({ cause: 'status', status })).toBe(true);
});

test.each([400, 401, 404, 422])('status %i needs a person, and is not retried', (status) => {
  expect(isWorthRetrying({ cause: 'status', status })).toBe(false);
});
