import type { RelyingParty } from '../../functions/src/accounts/relyingParty';

/** No phone vouches for this domain, so only the software authenticator makes passkeys for it. */
export const devRelyingParty: RelyingParty = {
  id: () => 'localhost',
  origins: () => ['https://localhost'],
};
