import { secureSecrets } from '../../src/data/device/secureSecrets';

const mockKeychain = new Map<string, string>();
let mockWritesLeft = Infinity;

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
// With the limits that expo-secure-store documents.
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key: string) => Promise.resolve(mockKeychain.get(key) ?? null),
  deleteItemAsync: (key: string) => Promise.resolve(mockKeychain.delete(key)),
  setItemAsync(key: string, value: string) {
    mockWritesLeft -= 1;
    const refused = !/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048 || mockWritesLeft < 0;
    return refused
      ? Promise.reject(new Error('refused'))
      : Promise.resolve(mockKeychain.set(key, value));
  },
}));

const KEY = 'firebase:authUser:key:[DEFAULT]';
const SESSION = '𠮷田'.repeat(1500);

beforeEach(async () => {
  mockKeychain.clear();
  mockWritesLeft = Infinity;
  await secureSecrets.setItem(KEY, SESSION);
});

test("a long session under Firebase's key comes back whole", async () => {
  expect(await secureSecrets.getItem(KEY)).toBe(SESSION);
});

test('a write that breaks off leaves the old value', async () => {
  mockWritesLeft = 2;
  await expect(secureSecrets.setItem(KEY, 'x'.repeat(3000))).rejects.toThrow();
  expect(await secureSecrets.getItem(KEY)).toBe(SESSION);
});

test('removing a replaced value leaves nothing behind', async () => {
  await secureSecrets.setItem(KEY, 'short');
  await secureSecrets.removeItem(KEY);
  expect(mockKeychain.size).toBe(0);
});
