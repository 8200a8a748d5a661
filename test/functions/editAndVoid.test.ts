import { signInAs, type Client } from '../../dev/fixtures/client';
import { createClinic, createStaff } from '../../dev/fixtures/clinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, createRecord, createVisit, daysAgo } from '../../dev/fixtures/visit';
import { loadCatalog } from '../../functions/src/catalog/loadCatalog';
import { DAY_MS, MINUTE_MS } from '../../src/domain/day';
import { findingKey } from '../../src/domain/finding';
import type { RecordEdit, Revision, VaccinationRecord } from '../../src/domain/record';
import { checkSchedule } from '../../src/domain/rules/checkSchedule';
import { outcomeOf, refusalOf } from '../support/answers';
import { storedWhere } from '../support/server';
import { TWENTY_DAY_VACCINE, UNRULED_VACCINE } from '../support/testCatalog';
import {
  changeConsent,
  recallALot,
  save,
  storedConsent,
  storedHistory,
  storedRecords,
  ward,
} from '../support/ward';

const reason = 'Copied wrongly from the label';

function edit(record: VaccinationRecord, changes: Partial<RecordEdit>, caller = ward.nurse) {
  const unchanged = { ...record, reason, overrideReason: null, acknowledged: [] };
  return caller.call('editRecord', { ...unchanged, ...changes });
}

function voidRecord({ id }: VaccinationRecord, caller = ward.nurse, why = reason) {
  return caller.call('voidRecord', { id, reason: why });
}

function editSite(record: VaccinationRecord, caller: Client = ward.nurse, why = reason) {
  return edit(record, { site: 'right_arm', reason: why }, caller);
}

function revisionsOf({ id }: VaccinationRecord) {
  return storedWhere<Revision>(`records/${id}/revisions`, 'institutionId', ward.clinic.id);
}

describe.each([
  ['edited', editSite],
  ['voided', voidRecord],
])('a record is %s', (_how, revise) => {
  test('by an administrator who did not write it', async () => {
    expect(await outcomeOf(revise(await createRecord(ward), ward.admin))).toBe('ok');
  });

  test('not by a colleague, even the one who gave the dose', async () => {
    const colleague = await createStaff(ward.clinic.id);
    const record = await createRecord(ward, { staffId: colleague.id });
    expect(await outcomeOf(revise(record, await signInAs(colleague)))).toBe('not-author');
  });

  test('not by its author once suspended', async () => {
    const author = await createStaff(ward.clinic.id, { active: false });
    const record = await createRecord(ward, { createdBy: author.id });
    expect(await outcomeOf(revise(record, await signInAs(author)))).toBe('suspended');
  });

  test("not by another clinic's administrator", async () => {
    const record = await createRecord(ward, { createdAt: Date.now() - 2 * DAY_MS });
    const outsider = await signInAs((await createClinic()).admin);
    expect(await outcomeOf(revise(record, outsider))).toBe('not-found');
    expect(await storedRecords()).toEqual([record]);
  });

  test('until seven days after it was stored', async () => {
    const record = await createRecord(ward, { createdAt: Date.now() - 7 * DAY_MS + 5 * MINUTE_MS });
    expect(await outcomeOf(revise(record))).toBe('ok');
  });

  test('by nobody after that', async () => {
    const record = await createRecord(ward, { createdAt: Date.now() - 7 * DAY_MS - 1 });
    expect(await outcomeOf(revise(record, ward.admin))).toBe('too-late');
  });

  test('not without a reason', async () => {
    expect(await outcomeOf(revise(await createRecord(ward), ward.nurse, ' '))).toBe('invalid');
  });

  test('not once it is void', async () => {
    expect(await outcomeOf(revise(await createRecord(ward, { status: 'voided' })))).toBe('voided');
  });
});

describe('an edit', () => {
  const productId = TWENTY_DAY_VACCINE.id;

  test('changes the record and the history, and says who changed what, when and why', async () => {
    const record = await createRecord(ward);
    await edit(record, { lot: 'y141-l' }, ward.admin);

    const [edited] = await storedRecords();
    expect(edited).toMatchObject({ lotKey: 'Y141L', revision: 1, createdBy: record.createdBy });
    expect(await storedHistory()).toMatchObject([{ lot: 'y141-l' }]);
    const what = { kind: 'edit', before: { lot: 'Y140L' }, after: { lot: 'y141-l' } };
    expect(await revisionsOf(record)).toMatchObject([
      { ...what, staffId: ward.clinic.admin.id, at: edited?.updatedAt, reason },
    ]);
  });

  test('can neither move the record to another patient nor prolong any period', async () => {
    const record = await createRecord(ward, { createdAt: Date.now() - DAY_MS });
    const { patient } = await createVisit(ward.clinic);
    await editSite({ ...record, patientId: patient.id, createdAt: Date.now() });

    expect(await storedRecords()).toMatchObject([{ revision: 1, createdAt: record.createdAt }]);
    expect(await storedConsent()).toMatchObject({ lastActivityAt: ward.checkin.at });
  });

  test('that changes nothing is refused', async () => {
    expect(await outcomeOf(edit(await createRecord(ward), {}))).toBe('nothing-changed');
  });

  test('cannot credit the dose to someone outside the clinic', async () => {
    expect(await outcomeOf(edit(await createRecord(ward), { staffId: 'stranger' }))).toBe(
      'invalid',
    );
  });

  test('never overwrites another that was made at the same moment', async () => {
    const record = await createRecord(ward);
    const outcomes = await Promise.all(['A1', 'B2'].map((lot) => outcomeOf(edit(record, { lot }))));
    expect(outcomes.sort()).toEqual(['changed-meanwhile', 'ok']);
    expect(await revisionsOf(record)).toHaveLength(1);
  });

  test('of the date is checked against the other doses', async () => {
    await createEarlierDose(ward.patient, { productId, date: daysAgo(23) });
    const record = await createRecord(ward, { productId });
    const tooSoon = { reason: 'blocked', findings: [{ kind: 'too-soon' }] };
    expect(await refusalOf(edit(record, { date: daysAgo(5) }))).toMatchObject(tooSoon);
  });

  test('of the date is not checked against the record itself', async () => {
    await createEarlierDose(ward.patient, { productId, date: daysAgo(23) });
    const record = await createRecord(ward, { productId });
    expect(await outcomeOf(edit(record, { date: daysAgo(1) }))).toBe('ok');
  });

  test.each([
    ['future-date', { date: daysAgo(-2) }],
    ['expired', { expiry: daysAgo(2) }],
  ])('is blocked by the finding %s', async (kind, changes) => {
    const refusal = await refusalOf(edit(await createRecord(ward), changes));
    expect(refusal).toMatchObject({ reason: 'blocked', findings: [{ kind }] });
  });

  test('cannot turn the record into a second dose of one day', async () => {
    await createRecord(ward, { productId });
    expect(await outcomeOf(edit(await createRecord(ward), { productId }))).toBe('blocked');
  });

  test('that brings a warning needs a reason for it', async () => {
    const record = await createRecord(ward);
    const changes = { productId: UNRULED_VACCINE.id, overrideReason: 'For travel' };
    const { reason: refused, findings = [] } = (await refusalOf(edit(record, changes))) ?? {};
    expect(refused).toBe('needs-reason');

    await edit(record, { ...changes, acknowledged: findings.map(findingKey) });
    expect(await storedRecords()).toMatchObject([{ ...changes, findings }]);
  });

  test('can correct the lot to a recalled one', async () => {
    const lot = await recallALot();
    await edit(await createRecord(ward), { lot });
    expect(await storedRecords()).toMatchObject([{ lot, findings: [{ kind: 'recalled' }] }]);
  });

  test('of the lot is not held up by a dose that was reported since', async () => {
    const record = await createRecord(ward, { productId });
    await createEarlierDose(ward.patient, { productId, date: record.date, source: 'patient' });
    expect(await outcomeOf(edit(record, { lot: 'B2' }))).toBe('ok');
  });

  test("of a kept record's expiry clears that finding and leaves the others", async () => {
    await createEarlierDose(ward.patient, { productId, date: daysAgo(10) });
    const record = await save({ productId, expiry: daysAgo(1), keepReason: 'Already given' });
    await edit(record, { expiry: daysAgo(-300) });
    expect(await storedRecords()).toMatchObject([
      { kept: record.kept, findings: [{ kind: 'too-soon' }] },
    ]);
  });

  test('after a revocation can correct the pack', async () => {
    const record = await createRecord(ward);
    await changeConsent({ revokedAt: Date.now() });
    expect(await outcomeOf(edit(record, { lot: 'B2' }))).toBe('ok');
  });

  test.each([{ date: daysAgo(1) }, { productId }])(
    'after a revocation cannot set %j, which needs the history',
    async (changes) => {
      const record = await createRecord(ward);
      await changeConsent({ revokedAt: Date.now() });
      expect(await outcomeOf(edit(record, changes))).toBe('patient-not-seen');
    },
  );
});

describe('a voided record', () => {
  test('stays on file with its reason, and leaves the history', async () => {
    const record = await createRecord(ward);
    await voidRecord(record);

    expect(await storedRecords()).toMatchObject([{ status: 'voided', voidReason: reason }]);
    expect(await revisionsOf(record)).toMatchObject([{ kind: 'void', reason }]);
    expect(await storedHistory()).toEqual([]);
  });

  test('makes room for the right one', async () => {
    await voidRecord(await createRecord(ward));
    expect(await outcomeOf(save())).toBe('ok');
  });

  test('that was the first of three doses leaves a third to give, at a later date', async () => {
    Object.assign(ward, await createVisit(ward.clinic, { birthDate: daysAgo(210) }));
    const question = { patient: ward.patient, product: PRODUCTS.hepatitisB, date: daysAgo(0) };
    const check = async () =>
      checkSchedule({ ...question, history: await storedHistory(), catalog: await loadCatalog() });
    const first = await createRecord(ward, { date: daysAgo(145) });
    await createRecord(ward, { date: daysAgo(110), doseNumber: 2 });
    await createRecord(ward, { date: daysAgo(3), doseNumber: 3 });
    expect(await check()).toMatchObject({ doseNumber: 4 });

    await voidRecord(first);

    expect(await check()).toMatchObject({ doseNumber: 3, earliestDate: daysAgo(110 - 140) });
  });
});
