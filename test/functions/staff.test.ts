import { doc, getDoc } from 'firebase/firestore';
import { signInAs, type Client } from '../../dev/fixtures/client';
import { createClinic, createStaff, put, type Clinic } from '../../dev/fixtures/clinic';
import type { Staff } from '../../src/domain/staff';
import { claimsOf } from '../support/accounts';
import { outcomeOf } from '../support/answers';
import { storedWhere } from '../support/server';

let clinic: Clinic;
let admin: Client;

beforeEach(async () => {
  clinic = await createClinic();
  admin = await signInAs(clinic.admin);
});

function update(by: Client, staff: Staff, change: Partial<Staff>) {
  const { id: staffId, role, active } = { ...staff, ...change };
  return by.call('updateStaff', { staffId, role, active });
}

test('a promotion reaches the claims', async () => {
  const nurse = await signInAs(clinic.nurse);
  await update(admin, clinic.nurse, { role: 'admin' });
  expect(await claimsOf(nurse)).toMatchObject({ institutionId: clinic.id, role: 'admin' });
});

test('a nurse cannot promote herself', async () => {
  const nurse = await signInAs(clinic.nurse);
  await expect(update(nurse, clinic.nurse, { role: 'admin' })).rejects.toThrow('not-allowed');
});

test("an administrator cannot touch another clinic's staff", async () => {
  const { nurse } = await createClinic();
  await expect(update(admin, nurse, { active: false })).rejects.toThrow('not-found');
});

test('a suspension stops a session at once, until it is lifted', async () => {
  const nurse = await signInAs(clinic.nurse);
  await update(admin, clinic.nurse, { active: false });
  await expect(nurse.call('syncClaims', null)).rejects.toThrow('suspended');
  await update(admin, clinic.nurse, { active: true });
  await expect(nurse.call('syncClaims', null)).resolves.toBeNull();
});

test('a suspended nurse who enters her password can read that she is suspended', async () => {
  await update(admin, clinic.nurse, { active: false });
  const { db } = await signInAs(clinic.nurse);
  expect((await getDoc(doc(db, 'staff', clinic.nurse.id))).get('active')).toBe(false);
});

test("a suspension removes that person's push tokens and no others", async () => {
  for (const { id: uid } of [clinic.nurse, clinic.admin]) {
    await put('pushTokens', { id: `${uid}_phone`, uid, institutionId: clinic.id });
  }
  await update(admin, clinic.nurse, { active: false });
  const left = await storedWhere('pushTokens', 'institutionId', clinic.id);
  expect(left).toMatchObject([{ uid: clinic.admin.id }]);
});

test.each([
  ['disabled', { active: false }],
  ['demoted', { role: 'staff' }],
] as const)('the last active administrator cannot be %s', async (_how, change) => {
  await createStaff(clinic.id, { role: 'admin', active: false });
  await expect(update(admin, clinic.admin, change)).rejects.toThrow('last-admin');
});

test('of two administrators who step down at the same moment, one has to stay', async () => {
  const deputy = await createStaff(clinic.id, { role: 'admin' });
  const deputyPhone = await signInAs(deputy);
  const outcomes = await Promise.all([
    outcomeOf(update(admin, clinic.admin, { role: 'staff' })),
    outcomeOf(update(deputyPhone, deputy, { active: false })),
  ]);
  expect(outcomes.sort()).toEqual(['last-admin', 'ok']);
});
