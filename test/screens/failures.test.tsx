import { PRODUCTS } from '../../dev/fixtures/products';
import { createRecord, type Visit } from '../../dev/fixtures/visit';
import type { ClinicDatabase } from '../../src/data/services/database';
import type { Watch } from '../../src/data/services/watch';
import { Refusal } from '../../src/domain/refusal';
import { fill, find, launch, launchAs, scan, tap, text } from '../support/app';
import { eventually } from '../support/server';
import { packOf, waitingPatient } from '../support/stories';

function refused<T>(): Watch<T> {
  return ({ error }) => {
    const timer = setTimeout(() => error(new Refusal('not-allowed')));
    return () => clearTimeout(timer);
  };
}

/** Starts the app once, so that its cache fills, and again with some queries refused. */
async function relaunchWith({ clinic }: Visit, queries: Partial<ClinicDatabase>) {
  const phone = await launchAs(clinic.nurse);
  await find('Open patient');
  await eventually(() =>
    expect([...phone.disk.keys()]).toEqual(
      expect.arrayContaining([`cache/${clinic.id}/records`, `cache/${clinic.id}/notices`]),
    ),
  );
  const database = phone.services.database.ofClinic(clinic.id);
  phone.services.database.ofClinic = () => ({ ...database, ...queries });
  launch(phone);
}

test("Today's cached check-ins are marked when the server refuses the list", async () => {
  await relaunchWith(await waitingPatient(), { checkins: refused });

  expect(await text('This list may be incomplete')).toBeOnTheScreen();
});

test.each([
  ['records', { records: refused }],
  ['names', { consentsByName: refused }],
])(
  'matches among the latest records are marked when the search of %s fails',
  async (_what, queries) => {
    const visit = await waitingPatient();
    await createRecord(visit);
    await relaunchWith(visit, queries);

    await tap('Records');
    await fill('Patient, product, lot or date', 'mori');

    expect(await text('This list may be incomplete')).toBeOnTheScreen();
  },
);

test('notices that cannot be loaded do not pass for "No notices"', async () => {
  await relaunchWith(await waitingPatient(), { deliveries: refused });

  await tap('Notices');

  expect(await text('This could not be loaded')).toBeOnTheScreen();
});

test('the form says when the recalls that it checks against cannot be refreshed', async () => {
  await relaunchWith(await waitingPatient(), { recalls: refused });

  await tap('Open patient', 'Start vaccination');
  await scan(packOf(PRODUCTS.hepatitisB));
  await find('Save');

  expect(await text('Rules and recalls may be out of date')).toBeOnTheScreen();
});
