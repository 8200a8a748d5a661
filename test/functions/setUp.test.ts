import { doc, getDoc } from 'firebase/firestore';
import { openClient, signInAs, type Client } from '../../dev/fixtures/client';
import { createAccount, createClinic, createStaff, put } from '../../dev/fixtures/clinic';
import type { InstitutionSetup } from '../../src/domain/institution';
import { claimsOf } from '../support/accounts';
import { atOnce, outcomeOf } from '../support/answers';
import { stored, storedWhere } from '../support/server';

const SETUP: InstitutionSetup = {
  name: 'Momiji Clinic',
  code: '1310000025',
  displayPeriodDays: 14,
  timeZone: 'Asia/Tokyo',
};

const newAdmin = async () => signInAs(await createStaff(null, { role: 'admin' }));
const setUp = (client: Client, fields: object = {}) =>
  client.call('setUpInstitution', { ...SETUP, ...fields });

describe('setup', () => {
  test('gives a new administrator an institution that they can open, with a reception code', async () => {
    const admin = await newAdmin();
    const { institutionId } = await setUp(admin);

    expect(await claimsOf(admin)).toMatchObject({ institutionId, role: 'admin' });
    const institution = await getDoc(doc(admin.db, `institutions/${institutionId}`));
    expect(institution.data()).toMatchObject(SETUP);
    const tokens = await storedWhere('checkinTokens', 'institutionId', institutionId);
    expect(tokens).toMatchObject([{ active: true }]);
  });

  test('reads a code as people type it', async () => {
    const { institutionId } = await setUp(await newAdmin(), { code: '１３ー１ 0000025' });
    expect(await stored(`institutions/${institutionId}`)).toMatchObject({ code: '1310000025' });
  });

  test('takes no EHR address, which has checks of its own', async () => {
    const { institutionId } = await setUp(await newAdmin(), { ehrEndpoint: 'https://ehr.example' });
    expect(await stored(`institutions/${institutionId}`)).toMatchObject({ ehrEndpoint: null });
  });

  test('sent twice at once makes one institution', async () => {
    const admin = await newAdmin();
    const name = `Clinic of ${admin.auth.currentUser?.uid}`;
    const [first, second] = await atOnce(2, () => setUp(admin, { name }));

    expect(second).toEqual(first);
    expect(await storedWhere('institutions', 'name', name)).toHaveLength(1);
  });

  test('leaves an institution that is already set up as it is', async () => {
    const clinic = await createClinic();
    expect(await setUp(await signInAs(clinic.admin))).toEqual({ institutionId: clinic.id });
    expect(await stored(`institutions/${clinic.id}`)).toMatchObject({ name: clinic.name });
  });

  test.each([
    { name: ' ' },
    { code: '131000002' },
    { displayPeriodDays: 0 },
    { displayPeriodDays: 366 },
    { timeZone: 'Asia/Atlantis' },
  ])('refuses %j', async (fault) => {
    expect(await outcomeOf(setUp(await newAdmin(), fault))).toBe('invalid');
  });

  test.each([
    ['an account that was never invited', () => createAccount(), 'not-allowed'],
    ['staff', () => createStaff(null), 'not-allowed'],
    [
      'a suspended administrator',
      () => createStaff(null, { role: 'admin', active: false }),
      'suspended',
    ],
  ])('is refused to %s', async (_who, create, reason) => {
    expect(await outcomeOf(setUp(await signInAs(await create())))).toBe(reason);
  });
});

describe('claims', () => {
  test('follow the staff document when the phone asks', async () => {
    const { id: institutionId, nurse } = await createClinic();
    const client = await signInAs(nurse);
    await put('staff', { ...nurse, role: 'admin' });
    await client.call('syncClaims', null);
    expect(await claimsOf(client)).toMatchObject({ institutionId, role: 'admin' });
  });

  test('are not given to an account without one', async () => {
    const client = await signInAs(await createAccount());
    expect(await outcomeOf(client.call('syncClaims', null))).toBe('not-allowed');
    expect(await claimsOf(client)).not.toHaveProperty('role');
  });

  test('are not renewed for suspended staff', async () => {
    const client = await signInAs(await createStaff(null, { active: false }));
    expect(await outcomeOf(client.call('syncClaims', null))).toBe('suspended');
  });
});

test('the server tells the time to whoever is signed in', async () => {
  const client = await signInAs(await createAccount());
  const before = Date.now();
  const told = await client.call('serverTime', null);

  expect(told).toBeGreaterThanOrEqual(before);
  expect(told).toBeLessThanOrEqual(Date.now());
});

test('the server tells the time to nobody else', async () => {
  expect(await outcomeOf(openClient().call('serverTime', null))).toBe('signed-out');
});
