import { credentialsSchema, redemptionSchema } from './account';

const REDEMPTION = { code: 'ABCD2345WXYZ', name: 'Abe Yui', password: 'ten letters' };

test('an e-mail address is tidied, and a password is left as typed', () => {
  const typed = { email: ' Yui＠Clinic.example ', password: ' Ｐass ' };
  expect(credentialsSchema.validateSync(typed)).toEqual({ ...typed, email: 'yui@clinic.example' });
});

test('an invitation code is read as people copy it', () => {
  const typed = { ...REDEMPTION, code: 'abcd-２３４５ wxyz' };
  expect(redemptionSchema.validateSync(typed)).toEqual(REDEMPTION);
});

test.each([
  [{ code: 'ABCD2345' }, 'invitationCode'],
  [{ password: 'too short' }, 'password'],
  [{ name: ' ' }, 'required'],
])('a redemption with %j is refused as %s', (fault, message) => {
  expect(() => redemptionSchema.validateSync({ ...REDEMPTION, ...fault })).toThrow(message);
});
