import { array, object, string } from 'yup';
import type { EhrFailure } from '../../../src/domain/ehr';

/** Created and No Content: how a plain JSON receiver confirms. Any web page can answer 200. */
const CONFIRMING_STATUSES = [201, 204];
/** Request Timeout, Conflict, Precondition Failed and Too Many Requests. */
const PASSING_STATUSES = [408, 409, 412, 429];
const PASSING_CAUSES: EhrFailure['cause'][] = ['timeout', 'unreachable', 'interrupted'];

const storedEntrySchema = object({
  response: object({
    status: string()
      .required()
      .matches(/^20[014]\b/),
  }).required(),
});

/** One entry for the Patient and one for the Immunization. */
const confirmationSchema = object({
  resourceType: string().required().oneOf(['Bundle']),
  type: string().required().oneOf(['transaction-response']),
  entry: array(storedEntrySchema).required().length(2),
}).required();

/** Null only if the answer says that the record was stored. */
export function judgeAnswer(status: number, body: unknown): EhrFailure | null {
  if (status >= 400) return { cause: 'status', status };
  if (status >= 300) return { cause: 'redirected' };
  if (CONFIRMING_STATUSES.includes(status)) return null;
  return confirmationSchema.isValidSync(body, { strict: true }) ? null : { cause: 'not-confirmed' };
}

/** Repeating a refused key can lock it, and repeating an unconfirmed record can store it again. */
export function isWorthRetrying({ cause, status }: EhrFailure): boolean {
  if (status === undefined) return PASSING_CAUSES.includes(cause);
  return status >= 500 || PASSING_STATUSES.includes(status);
}
