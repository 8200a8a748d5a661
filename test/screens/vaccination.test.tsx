import { within } from '@testing-library/react-native';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, daysAgo } from '../../dev/fixtures/visit';
import { fill, find, goBack, launchAs, pickDate, scan, tap, text } from '../support/app';
import { aLot, recall } from '../support/notices';
import { eventually, recordsOf, stored } from '../support/server';
import { packOf, startVaccination, waitingPatient } from '../support/stories';
import { TWENTY_DAY_VACCINE, UNRULED_VACCINE } from '../support/testCatalog';

test('from Today to a stored record takes three taps and one scan', async () => {
  const visit = await waitingPatient();
  await launchAs(visit.clinic.nurse);

  await tap('Open patient', 'Start vaccination');
  await scan(packOf(PRODUCTS.hepatitisB, 'Y140L'));
  await text('The rule check found nothing');
  await tap('Save');

  await text('Not sent');
  expect(await recordsOf(visit)).toMatchObject([
    { lot: 'Y140L', doseNumber: 1, date: daysAgo(0), route: 'sc', staffId: visit.clinic.nurse.id },
  ]);
});

test('a two-month-old gets four vaccines, each further one in two taps and at its own site', async () => {
  const visit = await waitingPatient({ birthDate: daysAgo(63) });
  await startVaccination(visit);
  await scan(packOf(PRODUCTS.fiveInOne));
  await tap('Save');

  for (const product of [PRODUCTS.pneumococcal, PRODUCTS.hepatitisB, PRODUCTS.rotavirus]) {
    await tap('Next vaccine');
    await scan(packOf(product));
    await tap('Save');
  }

  await text('Not sent');
  expect(new Set((await recordsOf(visit)).map(({ site }) => site)).size).toBe(4);
});

test('"Back to Today" sets the check-in to done', async () => {
  const visit = await waitingPatient();
  await startVaccination(visit);
  await scan(packOf(PRODUCTS.hepatitisB));

  await tap('Save', 'Back to Today');

  expect(within(await find('Mori Hana')).getByText('Done')).toBeOnTheScreen();
  await eventually(async () =>
    expect(await stored(`checkins/${visit.checkin.id}`)).toMatchObject({ status: 'done' }),
  );
});

test('going back from a saved record leads to the patient, not into the form', async () => {
  await startVaccination(await waitingPatient());
  await scan(packOf(PRODUCTS.hepatitisB));
  await tap('Right arm', 'Save');
  await text('Record saved');

  await goBack();

  expect(await find('Finish visit')).toBeOnTheScreen();
});

test('an edited form asks before it is left', async () => {
  await startVaccination(await waitingPatient());
  await scan(packOf(PRODUCTS.hepatitisB));
  await tap('Right arm');

  await goBack();
  await text('Leave without saving?');
  await tap('Stay');

  expect(await find('Right arm')).toBeChecked();
});

test('a dose that is too soon cannot be passed by moving its date into the future', async () => {
  const visit = await waitingPatient();
  await createEarlierDose(visit.patient, { productId: TWENTY_DAY_VACCINE.id, date: daysAgo(10) });
  await startVaccination(visit);
  await scan(packOf(TWENTY_DAY_VACCINE));

  await pickDate('Date', daysAgo(-15));

  expect(await text('Blocked: The date is in the future')).toBeOnTheScreen();
  expect(await find('Save')).toBeDisabled();
});

test('a finding is felt once, however often the form checks again', async () => {
  const { did } = await startVaccination(await waitingPatient());
  await scan(packOf(UNRULED_VACCINE));

  await tap('Right arm');
  await fill('Override reason', 'Ordered by the doctor');

  expect(did.vibrations).toEqual(['success', 'warning']);
});

test('a reason does not cover a warning that appears after it was written', async () => {
  const lot = aLot();
  const visit = await waitingPatient();
  await startVaccination(visit);
  await scan(packOf(UNRULED_VACCINE, `${lot}21XYZ`));
  await fill('Override reason', 'Ordered by the doctor');

  await recall(UNRULED_VACCINE, lot);
  await text('Warning: The lot may be recalled');
  await tap('Save');

  expect(await text(/^The warnings have changed/)).toBeOnTheScreen();
  expect(await recordsOf(visit)).toEqual([]);
});

test('a reason for a warning about a lot typed in full width is accepted by the server', async () => {
  const lot = aLot();
  await recall(PRODUCTS.hepatitisB, lot);
  await startVaccination(await waitingPatient());
  await scan(packOf(PRODUCTS.hepatitisB));

  await tap('Correct product, lot or expiry');
  await fill('Lot', `${lot}２１Ｘ`);
  await fill('Override reason', 'The label shows another lot');
  await tap('Save');

  expect(await text('Not sent')).toBeOnTheScreen();
});

test('a phone with no room left says so, and keeps the form', async () => {
  const { services, did } = await startVaccination(await waitingPatient());
  await scan(packOf(PRODUCTS.hepatitisB));
  const full = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await tap('Save');

  expect(await text(/^The phone could not store this/)).toBeOnTheScreen();
  expect(await find('Save')).toBeEnabled();
  full.mockRestore();
  expect(did.errors.splice(0)).toContainEqual(new Error('disk full'));
});
