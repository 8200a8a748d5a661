import fc from 'fast-check';
import { deployedRelyingParty } from './deployedRelyingParty';
import { androidOrigins } from './relyingParty';

test('a fingerprint reads the same with or without colons, in either case', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (bytes) => {
      const hex = Buffer.from(bytes).toString('hex');
      const printed = hex.toUpperCase().replace(/..(?!$)/g, '$&:');
      const origin = `android:apk-key-hash:${Buffer.from(bytes).toString('base64url')}`;
      expect(androidOrigins(` ${printed}, ${hex} `)).toEqual([origin, origin]);
    }),
    { seed: 7 },
  );
});

test('a deployment with no Android app has no Android origin', () => {
  expect(androidOrigins('')).toEqual([]);
});

test('a SHA-1 fingerprint is refused by name', () => {
  expect(() => androidOrigins('ab'.repeat(20))).toThrow('is not the SHA-256 fingerprint');
});

test('a deployment accepts its domain on iOS and its certificate on Android', () => {
  const params = jest.replaceProperty(process, 'env', {
    ...process.env,
    PASSKEY_DOMAIN: 'app.clinic.example',
    ANDROID_CERT_FINGERPRINTS: '00'.repeat(32),
  });
  expect(deployedRelyingParty.id()).toBe('app.clinic.example');
  expect(deployedRelyingParty.origins()).toEqual([
    'https://app.clinic.example',
    `android:apk-key-hash:${'A'.repeat(43)}`,
  ]);
  params.restore();
});
