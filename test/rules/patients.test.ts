import { randomUUID } from 'node:crypto';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, daysAgo } from '../../dev/fixtures/visit';
import type { HistoryEntry } from '../../src/domain/history';
import { get, list, may, ofOwner, remove, set, update, whoMay, whoMayWrite } from './requests';
import { STAFF, world } from './world';

const profile = () => `patients/${world.patient.id}`;
const history = () => `${profile()}/history`;

describe('a profile', () => {
  test('is read by its owner and by a clinic that sees the patient', async () => {
    expect(await whoMay(get(profile()))).toEqual(['patient', ...STAFF]);
  });

  test('is listed by its owner alone', async () => {
    expect(await whoMay(list('patients', ofOwner()))).toEqual(['patient']);
    expect(await whoMay(list('patients'))).toEqual([]);
  });

  test('is created and changed by its owner alone', async () => {
    const { id, ...sibling } = world.patient;
    const change = { allergies: ['卵', 'Gelatin'], notes: 'Faints easily' };
    expect(await whoMay(set(`patients/${randomUUID()}`, sibling))).toEqual(['patient']);
    expect(await whoMay(update(profile(), change))).toEqual(['patient']);
  });

  test('can be neither taken over nor handed on', async () => {
    expect(await whoMay(update(profile(), { ownerUid: world.clinic.nurse.id }))).toEqual([]);
  });

  test('is deleted by nobody, since whoever took its id would get its history', async () => {
    expect(await whoMay(remove(profile()))).toEqual([]);
  });

  test('cannot have an id that reads as part of another consent', async () => {
    const { id, ...sibling } = world.patient;
    expect(await may('patient', set(`patients/a_${id}`, sibling))).toBe(false);
  });

  test('can be of a child born today in the earliest time zone', async () => {
    const birthDate = daysAgo(0, 'Pacific/Kiritimati');
    expect(await may('patient', update(profile(), { birthDate }))).toBe(true);
  });

  test.each([
    ['a blank name', { familyName: ' ' }],
    ['a name of 101 letters', { givenName: 'a'.repeat(101) }],
    ['a day that does not exist', { birthDate: '2025-02-29' }],
    ['a month that does not exist', { birthDate: '2025-13-01' }],
    ['a date in another form', { birthDate: '2025/02/03' }],
    ['a birth still to come', { birthDate: daysAgo(-2) }],
    ['an unlisted sex', { sex: 'F' }],
    ['allergies as one text', { allergies: 'Egg' }],
    ['an allergy that is a number', { allergies: ['Egg', 7] }],
    ['an allergy that is a map', { allergies: [{ name: 'Egg' }] }],
    ['31 allergies', { allergies: Array<string>(31).fill('Egg') }],
    ['notes of 2,001 letters', { notes: 'a'.repeat(2001) }],
    ['a role', { role: 'admin' }],
  ])('never holds %s', async (_fault, change) => {
    expect(await may('patient', update(profile(), change))).toBe(false);
  });
});

describe('a history', () => {
  type Entry = Omit<HistoryEntry, 'id'>;

  const reported = (): Entry => ({
    productId: PRODUCTS.hepatitisB.id,
    date: daysAgo(30),
    source: 'patient',
    doseNumber: null,
    lot: null,
    institutionId: null,
    authorUid: world.patient.ownerUid,
    setAside: null,
  });
  const fromHandbook = (): Entry => ({
    ...reported(),
    source: 'handbook',
    institutionId: world.clinic.id,
    authorUid: world.clinic.nurse.id,
  });
  const add = (entry: object) => set(`${history()}/${randomUUID()}`, entry);
  const storedAt = async (entry: Entry) =>
    `${history()}/${(await createEarlierDose(world.patient, entry)).id}`;

  test('is read and listed by its owner and by a clinic that sees the patient', async () => {
    expect(await whoMay(get(await storedAt(reported())))).toEqual(['patient', ...STAFF]);
    expect(await whoMay(list(history()))).toEqual(['patient', ...STAFF]);
  });

  test.each([
    ['patient', reported],
    ['nurse', fromHandbook],
  ])('lets the %s alone add, correct and remove their own entry', async (author, entry) => {
    const path = await storedAt(entry());
    expect(await whoMay(add(entry()))).toEqual([author]);
    expect(await whoMay(update(path, { date: daysAgo(31) }))).toEqual([author]);
    expect(await whoMay(remove(path))).toEqual([author]);
  });

  test("lets nobody take over someone else's entry", async () => {
    expect(await whoMay(set(await storedAt(reported()), fromHandbook()))).toEqual([]);
    expect(await whoMay(set(await storedAt(fromHandbook()), reported()))).toEqual([]);
  });

  test('lets nobody write under a false source', async () => {
    const elsewhere = world.otherClinic.id;
    expect(await whoMay(add({ ...fromHandbook(), source: 'clinic' }))).toEqual([]);
    expect(await whoMay(add({ ...fromHandbook(), institutionId: elsewhere }))).toEqual([]);
    expect(await whoMay(add({ ...fromHandbook(), authorUid: world.patient.ownerUid }))).toEqual([]);
    expect(await whoMay(add({ ...reported(), authorUid: world.clinic.nurse.id }))).toEqual([]);
  });

  test("leaves a record's entry to the server", async () => {
    const path = await storedAt({ ...fromHandbook(), source: 'clinic', authorUid: null });
    expect(await whoMayWrite(path, { date: daysAgo(31) })).toEqual([]);
  });

  test('lets no client set a dose aside or bring it back', async () => {
    const { id: institutionId, nurse } = world.clinic;
    const setAside = { reason: 'Not in the handbook', institutionId, staffId: nurse.id };
    expect(await whoMay(update(await storedAt(reported()), { setAside }))).toEqual([]);
    expect(await whoMay(set(await storedAt({ ...reported(), setAside }), reported()))).toEqual([]);
  });

  test.each([
    ['an unknown product', { productId: 'snake-oil' }],
    ['a product id with a slash', { productId: `${PRODUCTS.hepatitisB.id}/` }],
    ['a date still to come', { date: daysAgo(-2) }],
    ['a date before birth', { date: daysAgo(400) }],
    ['a lot', { lot: 'KB77' }],
    ['a dose number', { doseNumber: 2 }],
    ['a field of its own', { note: 'Left arm' }],
  ])('takes no report with %s', async (_fault, fields) => {
    expect(await may('patient', add({ ...reported(), ...fields }))).toBe(false);
  });
});
