/** Accounts that exist only in the Auth emulator. */
export const PASSWORD = 'vialmark-dev';

export const LOGINS = {
  nurse: { email: 'nurse@sakura.example', who: 'nurse at Sakura Family Clinic' },
  admin: { email: 'admin@sakura.example', who: 'administrator of Sakura Family Clinic' },
  otherClinic: { email: 'admin@minato.example', who: 'administrator of a second clinic' },
  newAdmin: { email: 'new@clinic.example', who: 'administrator with no institution yet' },
  suspended: { email: 'former@sakura.example', who: 'a suspended account' },
} as const;

/** The account that the stand-in patient app signs in with. */
export const FAMILY_EMAIL = 'family@patients.example';
