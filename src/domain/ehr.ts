import { object, string, type ObjectSchema } from 'yup';
import { invalid, MAX_NAME_LENGTH } from './validation';

export interface EhrSettings {
  endpoint: string;
  /** The name under which the server keeps the key. Empty for an EHR that takes none. */
  keyRef: string;
  /** Empty to go on using the key that is stored under `keyRef`. */
  key: string;
}

/** An address with no user name, query or fragment. The server decides whether it is public. */
const ENDPOINT = /^https?:\/\/[^\s/@?#]+(\/[^\s?#]*)?$/i;

export const ehrSettingsSchema: ObjectSchema<EhrSettings> = object({
  endpoint: string()
    .transform((endpoint: unknown) => String(endpoint).normalize('NFKC').trim())
    .required(invalid('endpoint'))
    .max(500, invalid('tooLong'))
    .matches(ENDPOINT, invalid('endpoint')),
  keyRef: string()
    .trim()
    .defined()
    .max(MAX_NAME_LENGTH, invalid('tooLong'))
    .when('key', { is: Boolean, then: (keyRef) => keyRef.required(invalid('required')) }),
  key: string()
    .trim()
    .defined()
    .max(4000, invalid('tooLong'))
    .matches(/^[\x21-\x7e]*$/, invalid('ehrKey')),
});

/** Why a transfer failed. `ehrError` holds one of these texts, and never the EHR's own words. */
const FAILURE_TEXTS = {
  timeout: 'The EHR did not answer within 15 seconds',
  unreachable: 'The EHR could not be reached',
  'not-public': 'The EHR address is not a public https address',
  redirected: 'The EHR answered with a redirect',
  'key-missing': 'No key is stored for this EHR address',
  'not-confirmed': 'The EHR did not confirm that it stored the record',
  unlinked: 'No EHR is linked',
  interrupted: 'The transfer was interrupted',
  status: 'The EHR answered with status',
} as const;

export interface EhrFailure {
  cause: keyof typeof FAILURE_TEXTS;
  /** The HTTP status, where that is the cause. */
  status?: number;
}

export function ehrErrorText({ cause, status }: EhrFailure): string {
  return cause === 'status' ? `${FAILURE_TEXTS.status} ${status}` : FAILURE_TEXTS[cause];
}

/** Reads `ehrError` back, so that a screen can say it in the user's language. */
export function readEhrError(text: string): EhrFailure {
  const causes = Object.keys(FAILURE_TEXTS) as EhrFailure['cause'][];
  const cause = causes.find((one) => text.startsWith(FAILURE_TEXTS[one])) ?? 'interrupted';
  return cause === 'status' ? { cause, status: Number(text.slice(-3)) } : { cause };
}
