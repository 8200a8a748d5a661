import type {
  RegistrationResponseJSON,
  VerifyRegistrationResponseOpts,
  WebAuthnCredential,
} from '@simplewebauthn/server';
import type { AttestationObject } from '@simplewebauthn/server/helpers';
import type { HttpsFunction } from 'firebase-functions/https';
import { Refusal } from '../../../src/domain/refusal';
import { nameSchema } from '../../../src/domain/validation';
import { requireActiveStaff, requireUid } from '../access';
import { callable, noRequest } from '../callable';
import { toDocument } from '../documents';
import { db } from '../firebase';
import {
  CHALLENGE_LIFETIME_MS,
  issueChallenge,
  passkeyAnswerSchema,
  spendChallenge,
} from './challenges';
import {
  passkeyReference,
  passkeysOf,
  prunePasskeys,
  sessionsValidSince,
  type Passkey,
} from './passkeys';
import type { RelyingParty } from './relyingParty';
import { loadWebAuthn } from './webAuthn';

const MAX_PASSKEYS = 10;

const requestSchema = passkeyAnswerSchema.shape({ name: nameSchema });

export function startPasskeyRegistration(relyingParty: RelyingParty): HttpsFunction {
  return callable<'startPasskeyRegistration'>(noRequest, async (_request, caller) => {
    const { id: uid, email, name } = await requireActiveStaff(requireUid(caller));
    const passkeys = await prunePasskeys(uid);
    if (passkeys.length >= MAX_PASSKEYS) throw new Refusal('too-many-passkeys');

    const { generateRegistrationOptions } = await loadWebAuthn();
    const options = await generateRegistrationOptions({
      rpName: 'Vialmark',
      rpID: relyingParty.id(),
      userID: new TextEncoder().encode(uid),
      userName: email,
      userDisplayName: name,
      timeout: CHALLENGE_LIFETIME_MS,
      attestationType: 'none',
      // Without transports: on iOS, react-native-passkeys fails on one that it does not know.
      excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return issueChallenge(options, { uid, asker: uid });
  });
}

export function addPasskey(relyingParty: RelyingParty): HttpsFunction {
  return callable<'addPasskey'>(requestSchema, async ({ challengeId, response, name }, caller) => {
    const { id: uid } = await requireActiveStaff(requireUid(caller));
    // A custom token can be held back for an hour, so its session dates from when it was made.
    const token = caller.auth?.token;
    const sessionAt = Number(token?.mintedAt ?? (token?.auth_time ?? 0) * 1000);
    if (sessionAt < (await sessionsValidSince(uid))) throw new Refusal('signed-out');

    const challenge = await spendChallenge(challengeId, uid);
    const credential = await verify({
      response: response as RegistrationResponseJSON,
      expectedChallenge: challenge,
      expectedRPID: relyingParty.id(),
      expectedOrigin: relyingParty.origins(),
      requireUserVerification: true,
    }).catch(() => undefined);
    if (!credential) throw new Refusal('bad-passkey');

    await store({
      uid,
      name,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString('base64url'),
      counter: credential.counter,
      sessionAt,
      createdAt: Date.now(),
      lastUsedAt: null,
    });
    return null;
  });
}

/** The library throws for most responses that it rejects. */
async function verify(
  options: VerifyRegistrationResponseOpts,
): Promise<WebAuthnCredential | undefined> {
  const { decodeAttestationObject, isoBase64URL, verifyRegistrationResponse } =
    await loadWebAuthn();
  const attestation = isoBase64URL.toBuffer(options.response.response.attestationObject);
  if (carriesCertificates(decodeAttestationObject(attestation))) return undefined;
  return (await verifyRegistrationResponse(options)).registrationInfo?.credential;
}

/** None were asked for, and checking one would fetch whatever revocation list it names. */
function carriesCertificates(attestation: AttestationObject): boolean {
  const selfSigned = attestation.get('fmt') === 'packed' && !attestation.get('attStmt').get('x5c');
  return attestation.get('fmt') !== 'none' && !selfSigned;
}

async function store(passkey: Omit<Passkey, 'id'>): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const reference = passkeyReference(passkey.credentialId);
    if ((await transaction.get(reference)).exists) throw new Refusal('bad-passkey');
    const others = await transaction.get(passkeysOf(passkey.uid));
    if (others.size >= MAX_PASSKEYS) throw new Refusal('too-many-passkeys');
    transaction.create(reference, toDocument(passkey));
  });
}
