import type { AuthenticationResponseJSON } from '@simplewebauthn/server';
import type { HttpsFunction } from 'firebase-functions/https';
import type { PasskeyAnswer } from '../../../src/domain/account';
import { Refusal } from '../../../src/domain/refusal';
import { requireActiveStaff } from '../access';
import { callable, noRequest } from '../callable';
import { read, toDocument } from '../documents';
import { callerNetwork } from './callerNetwork';
import { CHALLENGE_LIFETIME_MS, issueChallenge, spendChallenge } from './challenges';
import { passkeyReference, sessionsValidSince, type Passkey } from './passkeys';
import type { RelyingParty } from './relyingParty';
import { loadWebAuthn } from './webAuthn';

/** Names no credentials: the phone offers those that it holds, and no address has to be typed. */
export function startPasskeySignIn(relyingParty: RelyingParty): HttpsFunction {
  return callable<'startPasskeySignIn'>(noRequest, async (_request, caller) => {
    const { generateAuthenticationOptions } = await loadWebAuthn();
    const options = await generateAuthenticationOptions({
      rpID: relyingParty.id(),
      allowCredentials: [],
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    return issueChallenge(options, { uid: null, asker: callerNetwork(caller.rawRequest.headers) });
  });
}

/** Returns the uid of the active member of staff whose passkey signed the challenge. */
export async function verifyPasskey(
  relyingParty: RelyingParty,
  answer: PasskeyAnswer,
): Promise<string> {
  const response = answer.response as AuthenticationResponseJSON;
  const challenge = await spendChallenge(answer.challengeId, null);
  const reference = passkeyReference(response.id);
  const passkey = read<Passkey>(await reference.get());
  if (!passkey || passkey.sessionAt < (await sessionsValidSince(passkey.uid))) {
    throw new Refusal('bad-passkey');
  }

  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const result = await verifyAuthenticationResponse({
    response,
    expectedChallenge: challenge,
    expectedRPID: relyingParty.id(),
    expectedOrigin: relyingParty.origins(),
    requireUserVerification: true,
    credential: {
      id: passkey.credentialId,
      publicKey: Buffer.from(passkey.publicKey, 'base64url'),
      counter: passkey.counter,
    },
  }).catch(() => undefined);
  if (!result?.verified) throw new Refusal('bad-passkey');

  await requireActiveStaff(passkey.uid);
  const counter = result.authenticationInfo.newCounter;
  await reference.update(toDocument({ counter, lastUsedAt: Date.now() }));
  return passkey.uid;
}
