import { FirebaseError } from 'firebase/app';
import { answerOf } from './refusals';

test('a request that never ends is given up as unreachable', async () => {
  await expect(answerOf(new Promise(() => undefined), 5)).rejects.toThrow('unreachable');
});

test.each([
  ['auth/network-request-failed', 'unreachable'],
  ['auth/user-disabled', 'suspended'],
  ['auth/too-many-requests', 'too-many-attempts'],
])('%s becomes the refusal "%s"', async (code, reason) => {
  await expect(answerOf(Promise.reject(new FirebaseError(code, '')))).rejects.toThrow(reason);
});
