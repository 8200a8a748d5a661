import { inviteeSchema } from '../../../src/domain/account';
import { DAY_MS } from '../../../src/domain/day';
import { requireAdmin } from '../access';
import { callable } from '../callable';
import { countAttempt, refuseOverLimit, type RateLimit } from '../rateLimit';
import { createInvitation } from './invitations';

/** Refused ones count too, since a refusal tells that an address has an account. */
const INVITATIONS: RateLimit = { name: 'invite', max: 100, windowMs: DAY_MS };

export const inviteStaff = callable<'inviteStaff'>(inviteeSchema, async (invitee, caller) => {
  const admin = await requireAdmin(caller);
  await refuseOverLimit(INVITATIONS, admin.institutionId);
  await countAttempt(INVITATIONS, admin.institutionId);
  return createInvitation(invitee, admin);
});
