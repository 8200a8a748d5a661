import { requireAdmin } from '../access';
import { callable, noRequest } from '../callable';
import { replaceToken } from './tokens';

export const rotateToken = callable<'rotateToken'>(noRequest, async (_request, caller) => {
  const { institutionId } = await requireAdmin(caller);
  await replaceToken(institutionId);
  return null;
});
