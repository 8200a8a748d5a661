import { deleteField, limit, orderBy, serverTimestamp, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, daysAgo, type Visit } from '../../dev/fixtures/visit';
import { consentId } from '../../src/domain/consent';
import { DAY_MS } from '../../src/domain/day';
import { handbookEntry } from '../../src/domain/history';
import {
  get,
  list,
  may,
  ofClinic,
  ofOwner,
  remove,
  set,
  update,
  whoMay,
  whoMayWrite,
  withinDays,
} from './requests';
import { anotherVisit, STAFF, world } from './world';

const UNREVOKED = where('revokedAt', '==', null);

const pathOf = ({ clinic, patient }: Visit) => `consents/${consentId(clinic.id, patient.id)}`;
const standing = (days = 30) => [ofClinic(), UNREVOKED, withinDays('lastActivityAt', days)];
const revoke = (visit: Visit) => update(pathOf(visit), { revokedAt: serverTimestamp() });

const EVERYTHING = ['consent', 'profile', 'history', 'entry', 'add', 'correct', 'remove'];

/** What the nurse may do about a patient for whom she once copied a dose from the handbook. */
async function openToNurse(visit: Visit): Promise<string[]> {
  const { clinic, patient } = visit;
  const dose = { id: randomUUID(), productId: PRODUCTS.bcg.id, date: daysAgo(20) };
  const copied = handbookEntry(dose, clinic.id, clinic.nurse.id);
  const { id, ...entry } = await createEarlierDose(patient, copied);
  const history = `patients/${patient.id}/history`;
  const requests = {
    consent: get(pathOf(visit)),
    profile: get(`patients/${patient.id}`),
    history: list(history),
    entry: get(`${history}/${id}`),
    add: set(`${history}/${randomUUID()}`, entry),
    correct: update(`${history}/${id}`, { date: daysAgo(21) }),
    remove: remove(`${history}/${id}`),
  };
  const open: string[] = [];
  for (const [name, request] of Object.entries(requests)) {
    if (await may('nurse', request)) open.push(name);
  }
  return open;
}

describe('a consent that stands', () => {
  test('is read by its owner and by its clinic', async () => {
    expect(await whoMay(get(pathOf(world)))).toEqual(['patient', ...STAFF]);
    expect(await whoMay(list('consents', ofOwner()))).toEqual(['patient']);
    expect(await whoMay(list('consents', ...standing()))).toEqual(STAFF);
  });

  test('is found among thirty patients', async () => {
    const ids = [world.patient.id, ...Array.from({ length: 29 }, () => randomUUID())];
    const search = list('consents', ...standing(), where('patientId', 'in', ids));
    expect(await search.send(world.as.nurse)).toHaveLength(1);
  });

  test('is found by the beginning of the name', async () => {
    const named = where('namePrefixes', 'array-contains', 'mor');
    const page = [orderBy('lastActivityAt', 'desc'), limit(30)];
    const found = await list('consents', ...standing(), named, ...page).send(world.as.nurse);
    expect(found).toContain(consentId(world.clinic.id, world.patient.id));
  });

  test.each([
    ['other clinics', () => [UNREVOKED, withinDays('lastActivityAt', 30)]],
    ['revoked consents', () => [ofClinic(), withinDays('lastActivityAt', 30)]],
    ['any time', () => [ofClinic(), UNREVOKED]],
    ['a day more than the period', () => standing(31)],
  ])('is not listed by a query that takes in %s', async (_excess, constraints) => {
    expect(await whoMay(list('consents', ...constraints()))).toEqual([]);
  });

  test('is revoked by its owner alone, and only as of now', async () => {
    expect(await whoMay(revoke(world))).toEqual(['patient']);
    expect(await whoMay(update(pathOf(world), { revokedAt: new Date(0) }))).toEqual([]);
  });

  test('is granted, prolonged and deleted by no client', async () => {
    expect(await whoMayWrite(pathOf(world), { lastActivityAt: serverTimestamp() })).toEqual([]);
  });
});

describe('a revoked consent', () => {
  let visit: Visit;

  beforeAll(async () => {
    visit = await anotherVisit();
    await revoke(visit).send(world.as.patient);
  });

  test('closes the name, the profile and the history to the clinic', async () => {
    expect(await openToNurse(visit)).toEqual([]);
  });

  test('leaves the lists of the clinic', async () => {
    const search = list('consents', ...standing(), where('patientId', 'in', [visit.patient.id]));
    expect(await search.send(world.as.nurse)).toEqual([]);
  });

  test('stays readable by its owner', async () => {
    expect(await whoMay(get(pathOf(visit)))).toEqual(['patient']);
  });

  test('leaves the nameless check-in on the list', async () => {
    expect(await may('nurse', get(`checkins/${visit.checkin.id}`))).toBe(true);
  });

  test('is restored by no client', async () => {
    expect(await whoMay(update(pathOf(visit), { revokedAt: null }))).toEqual([]);
    expect(await whoMay(update(pathOf(visit), { revokedAt: deleteField() }))).toEqual([]);
  });
});

test('a changed display period applies at once, both ways', async () => {
  const visit = await anotherVisit({ at: Date.now() - 8 * DAY_MS });
  const checkin = get(`checkins/${visit.checkin.id}`);
  const setPeriod = (displayPeriodDays: number) =>
    update(`institutions/${world.clinic.id}`, { displayPeriodDays }).send(world.as.admin);

  await setPeriod(7);
  expect(await openToNurse(visit)).toEqual([]);
  expect(await may('nurse', checkin)).toBe(false);
  expect(await may('nurse', list('consents', ...standing(30)))).toBe(false);

  await setPeriod(30);
  expect(await openToNurse(visit)).toEqual(EVERYTHING);
  expect(await may('nurse', checkin)).toBe(true);
});
