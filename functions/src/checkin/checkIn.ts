import { object, string } from 'yup';
import { MINUTE_MS } from '../../../src/domain/day';
import { Refusal } from '../../../src/domain/refusal';
import { idSchema } from '../../../src/domain/validation';
import { requireUid } from '../access';
import { callable } from '../callable';
import { countAttempt, refuseOverLimit, type RateLimit } from '../rateLimit';
import { admit } from './admit';
import { findActiveToken } from './tokens';

const FAILED_SCANS: RateLimit = { name: 'check-in', max: 10, windowMs: 10 * MINUTE_MS };

const requestSchema = object({ token: string().trim().lowercase().defined(), patientId: idSchema });

/** Called by the patient app with the text of the reception QR code. */
export const checkIn = callable<'checkIn'>(requestSchema, async (request, caller) => {
  const ownerUid = requireUid(caller);
  const [token] = await Promise.all([
    findActiveToken(request.token),
    refuseOverLimit(FAILED_SCANS, ownerUid),
  ]);
  try {
    if (!token) throw new Refusal('bad-token');
    return await admit({ token, patientId: request.patientId, ownerUid, at: Date.now() });
  } catch (error) {
    if (error instanceof Refusal) await countAttempt(FAILED_SCANS, ownerUid);
    throw error;
  }
});
