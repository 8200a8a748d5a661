import {
  collectionGroup,
  getDocs,
  serverTimestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { put } from '../../dev/fixtures/clinic';
import { PRODUCTS, RULE_VERSION } from '../../dev/fixtures/products';
import { get, list, may, ofClinic, remove, set, update, whoMay, whoMayWrite } from './requests';
import { CALLERS, STAFF, world } from './world';

describe('an institution', () => {
  const path = () => `institutions/${world.clinic.id}`;

  test('is read by its staff, and listed by nobody', async () => {
    expect(await whoMay(get(path()))).toEqual(STAFF);
    expect(await whoMay(list('institutions'))).toEqual([]);
  });

  test.each([
    { name: 'Momiji Clinic' },
    { displayPeriodDays: 1 },
    { displayPeriodDays: 365 },
    { ehrAutoSend: true },
  ])('takes %j from its administrator alone', async (change) => {
    expect(await whoMay(update(path(), change))).toEqual(['admin']);
  });

  test.each([
    { name: ' ' },
    { displayPeriodDays: 0 },
    { displayPeriodDays: 366 },
    { displayPeriodDays: 7.5 },
    { displayPeriodDays: '7' },
    { ehrAutoSend: 'yes' },
    { ehrEndpoint: 'https://ehr.example' },
    { ehrKeyRef: 'another-key' },
    { timeZone: 'UTC' },
  ])('never takes %j', async (change) => {
    expect(await may('admin', update(path(), change))).toBe(false);
  });

  test('is created, recoded and deleted by nobody', async () => {
    expect(await whoMayWrite(path(), { code: '1310000099' })).toEqual([]);
  });
});

describe('staff', () => {
  test('are read and listed by their colleagues', async () => {
    expect(await whoMay(get(`staff/${world.clinic.nurse.id}`))).toEqual(STAFF);
    expect(await whoMay(list('staff', ofClinic()))).toEqual(STAFF);
    expect(await whoMay(list('staff'))).toEqual([]);
  });

  test('can read that they are suspended, and cannot undo it', async () => {
    const path = `staff/${world.suspended.id}`;
    expect(await may('suspended admin', get(path))).toBe(true);
    expect(await whoMay(update(path, { active: true }))).toEqual([]);
  });

  test('are added, promoted and removed by no client', async () => {
    expect(await whoMayWrite(`staff/${world.clinic.nurse.id}`, { role: 'admin' })).toEqual([]);
  });

  test('cannot be joined by writing a document for oneself', async () => {
    const { id, ...admin } = world.clinic.admin;
    expect(await whoMay(set('staff/self-made', admin))).toEqual([]);
    expect(await whoMay(set(`staff/${world.patient.ownerUid}`, admin))).toEqual([]);
  });
});

describe('a reception code', () => {
  test('is read and listed by the staff of its clinic', async () => {
    const active = where('active', '==', true);
    expect(await whoMay(get(`checkinTokens/${world.clinic.token.id}`))).toEqual(STAFF);
    expect(await whoMay(list('checkinTokens', ofClinic(), active))).toEqual(STAFF);
    expect(await whoMay(list('checkinTokens', active))).toEqual([]);
  });

  test('is written by nobody', async () => {
    const path = `checkinTokens/${world.clinic.token.id}`;
    expect(await whoMayWrite(path, { active: false })).toEqual([]);
  });
});

describe('the catalog', () => {
  test('shows its products to anyone who is signed in', async () => {
    const signedIn = CALLERS.filter((caller) => caller !== 'signed out');
    expect(await whoMay(get(`products/${PRODUCTS.bcg.id}`))).toEqual(signedIn);
    expect(await whoMay(list('products', where('live', '==', true)))).toEqual(signedIn);
  });

  test('shows its rules to the active staff of any clinic', async () => {
    const anyStaff = ['nurse', 'admin', 'another clinic', 'demoted admin'];
    expect(await whoMay(get(`rules/${RULE_VERSION}`))).toEqual(anyStaff);
    expect(await whoMay(list('rules'))).toEqual(anyStaff);
  });

  test('is written by nobody', async () => {
    expect(await whoMayWrite(`products/${PRODUCTS.bcg.id}`, { live: false })).toEqual([]);
    expect(await whoMayWrite(`rules/${RULE_VERSION}`, { rules: [] })).toEqual([]);
  });
});

describe('a push token', () => {
  const path = (token: string) => `pushTokens/${world.clinic.nurse.id}_${token}`;
  const aPushToken = (token: string) => ({
    uid: world.clinic.nurse.id,
    institutionId: world.clinic.id,
    platform: 'android',
    token,
    language: 'ja',
    updatedAt: serverTimestamp(),
  });

  test('is registered by its owner', async () => {
    expect(await whoMay(set(path('a:b_c'), aPushToken('a:b_c')))).toEqual(['nurse']);
  });

  test('is read, renewed and removed by its owner', async () => {
    const { id } = world.clinic.nurse;
    await set(path('kept'), aPushToken('kept')).send(world.as.nurse);
    expect(await whoMay(get(path('kept')))).toEqual(['nurse']);
    expect(await whoMay(list('pushTokens', where('uid', '==', id)))).toEqual(['nurse']);
    expect(await whoMay(list('pushTokens', ofClinic()))).toEqual([]);
    expect(await whoMay(set(path('kept'), aPushToken('kept')))).toEqual(['nurse']);
    expect(await whoMay(remove(path('kept')))).toEqual(['nurse']);
  });

  test('can be removed after the server has dropped it', async () => {
    expect(await whoMay(remove(path('dropped')))).toEqual(['nurse']);
  });

  test.each([
    { institutionId: 'another-clinic' },
    { token: 'not-the-one-in-its-id' },
    { platform: 'web' },
    { language: 'fr' },
    { updatedAt: 0 },
    { role: 'admin' },
  ])('never holds %j', async (fault) => {
    expect(await may('nurse', set(path('new'), { ...aPushToken('new'), ...fault }))).toBe(false);
  });
});

test.each([
  'catalog',
  'ehrKeys',
  'ehrTransfers',
  'invitations',
  'lotUsage',
  'passkeyChallenges',
  'passkeys',
  'rateLimits',
  'anythingElse',
])('%s is closed to every client', async (name) => {
  const { id } = world.clinic;
  await put(name, { id, institutionId: id, uid: world.clinic.admin.id });
  expect(await whoMay(get(`${name}/${id}`))).toEqual([]);
  expect(await whoMay(list(name, ofClinic()))).toEqual([]);
  expect(await whoMayWrite(`${name}/${id}`, { count: 0 })).toEqual([]);
});

test.each(['history', 'revisions'])('nobody lists %s across its parents', async (name) => {
  expect(await whoMay({ send: (db: Firestore) => getDocs(collectionGroup(db, name)) })).toEqual([]);
});

// The emulator allows twenty, so no request above would show the fault.
test('the rules name at most the ten documents that production lets a request look up', () => {
  const rules = readFileSync(require.resolve('../../firestore.rules'), 'utf8');
  const lookups = rules.match(/stored\('[^)]*|(exists|get|getAfter)\(\/.*/g) ?? [];
  expect(lookups).not.toHaveLength(0);
  expect(new Set(lookups).size).toBeLessThanOrEqual(10);
});
