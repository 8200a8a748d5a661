/** Whom passkeys are made for. These are methods because a param has no value until a call runs. */
export interface RelyingParty {
  /** The domain that vouches for the app. */
  id(): string;
  /** The origins that a phone may sign in the app's name. */
  origins(): string[];
}

/** Android signs as the app's certificate. Takes SHA-256 fingerprints as `keytool` prints them. */
export function androidOrigins(fingerprints: string): string[] {
  return fingerprints
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((fingerprint) => {
      const hex = fingerprint.replaceAll(':', '');
      if (!/^[0-9a-f]{64}$/i.test(hex)) {
        throw new Error(`"${fingerprint}" is not the SHA-256 fingerprint of a certificate.`);
      }
      return `android:apk-key-hash:${Buffer.from(hex, 'hex').toString('base64url')}`;
    });
}
