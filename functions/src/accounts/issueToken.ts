import type { HttpsFunction } from 'firebase-functions/https';
import { lazy, object } from 'yup';
import { redemptionSchema } from '../../../src/domain/account';
import { MINUTE_MS } from '../../../src/domain/day';
import { Refusal } from '../../../src/domain/refusal';
import { callable } from '../callable';
import { auth } from '../firebase';
import { countAttempt, refuseOverLimit, type RateLimit } from '../rateLimit';
import { callerNetwork } from './callerNetwork';
import { passkeyAnswerSchema } from './challenges';
import { verifyPasskey } from './passkeySignIn';
import { redeemInvitation } from './redeemInvitation';
import type { RelyingParty } from './relyingParty';

// Counted apart, so that a newcomer's mistyped codes never stop the clinic's passkeys.
const REFUSED_CODES: RateLimit = { name: 'invitation', max: 10, windowMs: 10 * MINUTE_MS };
const REFUSED_PASSKEYS: RateLimit = { name: 'passkey', max: 20, windowMs: 10 * MINUTE_MS };

const requestSchema = lazy((request: { passkey?: unknown } | null) =>
  request?.passkey
    ? object({ passkey: passkeyAnswerSchema })
    : object({ invitation: redemptionSchema }),
);

/** Trades a passkey's signature or an invitation for a token that `signInWithCustomToken` takes. */
export function issueToken(relyingParty: RelyingParty): HttpsFunction {
  return callable<'issueToken'>(requestSchema, async (request, caller) => {
    const limit = 'passkey' in request ? REFUSED_PASSKEYS : REFUSED_CODES;
    const network = callerNetwork(caller.rawRequest.headers);
    await refuseOverLimit(limit, network);
    try {
      const uid =
        'passkey' in request
          ? await verifyPasskey(relyingParty, request.passkey)
          : await redeemInvitation(request.invitation);
      // A role inside the token would outlast a change of role, so it carries only its age.
      return { token: await auth.createCustomToken(uid, { mintedAt: Date.now() }) };
    } catch (error) {
      if (error instanceof Refusal) await countAttempt(limit, network);
      throw error;
    }
  });
}
