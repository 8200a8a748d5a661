import { doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { openClient, signInAs, type Client } from '../../dev/fixtures/client';
import { createAccount, createClinic, put, type Clinic } from '../../dev/fixtures/clinic';
import { aPatient } from '../../dev/fixtures/visit';
import { admit } from '../../functions/src/checkin/admit';
import type { Checkin } from '../../src/domain/checkin';
import { consentId, type Consent } from '../../src/domain/consent';
import { DAY_MS } from '../../src/domain/day';
import type { Patient } from '../../src/domain/patient';
import { dayOf } from '../../src/domain/timeZone';
import { atOnce, outcomeOf } from '../support/answers';
import { eventually, stored, storedWhere } from '../support/server';

let clinic: Clinic;
let parent: Client;
let child: Patient;

beforeAll(async () => {
  clinic = await createClinic();
});

beforeEach(async () => {
  const account = await createAccount();
  parent = await signInAs(account);
  child = await put('patients', aPatient({ ownerUid: account.id }));
});

const scan = (token = clinic.token.token, patientId = child.id) =>
  parent.call('checkIn', { token, patientId });
const scanAt = (at: number) =>
  admit({ token: clinic.token, patientId: child.id, ownerUid: child.ownerUid, at });
const checkins = () => storedWhere<Checkin>('checkins', 'ownerUid', child.ownerUid);
const consents = () => storedWhere<Consent>('consents', 'ownerUid', child.ownerUid);
const consentPath = () => `consents/${consentId(clinic.id, child.id)}`;

test('a scan makes a waiting check-in and a consent that names both sides', async () => {
  const { checkin, institutionName } = await scan();

  expect(institutionName).toBe(clinic.name);
  expect(checkin).toMatchObject({
    institutionId: clinic.id,
    patientId: child.id,
    status: 'waiting',
  });
  expect(await checkins()).toEqual([checkin]);
  expect(await consents()).toMatchObject([
    { institutionName, familyName: 'Mori', revokedAt: null, lastActivityAt: checkin.at },
  ]);
});

test('the clinic can open the profile only after the scan', async () => {
  const profile = doc((await signInAs(clinic.nurse)).db, `patients/${child.id}`);
  await expect(getDoc(profile)).rejects.toMatchObject({ code: 'permission-denied' });
  await scan();
  expect((await getDoc(profile)).get('givenName')).toBe('Hana');
});

test('a code is read in either case, and with a line end', async () => {
  expect(await outcomeOf(scan(`${clinic.token.token.toUpperCase()}\n`))).toBe('ok');
});

test('twins who check in together from one account get a check-in each', async () => {
  const twin = await put('patients', { ...child, id: randomUUID(), givenName: 'Yuna' });
  await scan();
  await scan(clinic.token.token, twin.id);

  expect(await checkins()).toHaveLength(2);
  expect((await consents()).map(({ givenName }) => givenName).sort()).toEqual(['Hana', 'Yuna']);
});

test('twenty simultaneous scans make one check-in, and each is answered with it', async () => {
  const now = Date.now();
  const answers = await atOnce(20, () => scanAt(now));

  const [only, ...others] = await checkins();
  expect(others).toEqual([]);
  expect(answers.map(({ checkin }) => checkin)).toEqual(Array(20).fill(only));
});

describe('a second scan', () => {
  const MORNING = Date.parse('2026-11-10T08:30+09:00');
  const HOUR_LATER = Date.parse('2026-11-10T09:30+09:00');

  test("on the clinic's same day returns the check-in, though the day in UTC is another", async () => {
    const first = await scanAt(MORNING);
    expect(await scanAt(HOUR_LATER)).toEqual(first);
    expect(await checkins()).toMatchObject([{ day: '2026-11-10', at: MORNING }]);
  });

  test("after the clinic's midnight makes another, though the day in UTC is the same", async () => {
    await scanAt(Date.parse('2026-11-10T23:59+09:00'));
    await scanAt(Date.parse('2026-11-11T00:00+09:00'));
    expect((await checkins()).map(({ day }) => day).sort()).toEqual(['2026-11-10', '2026-11-11']);
  });

  test.each(['in_progress', 'done'] as const)('leaves a check-in %s', async (status) => {
    const checkin = await put('checkins', { ...(await scanAt(MORNING)).checkin, status });
    expect((await scanAt(HOUR_LATER)).checkin).toEqual(checkin);
    expect(await checkins()).toEqual([checkin]);
  });

  test('puts a cancelled check-in back, at the end of the queue', async () => {
    const { checkin } = await scanAt(MORNING);
    await put('checkins', { ...checkin, status: 'cancelled' });
    await scanAt(HOUR_LATER);
    expect(await checkins()).toEqual([{ ...checkin, status: 'waiting', at: HOUR_LATER }]);
  });

  test('after a revocation grants consent again, for the same check-in', async () => {
    const { checkin } = await scanAt(MORNING);
    await updateDoc(doc(parent.db, consentPath()), { revokedAt: serverTimestamp() });
    await scanAt(HOUR_LATER);

    expect(await stored(consentPath())).toMatchObject({ revokedAt: null, grantedAt: HOUR_LATER });
    expect(await checkins()).toEqual([checkin]);
  });

  test('after the display period starts it anew', async () => {
    const later = MORNING + 40 * DAY_MS;
    await scanAt(MORNING);
    await scanAt(later);
    expect(await consents()).toMatchObject([{ grantedAt: MORNING, lastActivityAt: later }]);
  });
});

// At any moment, one of these two is on another day than UTC.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a clinic in %s has its own day',
  async (timeZone) => {
    const { checkin } = await scan((await createClinic({ timeZone })).token.token);
    expect(checkin.day).toBe(dayOf(checkin.at, timeZone));
  },
);

describe('a scan creates nothing', () => {
  const created = async () => [...(await checkins()), ...(await consents())];

  test.each([
    ['an unknown code', 'f'.repeat(32)],
    ['an empty code', ''],
    ['a web address', 'https://clinic.example/checkin/../x'],
    ['a very long text', 'あ'.repeat(5000)],
  ])('for %s', async (_kind, token) => {
    expect(await outcomeOf(scan(token))).toBe('bad-token');
    expect(await created()).toEqual([]);
  });

  test("for someone else's patient, who looks the same as one that does not exist", async () => {
    const stranger = await put('patients', aPatient());
    expect(await outcomeOf(scan(clinic.token.token, stranger.id))).toBe('not-your-patient');
    expect(await outcomeOf(scan(clinic.token.token, randomUUID()))).toBe('not-your-patient');
    expect(await created()).toEqual([]);
  });

  test('for a patient id that is a path', async () => {
    expect(await outcomeOf(scan(clinic.token.token, `${child.id}/history/1`))).toBe('invalid');
  });

  test('for a caller who is signed out', async () => {
    parent = openClient();
    expect(await outcomeOf(scan())).toBe('signed-out');
    expect(await created()).toEqual([]);
  });

  test.each([
    ['codes', () => scan('wrong')],
    ['patients', () => scan(clinic.token.token, 'nobody')],
  ])('and is turned away after ten wrong %s', async (_kind, failingScan) => {
    const outcomes: string[] = [];
    // The count starts again every ten minutes by the clock, which can happen once in here.
    while (outcomes.length < 21 && !outcomes.includes('too-many-attempts')) {
      outcomes.push(await outcomeOf(failingScan()));
    }
    expect(outcomes.indexOf('too-many-attempts')).toBeGreaterThanOrEqual(10);
    expect(await created()).toEqual([]);
  });
});

test("a changed name reaches each clinic's consent, and the search with it", async () => {
  await scan();
  await scan((await createClinic()).token.token);
  const profile = doc(parent.db, `patients/${child.id}`);
  await updateDoc(profile, { familyName: 'Hayashi' });
  await updateDoc(profile, { familyName: 'Ito', birthDate: '2026-03-04' });

  await eventually(async () => {
    const renamed = { familyName: 'Ito', birthDate: '2026-03-04' };
    expect(await consents()).toMatchObject([renamed, renamed]);
  });
  const prefixes = (await consents()).flatMap(({ namePrefixes }) => namePrefixes);
  expect(prefixes).toContain('itohana');
  expect(prefixes).not.toContain('mori');
});
