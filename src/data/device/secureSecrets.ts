import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '../services/device';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Some iOS releases refuse a value over 2,048 bytes, and a Firebase session is longer. */
const PIECE = /[\s\S]{1,500}/gu;

/** The secure store takes few characters in a key, and Firebase's keys hold colons. */
function indexKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

async function pieceKeys(key: string): Promise<string[]> {
  return (await SecureStore.getItemAsync(indexKey(key), OPTIONS))?.split(',') ?? [];
}

async function deleteAll(keys: string[]): Promise<void> {
  for (const key of keys) await SecureStore.deleteItemAsync(key, OPTIONS);
}

/** Keeps a value in pieces. Its index is written last, so a crash leaves the old value whole. */
export const secureSecrets: Secrets = {
  async getItem(key) {
    const keys = await pieceKeys(key);
    const pieces = await Promise.all(keys.map((one) => SecureStore.getItemAsync(one, OPTIONS)));
    return keys.length === 0 || pieces.includes(null) ? null : pieces.join('');
  },

  async setItem(key, value) {
    const oldKeys = await pieceKeys(key);
    const pieces = (value.match(PIECE) ?? ['']).map((text) => ({ key: randomUUID(), text }));
    for (const piece of pieces) await SecureStore.setItemAsync(piece.key, piece.text, OPTIONS);
    const index = pieces.map((piece) => piece.key).join(',');
    await SecureStore.setItemAsync(indexKey(key), index, OPTIONS);
    await deleteAll(oldKeys);
  },

  async removeItem(key) {
    await deleteAll([indexKey(key), ...(await pieceKeys(key))]);
  },
};
