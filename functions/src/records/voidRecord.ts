import { object } from 'yup';
import { idSchema, reasonSchema } from '../../../src/domain/validation';
import { requireMember } from '../access';
import { callable } from '../callable';
import { db } from '../firebase';
import { readRevisable, revise } from './revise';

const requestSchema = object({ id: idSchema, reason: reasonSchema });

export const voidRecord = callable<'voidRecord'>(requestSchema, async ({ id, reason }, caller) => {
  const member = await requireMember(caller);
  await db.runTransaction(async (transaction) => {
    const before = await readRevisable(transaction, id, member);
    const after = { ...before, status: 'voided', voidReason: reason } as const;
    revise(transaction, { before, after, reason, member });
  });
  return null;
});
