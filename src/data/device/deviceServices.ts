import type { Services } from '../services';
import { deviceBiometrics } from './biometrics';
import { encryptedStorage } from './encryptedStorage';
import { devicePasskeys } from './passkeys';
import { secureSecrets } from './secureSecrets';
import { deviceSharing } from './sharing';

export type DeviceServices = Pick<
  Services,
  'secrets' | 'storage' | 'sharing' | 'biometrics' | 'passkeys'
>;

/** What a phone offers by itself, with no hosted service behind it. */
export function deviceServices(cancelLabel: string): DeviceServices {
  return {
    secrets: secureSecrets,
    storage: encryptedStorage(secureSecrets),
    sharing: deviceSharing,
    biometrics: deviceBiometrics(cancelLabel),
    passkeys: devicePasskeys,
  };
}
