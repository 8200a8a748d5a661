import { randomUUID } from 'node:crypto';
import { openClient, signInAs } from '../../dev/fixtures/client';
import { createAccount, createClinic, createStaff } from '../../dev/fixtures/clinic';
import { PRODUCTS, RULE_VERSION } from '../../dev/fixtures/products';
import {
  aDraft,
  createEarlierDose,
  createRecord,
  createVisit,
  daysAgo,
} from '../../dev/fixtures/visit';
import { saveDose } from '../../functions/src/records/saveRecord';
import { readBarcode } from '../../src/domain/barcode';
import { findingKey } from '../../src/domain/finding';
import type { RecordDraft } from '../../src/domain/record';
import { atOnce, outcomeOf, refusalOf } from '../support/answers';
import { TWENTY_DAY_VACCINE, UNRULED_VACCINE } from '../support/testCatalog';
import {
  recallALot,
  save,
  storedConsent,
  storedHistory,
  storedRecords,
  ward,
} from '../support/ward';

describe('a dose with no finding', () => {
  test('is stored under the id that the phone chose, with the version of the rules', async () => {
    const id = randomUUID();
    const record = await save({ id, lot: 'ｙ１４０ーl' });

    expect(record).toMatchObject({ id, lot: 'y140-l', lotKey: 'Y140L', ruleVersion: RULE_VERSION });
    expect(record).toMatchObject({ status: 'active', findings: [], kept: null });
    expect(await storedRecords()).toEqual([record]);
  });

  test("enters the patient's history and starts the display period anew", async () => {
    const { id, lot, createdAt } = await save();
    expect(await storedHistory()).toMatchObject([{ id, lot, source: 'clinic' }]);
    expect(await storedConsent()).toMatchObject({ lastActivityAt: createdAt });
  });

  test("takes none of the server's own fields from the phone", async () => {
    const forged: object = { institutionId: 'elsewhere', ehrState: 'sent', role: 'admin' };
    const record = await save(forged);
    expect(record).toMatchObject({ institutionId: ward.clinic.id, ehrState: 'not_sent' });
    expect(record).not.toHaveProperty('role');
  });

  test('keeps its author when a colleague uploads it, even an author suspended since', async () => {
    const { id } = await createStaff(ward.clinic.id, { active: false });
    const record = await save({ createdBy: id, staffId: id }, ward.admin);
    expect(record).toMatchObject({ createdBy: id, uploadedBy: ward.clinic.admin.id });
  });
});

describe('the server runs the check itself', () => {
  const productId = TWENTY_DAY_VACCINE.id;

  test('and blocks a dose that is too soon, whatever reason and dose number come with it', async () => {
    await createEarlierDose(ward.patient, { productId, date: daysAgo(10) });
    const refusal = await refusalOf(save({ productId, doseNumber: 1 }));
    expect(refusal).toMatchObject({ reason: 'blocked', findings: [{ kind: 'too-soon' }] });

    const acknowledged = refusal?.findings?.map(findingKey);
    const insisted = save({ productId, acknowledged, overrideReason: 'Leaving the country' });
    expect(await outcomeOf(insisted)).toBe('blocked');
    expect(await storedRecords()).toEqual([]);
  });

  test('and blocks a pack from the day after its expiry', async () => {
    const refusal = await refusalOf(save({ expiry: daysAgo(1) }));
    expect(refusal).toMatchObject({ reason: 'blocked', findings: [{ kind: 'expired' }] });
  });

  test('and takes a pack on its expiry day', async () => {
    expect(await outcomeOf(save({ expiry: ward.checkin.day }))).toBe('ok');
  });

  test.each([
    ['blocks a recalled lot', '\u001d', 'blocked', 'recalled'],
    ['warns of one that ran into its serial number', '', 'needs-reason', 'begins-with-recalled'],
  ])('and %s', async (_what, separator, reason, kind) => {
    const scan = `01${PRODUCTS.hepatitisB.gtin}10${await recallALot()}${separator}21XYZ`;
    const reading = readBarcode(scan, ward.checkin.day);
    const lot = (reading.ok && reading.lot) || '';
    expect(await refusalOf(save({ lot }))).toMatchObject({ reason, findings: [{ kind }] });
  });

  test('and refuses a date that was moved into the future to get past an interval', async () => {
    await createEarlierDose(ward.patient, { productId, date: daysAgo(10) });
    expect(await outcomeOf(save({ productId, date: daysAgo(-10) }))).toBe('impossible-date');
  });

  test('and refuses a date before birth', async () => {
    expect(await outcomeOf(save({ date: daysAgo(200) }))).toBe('impossible-date');
  });

  // Kiritimati's today is always still to come in Pago Pago.
  test.each([
    ['Pacific/Kiritimati', 'ok'],
    ['Pacific/Pago_Pago', 'impossible-date'],
  ])('by the day of a clinic in %s', async (timeZone, outcome) => {
    const visit = await createVisit(await createClinic({ timeZone }));
    const draft = aDraft(visit, { date: daysAgo(0, 'Pacific/Kiritimati') });
    expect(await outcomeOf(save(draft, await signInAs(visit.clinic.nurse)))).toBe(outcome);
  });
});

describe('a warning', () => {
  const productId = UNRULED_VACCINE.id;
  const shown = async () => (await refusalOf(save({ productId })))?.findings ?? [];

  test('is stored with the reason that was given for it', async () => {
    const findings = await shown();
    const override = { overrideReason: 'For travel', acknowledged: findings.map(findingKey) };
    await save({ productId, ...override });

    expect(findings).toMatchObject([{ kind: 'no-rule', severity: 'warn' }]);
    expect(await storedRecords()).toMatchObject([{ overrideReason: 'For travel', findings }]);
    expect(JSON.stringify(await storedHistory())).not.toContain('For travel');
  });

  test('is not answered by a blank reason', async () => {
    const override = { overrideReason: ' \u3000', acknowledged: (await shown()).map(findingKey) };
    expect(await outcomeOf(save({ productId, ...override }))).toBe('needs-reason');
  });

  test('is not answered by a reason that was given for another', async () => {
    const other = findingKey({ kind: 'history-not-loaded', severity: 'warn' });
    const override = { overrideReason: 'Checked the handbook', acknowledged: [other] };
    expect(await outcomeOf(save({ productId, ...override }))).toBe('needs-reason');
  });
});

describe('one dose is stored once', () => {
  const saveHere = (fields: Partial<RecordDraft> = {}) =>
    saveDose(
      { ...aDraft(ward, fields), keepReason: null },
      { ...ward.clinic.nurse, institutionId: ward.clinic.id },
    );

  test('when its answer was lost and its lot has been recalled since', async () => {
    const record = await createRecord(ward, { lot: await recallALot() });
    expect(await save({ id: record.id, lot: record.lot })).toEqual(record);
    expect(await storedRecords()).toEqual([record]);
  });

  test('when a late repeat follows a correction, which stands', async () => {
    const record = await createRecord(ward, { site: 'right_arm', status: 'voided', revision: 2 });
    expect(await save({ id: record.id, site: 'left_arm' })).toEqual(record);
    expect(await storedHistory()).toEqual([]);
  });

  test('from twenty simultaneous saves under one id, which all succeed', async () => {
    const id = randomUUID();
    const answers = await atOnce(20, () => saveHere({ id }));

    const [only, ...others] = await storedRecords();
    expect(others).toEqual([]);
    expect(answers).toEqual(Array(20).fill(only));
  });

  test('from twenty simultaneous saves under different ids, of which nineteen are told so', async () => {
    const outcomes = await atOnce(20, () => outcomeOf(saveHere()));

    expect(outcomes.sort()).toEqual([...Array<string>(19).fill('duplicate'), 'ok']);
    expect(await storedRecords()).toHaveLength(1);
    expect(await storedHistory()).toHaveLength(1);
  });

  test('for each of three vaccines that are saved at the same moment', async () => {
    const products = [PRODUCTS.hepatitisB, PRODUCTS.fiveInOne, PRODUCTS.pneumococcal];
    await Promise.all(products.map(({ id }) => saveHere({ productId: id })));
    expect(await storedRecords()).toHaveLength(3);
  });

  test('when another product brings the same antigen on the same day', async () => {
    const { id } = await save({ productId: PRODUCTS.fiveInOne.id });
    const refusal = await refusalOf(save({ productId: PRODUCTS.hib.id }));
    expect(refusal).toMatchObject({ reason: 'duplicate', existing: { id } });
  });
});

describe('an id is refused', () => {
  test('if it belongs to another dose, which would be lost', async () => {
    const { id } = await createRecord(ward);
    expect(await outcomeOf(save({ id, productId: PRODUCTS.fiveInOne.id }))).toBe('invalid');
  });

  test("if it belongs to another clinic's record, which is not shown", async () => {
    const { id } = await createRecord(await createVisit(await createClinic()));
    expect(await refusalOf(save({ id }))).toEqual({ reason: 'invalid' });
  });

  test("if it belongs to the patient's own report, which stays", async () => {
    const dose = { productId: PRODUCTS.hepatitisB.id, date: daysAgo(3) };
    const report = await createEarlierDose(ward.patient, { ...dose, source: 'patient' });
    expect(await outcomeOf(save({ id: report.id }))).toBe('invalid');
    expect(await storedHistory()).toEqual([report]);
  });
});

test.each<[Partial<RecordDraft>, string]>([
  [{ productId: 'snake-oil' }, 'unknown-product'],
  [{ checkinId: 'none' }, 'no-checkin'],
  [{ staffId: 'a-stranger' }, 'invalid'],
  [{ createdBy: 'a-stranger' }, 'invalid'],
  [{ id: 'a/revisions/1' }, 'invalid'],
  [{ lot: ' ' }, 'invalid'],
  [{ expiry: '2029-02-30' }, 'invalid'],
  [{ site: 'mouth' }, 'invalid'],
])('a draft with %j is refused as %s', async (fault, reason) => {
  expect(await outcomeOf(save(fault))).toBe(reason);
  expect(await storedRecords()).toEqual([]);
});

test("one patient's check-in does not serve for another", async () => {
  const { patient } = await createVisit(ward.clinic);
  expect(await outcomeOf(save({ patientId: patient.id }))).toBe('no-checkin');
});

test.each([
  ['a caller who is signed out', () => Promise.resolve(openClient()), 'signed-out'],
  ['a patient', async () => signInAs(await createAccount()), 'not-allowed'],
  [
    'suspended staff',
    async () => signInAs(await createStaff(ward.clinic.id, { active: false })),
    'suspended',
  ],
])('no dose is saved by %s', async (_who, caller, reason) => {
  expect(await outcomeOf(save({}, await caller()))).toBe(reason);
  expect(await storedRecords()).toEqual([]);
});

test("no dose is saved by another clinic's nurse", async () => {
  const { nurse: outsider } = await createClinic();
  const own = { staffId: outsider.id, createdBy: outsider.id };
  expect(await outcomeOf(save(own, await signInAs(outsider)))).toBe('no-checkin');
  expect(await storedRecords()).toEqual([]);
});
