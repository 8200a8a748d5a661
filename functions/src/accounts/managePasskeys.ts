import { object } from 'yup';
import { Refusal } from '../../../src/domain/refusal';
import { idSchema } from '../../../src/domain/validation';
import { requireActiveStaff, requireUid } from '../access';
import { callable, noRequest } from '../callable';
import { read } from '../documents';
import { db } from '../firebase';
import { prunePasskeys, type Passkey } from './passkeys';

export const listPasskeys = callable<'listPasskeys'>(noRequest, async (_request, caller) => {
  const staff = await requireActiveStaff(requireUid(caller));
  return (await prunePasskeys(staff.id))
    .map(({ id, name, createdAt, lastUsedAt }) => ({ id, name, createdAt, lastUsedAt }))
    .sort((one, other) => one.createdAt - other.createdAt);
});

const removalSchema = object({ id: idSchema });

export const removePasskey = callable<'removePasskey'>(removalSchema, async ({ id }, caller) => {
  const staff = await requireActiveStaff(requireUid(caller));
  const reference = db.doc(`passkeys/${id}`);
  if (read<Passkey>(await reference.get())?.uid !== staff.id) throw new Refusal('not-found');
  await reference.delete();
  return null;
});
