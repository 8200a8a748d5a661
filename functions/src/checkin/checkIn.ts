import { object, string } from 'yup';
import { Refusal } from '../../../src/domain/refusal';
import { idSchema } from '../../../src/domain/validation';
import { requireUid } from '../access';
import { callable } from '../callable';
import { countAttempt, refuseOverLimit } from '../rateLimit';
import { admit, FAILED_SCANS } from './admit';
import { findToken } from './tokens';

const requestSchema = object({ token: string().trim().lowercase().defined(), patientId: idSchema });

/** Called by the patient app with the text of the reception QR code. */
export const checkIn = callable<'checkIn'>(requestSchema, async (request, caller) => {
  const ownerUid = requireUid(caller);
  const token = await findToken(request.token);
  try {
    if (!token) throw new Refusal('bad-token');
    return await admit({ token, patientId: request.patientId, ownerUid, at: Date.now() });
  } catch (error) {
    if (error instanceof Refusal) {
      await refuseOverLimit(FAILED_SCANS, ownerUid);
      await countAttempt(FAILED_SCANS, ownerUid);
    }
    throw error;
  }
});
