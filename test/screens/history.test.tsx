import { screen } from '@testing-library/react-native';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, daysAgo } from '../../dev/fixtures/visit';
import { fill, pickDate, scan, tap, text } from '../support/app';
import { storedWhere } from '../support/server';
import { openPatient, packOf, waitingPatient } from '../support/stories';

const hepatitisB = PRODUCTS.hepatitisB;

async function addEarlierDose(day: string) {
  await tap('Add earlier dose', hepatitisB.name);
  await pickDate('Date', day);
  await tap('Save');
  await text(/Handbook$/);
}

test('next doses say what can be given today, and from when for the rest', async () => {
  const visit = await waitingPatient();
  await createEarlierDose(visit.patient, { productId: PRODUCTS.fiveInOne.id, date: daysAgo(10) });

  await openPatient(visit);

  expect(screen.root).toHaveTextContent(/Hepatitis BDose 1[^F]*(Feb[^F]*)?Can be given today/);
  expect(screen.root).toHaveTextContent(/5-in-1Dose 2From /);
});

test('a dose copied from the handbook counts in the rule check', async () => {
  await openPatient(await waitingPatient());
  await addEarlierDose(daysAgo(10));

  await tap('Start vaccination');
  await scan(packOf(hepatitisB));

  expect(await text('Blocked: Too soon after dose 1')).toBeOnTheScreen();
});

test('its author can correct an earlier dose', async () => {
  const visit = await waitingPatient();
  await openPatient(visit);
  await addEarlierDose(daysAgo(10));

  await tap(hepatitisB.name);
  await pickDate('Date', daysAgo(30));
  await tap('Save');

  await text('History');
  expect(
    await storedWhere(`patients/${visit.patient.id}/history`, 'source', 'handbook'),
  ).toMatchObject([{ date: daysAgo(30) }]);
});

test('its author can remove an earlier dose', async () => {
  await openPatient(await waitingPatient());
  await addEarlierDose(daysAgo(10));

  await tap(hepatitisB.name, 'Remove this dose', 'Remove');

  expect(await text('No doses recorded')).toBeOnTheScreen();
});

test("a patient's wrong report stops counting once it is set aside", async () => {
  const visit = await waitingPatient();
  await createEarlierDose(visit.patient, {
    productId: hepatitisB.id,
    date: daysAgo(3),
    source: 'patient',
  });
  await openPatient(visit);

  await tap(hepatitisB.name);
  await fill('Reason', 'Not in the handbook');
  await tap('Set aside');
  await text(/Set aside: Not in the handbook/);
  await tap('Start vaccination');
  await scan(packOf(hepatitisB));

  expect(await text('The rule check found nothing')).toBeOnTheScreen();
});
