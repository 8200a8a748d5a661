import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import type { Instant } from './day';
import { ROLES, type Role } from './staff';
import { bareCode } from './typedText';
import { invalid, nameSchema } from './validation';

/** Without 0, 1, I and O, which are misread when a code is copied by hand. */
export const INVITATION_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITATION_CODE_LENGTH = 12;

export interface Credentials {
  email: string;
  password: string;
}

export interface Invitee {
  email: string;
  role: Role;
}

/** The code is shown once, in groups of four. The server keeps only its hash. */
export interface Invitation extends Invitee {
  code: string;
  expiresAt: Instant;
}

export interface Redemption {
  code: string;
  name: string;
  password: string;
}

export interface PasskeySummary {
  id: string;
  /** The phone that it was made on. */
  name: string;
  createdAt: Instant;
  lastUsedAt: Instant | null;
}

/** WebAuthn's JSON, which the app carries between the server and the phone without reading it. */
export type WebAuthnJson = object;

export interface PasskeyChallenge {
  challengeId: string;
  options: WebAuthnJson;
}

export interface PasskeyAnswer {
  challengeId: string;
  response: WebAuthnJson;
}

export const emailSchema: StringSchema<string> = string()
  .transform((email: unknown) => String(email).normalize('NFKC').trim().toLowerCase())
  .required(invalid('email'))
  .max(254, invalid('email'))
  .email(invalid('email'));

export const credentialsSchema: ObjectSchema<Credentials> = object({
  email: emailSchema,
  password: string().required(invalid('required')),
});

export const inviteeSchema: ObjectSchema<Invitee> = object({
  email: emailSchema,
  role: string().oneOf(ROLES).required(),
});

export const redemptionSchema: ObjectSchema<Redemption> = object({
  code: string()
    .transform((code: unknown) => bareCode(String(code)))
    .required(invalid('invitationCode'))
    .length(INVITATION_CODE_LENGTH, invalid('invitationCode')),
  name: nameSchema,
  password: string()
    .required(invalid('password'))
    .min(10, invalid('password'))
    .max(128, invalid('tooLong')),
});
