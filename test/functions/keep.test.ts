import { randomUUID } from 'node:crypto';
import { createClinic } from '../../dev/fixtures/clinic';
import { createEarlierDose, createRecord, createVisit, daysAgo } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import { outcomeOf, refusalOf } from '../support/answers';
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

const keepReason = 'Given while the network was down';

test('a dose from a lot that was recalled meanwhile is kept with its finding', async () => {
  await save({ lot: await recallALot(), keepReason });
  expect(await storedRecords()).toMatchObject([
    { kept: { reason: keepReason, despite: 'blocked' }, findings: [{ kind: 'recalled' }] },
  ]);
});

test('a second dose of one day is kept beside the first', async () => {
  await createRecord(ward);
  expect(await save({ keepReason })).toMatchObject({ kept: { despite: 'duplicate' } });
  expect(await storedHistory()).toHaveLength(2);
});

test('a warning that the phone never showed is kept with the dose', async () => {
  const { kept, findings } = await save({ productId: UNRULED_VACCINE.id, keepReason });
  expect(kept?.despite).toBe('needs-reason');
  expect(findings).toMatchObject([{ kind: 'no-rule' }]);
});

test('a dose whose conflict has gone is not marked', async () => {
  expect(await save({ keepReason })).toMatchObject({ kept: null });
});

test('keeping twice stores one record', async () => {
  const fields = { id: randomUUID(), expiry: daysAgo(1), keepReason };
  expect(await save(fields)).toEqual(await save(fields));
  expect(await storedRecords()).toHaveLength(1);
});

test('a blank reason keeps nothing', async () => {
  expect(await outcomeOf(save({ expiry: daysAgo(1), keepReason: ' ' }))).toBe('blocked');
});

test('a dose that is still to come cannot be kept', async () => {
  expect(await outcomeOf(save({ date: daysAgo(-2), keepReason }))).toBe('impossible-date');
});

test('a dose cannot be kept without a check-in at this clinic', async () => {
  const { patient, checkin } = await createVisit(await createClinic());
  const elsewhere = { patientId: patient.id, checkinId: checkin.id, keepReason };
  expect(await outcomeOf(save(elsewhere))).toBe('no-checkin');
});

describe.each([
  ['consent-withdrawn', { revokedAt: Date.now() }],
  ['outside-period', { lastActivityAt: Date.now() - 31 * DAY_MS }],
])('when access has ended as %s', (reason, ending) => {
  const productId = TWENTY_DAY_VACCINE.id;

  test('neither the refusal nor the kept record tells of the history', async () => {
    await changeConsent(ending);
    await createEarlierDose(ward.patient, { productId, date: ward.checkin.day });

    expect(await refusalOf(save({ productId }))).toEqual({ reason, findings: [] });
    const kept = { reason: keepReason, despite: reason };
    expect(await save({ productId, keepReason })).toMatchObject({ kept, findings: [] });
  });

  test('a kept dose reaches the patient and does not reopen access', async () => {
    const consent = await changeConsent(ending);
    const { id } = await save({ keepReason });

    expect(await storedHistory()).toMatchObject([{ id }]);
    expect(await storedConsent()).toEqual(consent);
  });

  test('the date is still checked', async () => {
    await changeConsent(ending);
    expect(await outcomeOf(save({ date: daysAgo(-2), keepReason }))).toBe('impossible-date');
  });

  test('the pack is still checked', async () => {
    await changeConsent(ending);
    const { findings } = await save({ lot: await recallALot(), keepReason });
    expect(findings).toMatchObject([{ kind: 'recalled' }]);
  });
});
