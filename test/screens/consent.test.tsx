import { screen } from '@testing-library/react-native';
import { createClinic } from '../../dev/fixtures/clinic';
import { headlessPhone } from '../../dev/fixtures/headlessPhone';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, createVisit, daysAgo } from '../../dev/fixtures/visit';
import { db } from '../../functions/src/firebase';
import { consentId } from '../../src/domain/consent';
import { DAY_MS } from '../../src/domain/day';
import { find, launchAs, scan, tap, text } from '../support/app';
import { eventually } from '../support/server';
import {
  openPatient,
  packOf,
  parentWithChild,
  startVaccination,
  waitingPatient,
} from '../support/stories';

async function linkedVisit() {
  const { app, child } = await parentWithChild();
  const visit = await createVisit(await createClinic(), child);
  return { app, visit, revoke: () => app.revoke(consentId(visit.clinic.id, child.id)) };
}

test('an open form turns to "Access removed by patient", and the patient leaves the cache', async () => {
  const { visit, revoke } = await linkedVisit();
  const dose = await createEarlierDose(visit.patient, {
    productId: PRODUCTS.rotavirus.id,
    date: daysAgo(30),
  });
  const { disk } = await startVaccination(visit);
  await scan(packOf(PRODUCTS.hepatitisB));
  await find('Save');

  await revoke();

  expect(await text('Access removed by patient')).toBeOnTheScreen();
  expect(screen.queryByText(/Hana/, { includeHiddenElements: true })).toBeNull();
  await eventually(() =>
    expect([...disk.values()].join()).not.toMatch(new RegExp(`Hana|${dose.id}`)),
  );
});

test.each([
  ['at once', false],
  ['also after the app has been in the background', true],
])('a patient who arrived with the app open is removed %s', async (_when, wasAway) => {
  const clinic = await createClinic();
  const { app, child } = await parentWithChild();
  const { hardware } = await launchAs(clinic.nurse);
  await text('No patients have checked in yet.');
  await app.checkIn(clinic.token.token, child.id);
  await tap('Open patient');
  hardware.setState({ inForeground: !wasAway });
  hardware.setState({ inForeground: true });

  await app.revoke(consentId(clinic.id, child.id));

  expect(await text('Access removed by patient')).toBeOnTheScreen();
});

test('a new scan after a revocation shows the patient again', async () => {
  const { app, visit, revoke } = await linkedVisit();
  await openPatient(visit);
  await revoke();
  await text('Access removed by patient');

  await app.checkIn(visit.clinic.token.token, visit.patient.id);

  expect(await text('No allergies reported')).toBeOnTheScreen();
});

test('a changed allergy and name reach the open screen', async () => {
  const { app, visit } = await linkedVisit();
  await openPatient(visit);

  await app.changeProfile(visit.patient.id, { allergies: ['egg', 'latex'], familyName: 'Hayashi' });

  expect(await text('Allergies: egg, latex')).toBeOnTheScreen();
  expect(await text('Hayashi Hana')).toBeOnTheScreen();
});

test('a longer period brings an older check-in back at once', async () => {
  const clinic = await createClinic({ displayPeriodDays: 7 });
  await createVisit(clinic, {}, { at: Date.now() - 8 * DAY_MS });
  await launchAs(clinic.nurse);
  await text('No patients have checked in yet.');

  await db.doc(`institutions/${clinic.id}`).update({ displayPeriodDays: 30 });

  expect(await text('Mori Hana')).toBeOnTheScreen();
});

test('a phone that stays offline drops a patient when the period ends', async () => {
  const phone = await openPatient(await createVisit(await createClinic({ displayPeriodDays: 1 })));
  phone.network.setState({ cut: true });

  phone.hardware.setState({ inForeground: false });
  phone.hardware.setState({ inForeground: true, clockAheadMs: DAY_MS });

  expect(await text('Outside the display period')).toBeOnTheScreen();
  await eventually(() => expect([...phone.disk.values()].join()).not.toContain('Hana'));
});

test.each([-3, 3])('a phone whose clock is %i days off still lists today', async (days) => {
  const visit = await waitingPatient();
  const phone = headlessPhone();
  phone.hardware.setState({ clockAheadMs: days * DAY_MS });

  await launchAs(visit.clinic.nurse, phone);

  expect(await text('1 waiting')).toBeOnTheScreen();
});
