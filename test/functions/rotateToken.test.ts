import { openClient, signInAs } from '../../dev/fixtures/client';
import {
  activeTokenOf,
  createAccount,
  createClinic,
  put,
  type Clinic,
} from '../../dev/fixtures/clinic';
import { aPatient } from '../../dev/fixtures/visit';
import { replaceToken } from '../../functions/src/checkin/tokens';
import type { CheckinToken } from '../../src/domain/checkin';
import { atOnce, outcomeOf } from '../support/answers';
import { storedWhere } from '../support/server';

const tokensOf = ({ id }: Clinic) =>
  storedWhere<CheckinToken>('checkinTokens', 'institutionId', id);

test('after a rotation the old code is refused and the new one works', async () => {
  const [clinic, account] = await Promise.all([createClinic(), createAccount()]);
  const [admin, parent] = await Promise.all([signInAs(clinic.admin), signInAs(account)]);
  const { id: patientId } = await put('patients', aPatient({ ownerUid: account.id }));
  const scan = ({ token }: CheckinToken) => outcomeOf(parent.call('checkIn', { token, patientId }));

  await admin.call('rotateToken', null);

  expect(await scan(clinic.token)).toBe('bad-token');
  expect(await storedWhere('checkins', 'patientId', patientId)).toEqual([]);
  expect(await scan(await activeTokenOf(clinic.id))).toBe('ok');
});

test("simultaneous rotations leave one active code, and another clinic's alone", async () => {
  const [clinic, other] = await Promise.all([createClinic(), createClinic()]);

  await atOnce(20, () => replaceToken(clinic.id));

  const active = (await tokensOf(clinic)).filter((token) => token.active);
  expect(active).toHaveLength(1);
  expect(active[0]?.token).toMatch(/^[0-9a-f]{32}$/);
  expect(active[0]?.token).not.toBe(clinic.token.token);
  expect(await tokensOf(other)).toEqual([other.token]);
});

test('only an administrator rotates the code', async () => {
  const clinic = await createClinic();
  const nurse = await signInAs(clinic.nurse);
  const patient = await signInAs(await createAccount());

  expect(await outcomeOf(nurse.call('rotateToken', null))).toBe('not-allowed');
  expect(await outcomeOf(patient.call('rotateToken', null))).toBe('not-allowed');
  expect(await outcomeOf(openClient().call('rotateToken', null))).toBe('signed-out');
  expect(await tokensOf(clinic)).toEqual([clinic.token]);
});

test.each([
  [{ role: 'staff' }, 'not-allowed'],
  [{ active: false }, 'suspended'],
])('a token from before the change %j no longer counts', async (change, reason) => {
  const clinic = await createClinic();
  const former = await signInAs(clinic.admin);
  await put('staff', { ...clinic.admin, ...change });
  expect(await outcomeOf(former.call('rotateToken', null))).toBe(reason);
});
