import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
  type HttpsFunction,
} from 'firebase-functions/https';
import { mixed } from 'yup';
import {
  FUNCTIONS_REGION,
  type FunctionName,
  type RequestOf,
  type ResponseOf,
} from '../../src/domain/api';
import { Refusal, type RefusalReason } from '../../src/domain/refusal';

export type Caller = Pick<CallableRequest, 'auth' | 'rawRequest'>;

interface RequestSchema<T> {
  validateSync(value: unknown, options: { stripUnknown: boolean }): T;
}

/** For a Function that takes no request. */
export const noRequest: RequestSchema<null> = mixed<never>().nullable().default(null);

const CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid: 'invalid-argument',
  'signed-out': 'unauthenticated',
  suspended: 'permission-denied',
  'not-allowed': 'permission-denied',
  'not-author': 'permission-denied',
  'not-your-patient': 'permission-denied',
  'not-found': 'not-found',
  'too-many-attempts': 'resource-exhausted',
};

function validated<T>(schema: RequestSchema<T>, request: unknown): T {
  try {
    return schema.validateSync(request, { stripUnknown: true });
  } catch {
    // A validation error quotes the request, which must stay out of the log.
    throw new Refusal('invalid');
  }
}

/** A callable Function that validates its request and hands a `Refusal` on to the caller. */
export function callable<Name extends FunctionName>(
  schema: RequestSchema<RequestOf<Name>>,
  handle: (request: RequestOf<Name>, caller: Caller) => Promise<ResponseOf<Name>>,
): HttpsFunction {
  return onCall({ region: FUNCTIONS_REGION }, async (call) => {
    try {
      return await handle(validated(schema, call.data), call);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason } = error.details;
      throw new HttpsError(CODES[reason] ?? 'failed-precondition', reason, error.details);
    }
  });
}
