import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import type { Biometrics } from '../services/device';

export function deviceBiometrics(cancelLabel: string): Biometrics {
  return {
    async method() {
      if (!(await isEnrolledAsync())) return null;
      const types = await supportedAuthenticationTypesAsync();
      return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    },
    async confirm(promptMessage) {
      // A shared phone's passcode is widely known, so the way around biometrics is to sign in.
      const options = {
        promptMessage,
        cancelLabel,
        disableDeviceFallback: true,
        fallbackLabel: '',
      };
      return (await authenticateAsync(options)).success;
    },
  };
}
