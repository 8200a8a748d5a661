import { requireAdmin } from '../access';
import { callable, noRequest } from '../callable';
import { db } from '../firebase';
import { activeTokens, createToken } from './tokens';

export const rotateToken = callable<'rotateToken'>(noRequest, async (_request, caller) => {
  const { institutionId } = await requireAdmin(caller);
  await db.runTransaction(async (transaction) => {
    const old = await transaction.get(activeTokens().where('institutionId', '==', institutionId));
    for (const token of old.docs) transaction.update(token.ref, { active: false });
    createToken(transaction, institutionId);
  });
  return null;
});
