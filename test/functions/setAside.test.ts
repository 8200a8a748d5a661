import { signInAs } from '../../dev/fixtures/client';
import { createAccount, createClinic } from '../../dev/fixtures/clinic';
import { createEarlierDose, daysAgo } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import type { DoseSource } from '../../src/domain/history';
import { outcomeOf } from '../support/answers';
import { TWENTY_DAY_VACCINE } from '../support/testCatalog';
import { changeConsent, save, storedHistory, ward } from '../support/ward';

const productId = TWENTY_DAY_VACCINE.id;
const REASON = 'The handbook shows no such dose';

function report(source: DoseSource = 'patient') {
  return createEarlierDose(ward.patient, { productId, date: daysAgo(10), source });
}

function setAside({ id: entryId }: { id: string }, caller = ward.nurse, reason = REASON) {
  return outcomeOf(caller.call('setAsideDose', { patientId: ward.patient.id, entryId, reason }));
}

test('a report that is set aside no longer blocks the dose', async () => {
  const entry = await report();
  expect(await outcomeOf(save({ productId }))).toBe('blocked');
  await setAside(entry);
  expect(await outcomeOf(save({ productId }))).toBe('ok');
});

test('it stays in the history, with the reason of whoever set it aside first', async () => {
  const entry = await report();
  await setAside(entry);
  expect(await setAside(entry, ward.admin, 'Agreed')).toBe('ok');

  const by = { institutionId: ward.clinic.id, staffId: ward.clinic.nurse.id };
  expect(await storedHistory()).toEqual([{ ...entry, setAside: { ...by, reason: REASON } }]);
});

test('setting aside needs a reason', async () => {
  expect(await setAside(await report(), ward.nurse, ' ')).toBe('invalid');
});

test.each(['clinic', 'handbook'] as const)(
  'a dose from a %s cannot be set aside',
  async (source) => {
    expect(await setAside(await report(source))).toBe('not-allowed');
  },
);

test('a report that the patient has removed is not found', async () => {
  expect(await setAside({ id: 'removed' })).toBe('not-found');
});

test.each([
  ['a revocation', { revokedAt: Date.now() }],
  ['the display period', { lastActivityAt: Date.now() - 31 * DAY_MS }],
])('nothing is set aside after %s', async (_ending, change) => {
  await changeConsent(change);
  expect(await setAside(await report())).toBe('patient-not-seen');
});

test('neither another clinic nor a patient sets a dose aside', async () => {
  const entry = await report();
  const outsider = await signInAs((await createClinic()).admin);

  expect(await setAside(entry, outsider)).toBe('patient-not-seen');
  expect(await setAside(entry, await signInAs(await createAccount()))).toBe('not-allowed');
  expect(await storedHistory()).toEqual([entry]);
});
