import { object, string, type ObjectSchema } from 'yup';
import type { Instant } from './day';
import { isTimeZone } from './timeZone';
import { bareCode } from './typedText';
import { invalid, nameSchema, wholeNumberSchema } from './validation';

export const DEFAULT_DISPLAY_PERIOD_DAYS = 30;

export interface InstitutionSetup {
  name: string;
  code: string;
  displayPeriodDays: number;
  timeZone: string;
}

export interface Institution extends InstitutionSetup {
  id: string;
  ehrEndpoint: string | null;
  /** The name of a key that only the server can read. */
  ehrKeyRef: string | null;
  ehrAutoSend: boolean;
  createdAt: Instant;
}

/** What an administrator may change straight from the phone. */
export type InstitutionChanges = Partial<
  Pick<Institution, 'name' | 'displayPeriodDays' | 'ehrAutoSend'>
>;

export const institutionSetupSchema: ObjectSchema<InstitutionSetup> = object({
  name: nameSchema,
  code: string()
    .transform((code: unknown) => bareCode(String(code)))
    .required(invalid('institutionCode'))
    .matches(/^\d{10}$/, invalid('institutionCode')),
  displayPeriodDays: wholeNumberSchema(1, 365, 'displayPeriod'),
  timeZone: string().required().test('timeZone', isTimeZone),
});
