import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Secrets, Storage } from '../services/device';

const KEY_NAME = 'storage-key';

async function loadOrCreateKey(secrets: Secrets): Promise<AESEncryptionKey> {
  const stored = await secrets.getItem(KEY_NAME);
  if (stored !== null) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await secrets.setItem(KEY_NAME, await key.encoded('hex'));
  return key;
}

/** AsyncStorage with each value sealed by AES-256-GCM, under a key that stays among the secrets. */
export function encryptedStorage(secrets: Secrets): Storage {
  let loading: Promise<AESEncryptionKey> | undefined;

  function encryptionKey(): Promise<AESEncryptionKey> {
    loading ??= loadOrCreateKey(secrets).catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  return {
    async getItem(key) {
      const sealed = await AsyncStorage.getItem(key);
      if (sealed === null) return null;
      // The types allow base64 here, but the Android module takes only bytes.
      const data = AESSealedData.fromCombined(toByteArray(sealed));
      const text = new TextDecoder().decode(await aesDecryptAsync(data, await encryptionKey()));
      // Before Android 10 the module's buffer is too long, and ends in zeros.
      return text.replace(/\0+$/, '');
    },
    async setItem(key, value) {
      const sealed = await aesEncryptAsync(new TextEncoder().encode(value), await encryptionKey());
      await AsyncStorage.setItem(key, await sealed.combined('base64'));
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
