import { defineString } from 'firebase-functions/params';
import { androidOrigins, type RelyingParty } from './relyingParty';

// The Firebase CLI asks for every param that is declared, so only the production entry loads this.
const domain = defineString('PASSKEY_DOMAIN', {
  description: 'The domain that passkeys belong to, such as app.clinic.example',
  input: {
    text: {
      validationRegex: /^[a-z0-9-]+(\.[a-z0-9-]+)+$/,
      validationErrorMessage: 'Enter the domain alone, in lower case and without https://',
    },
  },
});

const fingerprints = defineString('ANDROID_CERT_FINGERPRINTS', {
  description:
    "SHA-256 fingerprints of the Android app's signing certificates, with commas between",
});

export const deployedRelyingParty: RelyingParty = {
  id: () => domain.value(),
  origins: () => [`https://${domain.value()}`, ...androidOrigins(fingerprints.value())],
};
