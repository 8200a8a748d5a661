import { addPasskey, startPasskeyRegistration } from './addPasskey';
import { inviteStaff } from './inviteStaff';
import { issueToken } from './issueToken';
import { listPasskeys, removePasskey } from './managePasskeys';
import { startPasskeySignIn } from './passkeySignIn';
import type { RelyingParty } from './relyingParty';
import { updateStaff } from './updateStaff';

/** The Functions for invitations, roles and passkeys, under the names that they are deployed by. */
export function accountFunctions(relyingParty: RelyingParty): Record<string, unknown> {
  return {
    inviteStaff,
    updateStaff,
    startPasskeyRegistration: startPasskeyRegistration(relyingParty),
    addPasskey: addPasskey(relyingParty),
    listPasskeys,
    removePasskey,
    startPasskeySignIn: startPasskeySignIn(relyingParty),
    issueToken: issueToken(relyingParty),
  };
}
