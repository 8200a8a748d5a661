import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { boolean, object, string } from 'yup';
import type { RequestOf } from '../../../src/domain/api';
import { Refusal } from '../../../src/domain/refusal';
import { ROLES, type Member, type Staff } from '../../../src/domain/staff';
import { idSchema } from '../../../src/domain/validation';
import { requireAdmin, writeClaims } from '../access';
import { callable } from '../callable';
import { readAll } from '../documents';
import { db } from '../firebase';

const requestSchema = object({
  staffId: idSchema,
  role: string().oneOf(ROLES).required(),
  active: boolean().required(),
});

/** A suspended account stays enabled in Auth, so that its phone can read why it is shut out. */
export const updateStaff = callable<'updateStaff'>(requestSchema, async (request, caller) => {
  const admin = await requireAdmin(caller);
  await writeClaims(await db.runTransaction((transaction) => update(transaction, request, admin)));
  return null;
});

async function update(
  transaction: Transaction,
  { staffId, role, active }: RequestOf<'updateStaff'>,
  admin: Member,
): Promise<Staff> {
  const ofClinic = db.collection('staff').where('institutionId', '==', admin.institutionId);
  const colleagues = readAll<Staff>(await transaction.get(ofClinic));
  const admins = colleagues.filter(isActiveAdmin).map(({ id }) => id);
  // Two administrators may be demoting each other at this moment.
  if (!admins.includes(admin.id)) throw new Refusal('not-allowed');

  const before = colleagues.find(({ id }) => id === staffId);
  if (!before) throw new Refusal('not-found');
  const after = { ...before, role, active };
  if (!isActiveAdmin(after) && admins.every((id) => id === staffId)) {
    throw new Refusal('last-admin');
  }

  const invitations = db.collection('invitations').where('invitedBy', '==', staffId);
  const pushTokens = db.collection('pushTokens').where('uid', '==', staffId);
  const forfeited = [
    ...(isActiveAdmin(after) ? [] : await referencesOf(transaction, invitations)),
    ...(active ? [] : await referencesOf(transaction, pushTokens)),
  ];
  for (const reference of forfeited) transaction.delete(reference);
  transaction.update(db.doc(`staff/${staffId}`), { role, active });
  return after;
}

function isActiveAdmin({ active, role }: Staff): boolean {
  return active && role === 'admin';
}

async function referencesOf(transaction: Transaction, query: Query): Promise<DocumentReference[]> {
  return (await transaction.get(query)).docs.map(({ ref }) => ref);
}
