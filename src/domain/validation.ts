import { number, string, type NumberSchema, type StringSchema } from 'yup';
import { isDay } from './day';

/** Why an input is refused. The screens hold the words for each. */
export type Invalid =
  | 'required'
  | 'tooLong'
  | 'email'
  | 'password'
  | 'institutionCode'
  | 'displayPeriod'
  | 'lot'
  | 'date'
  | 'doseNumber'
  | 'reason'
  | 'invitationCode'
  | 'endpoint'
  | 'ehrKey';

export const MAX_NAME_LENGTH = 100;
export const MAX_REASON_LENGTH = 500;

/** Lets the compiler check a schema's message. */
export function invalid(message: Invalid): Invalid {
  return message;
}

/** A document id. It holds no slash, so it cannot point into another collection. */
export const idSchema: StringSchema<string> = string()
  .required(invalid('required'))
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/, invalid('required'));

export const nameSchema: StringSchema<string> = string()
  .trim()
  .required(invalid('required'))
  .max(MAX_NAME_LENGTH, invalid('tooLong'));

export const reasonSchema: StringSchema<string> = string()
  .trim()
  .required(invalid('reason'))
  .max(MAX_REASON_LENGTH, invalid('tooLong'));

/** A blank reason is no reason. */
export const optionalReasonSchema: StringSchema<string | null> = string()
  .trim()
  .transform((reason: string | null) => reason || null)
  .max(MAX_REASON_LENGTH, invalid('tooLong'))
  .nullable()
  .defined();

export const daySchema: StringSchema<string> = string()
  .required(invalid('date'))
  .test('day', invalid('date'), isDay);

/** Reads full-width digits too, and nothing but digits: "1e2" and "3 0" are not numbers here. */
export function wholeNumberSchema(
  min: number,
  max: number,
  message: Invalid,
): NumberSchema<number> {
  return number()
    .transform((_parsed, typed: unknown) => {
      const digits = String(typed).normalize('NFKC').trim();
      return /^\d+$/.test(digits) ? Number(digits) : NaN;
    })
    .typeError(message)
    .required(message)
    .min(min, message)
    .max(max, message);
}
