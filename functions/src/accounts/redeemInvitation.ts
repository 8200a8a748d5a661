import type { Redemption } from '../../../src/domain/account';
import { Refusal } from '../../../src/domain/refusal';
import type { Staff } from '../../../src/domain/staff';
import { writeClaims } from '../access';
import { toDocument } from '../documents';
import { auth, db } from '../firebase';
import { findUser } from './authUsers';
import { readOpenInvitation, type StoredInvitation } from './invitations';

/**
 * Creates the invited account and returns its uid. Auth creates a uid only once, and only the call
 * that did so succeeds. So a code is single-use, and never opens an account that was already there.
 */
export async function redeemInvitation({ code, name, password }: Redemption): Promise<string> {
  const invitation = await db.runTransaction(
    (transaction) => readOpenInvitation(transaction, code),
    { readOnly: true },
  );
  if (!invitation) throw new Refusal('bad-invitation');

  const { uid, email } = invitation;
  try {
    await auth.createUser({ uid, email, password, displayName: name });
  } catch (error) {
    const existing = await findUser({ email });
    if (!existing) throw error;
    if (existing.uid !== uid) throw new Refusal('email-in-use');
    // The call that created it may have died. Finish its work, so that its password signs in.
    await enrol(invitation, code, existing.displayName ?? name);
    throw new Refusal('bad-invitation');
  }

  if (await enrol(invitation, code, name)) return uid;
  await auth.deleteUser(uid);
  throw new Refusal('bad-invitation');
}

/** Makes the new account staff and spends the invitation. False if that was withdrawn meanwhile. */
async function enrol(invitation: StoredInvitation, code: string, name: string): Promise<boolean> {
  const { uid, institutionId, email, role } = invitation;
  const staff: Staff = {
    id: uid,
    authSubject: uid,
    institutionId,
    name,
    email,
    role,
    active: true,
  };
  const staffRef = db.doc(`staff/${uid}`);

  const enrolled = await db.runTransaction(async (transaction) => {
    if ((await transaction.get(staffRef)).exists) return true;
    if (!(await readOpenInvitation(transaction, code))) return false;
    transaction.create(staffRef, toDocument(staff));
    transaction.delete(db.doc(`invitations/${invitation.id}`));
    return true;
  });
  if (enrolled) await writeClaims(staff);
  return enrolled;
}
