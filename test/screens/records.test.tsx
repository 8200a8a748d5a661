import { screen } from '@testing-library/react-native';
import { createClinic } from '../../dev/fixtures/clinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createRecord, createVisit, daysAgo } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import { fill, find, goBack, gone, launchAs, tap, text } from '../support/app';
import { aLot, recall } from '../support/notices';
import { recordsOf } from '../support/server';
import { waitingPatient } from '../support/stories';

async function openRecord(account: { email: string }) {
  await launchAs(account);
  await tap('Records', 'Mori Hana');
}

describe('a search among the records', () => {
  let nurse: { email: string };

  beforeAll(async () => {
    const clinic = await createClinic();
    const old = await createVisit(clinic, {}, { at: Date.now() - 3 * DAY_MS });
    await createRecord(old, {
      productId: PRODUCTS.rotavirus.id,
      lot: 'RT-031',
      ehrState: 'failed',
    });
    const other = await createVisit(clinic, { familyName: 'Ito', givenName: 'Aoi' });
    await Promise.all(Array.from({ length: 26 }, () => createRecord(other, { status: 'voided' })));
    nurse = clinic.nurse;
  });

  test.each([
    ['patient', 'hana'],
    ['product', 'rotarix'],
    ['lot', 'ｒｔ０３１'],
    ['date', daysAgo(3).replaceAll('-', '/')],
  ])('finds one beyond the first page by %s', async (_kind, typed) => {
    await launchAs(nurse);
    await tap('Records');

    await fill('Patient, product, lot or date', typed);

    expect(await find('Mori Hana')).toBeOnTheScreen();
    await gone('Ito Aoi');
  });

  test('can be narrowed to failed transfers', async () => {
    await launchAs(nurse);

    await tap('Records', 'Failed');

    expect(await find('Mori Hana')).toBeOnTheScreen();
    await gone('Ito Aoi');
  });
});

test('an edit shows who changed what and why', async () => {
  const visit = await waitingPatient();
  await createRecord(visit, { lot: 'Y140L' });
  await openRecord(visit.clinic.admin);

  await tap('Edit');
  await fill('Lot', 'Y141L');
  await fill('Reason for the change', 'Misread the label');
  await tap('Save');

  expect(await text('Edited by Sato Kenji')).toBeOnTheScreen();
  expect(await text(/Lot: Y140L → Y141L Reason: Misread the label/)).toBeOnTheScreen();
});

test('a lot can be corrected to a recalled one, so that the recall finds it', async () => {
  const lot = aLot();
  const visit = await waitingPatient();
  await createRecord(visit);
  await recall(PRODUCTS.hepatitisB, lot);
  await openRecord(visit.clinic.nurse);

  await tap('Edit');
  await fill('Lot', lot);
  await fill('Reason for the change', 'Misread the label');
  await tap('Save');
  await text('Edited by Abe Yui');
  await goBack();

  expect(await find('Notices, 1 unread')).toBeOnTheScreen();
});

test('a record is voided with a reason', async () => {
  const visit = await waitingPatient();
  await createRecord(visit);
  await openRecord(visit.clinic.nurse);

  await tap('Void', 'Void record');
  await text('Enter a reason');
  await fill('Reason', 'Wrong patient');
  await tap('Void record');

  await text('Voided by Abe Yui');
  expect(await recordsOf(visit)).toMatchObject([{ status: 'voided', voidReason: 'Wrong patient' }]);
});

test("a colleague's record is read-only", async () => {
  const visit = await waitingPatient();
  await createRecord(visit, { createdBy: visit.clinic.admin.id });

  await openRecord(visit.clinic.nurse);

  expect(await text(/^Only its author or an administrator/)).toBeOnTheScreen();
});

test('a record of eight days ago is read-only', async () => {
  const visit = await waitingPatient();
  await createRecord(visit, { createdAt: Date.now() - 8 * DAY_MS });

  await openRecord(visit.clinic.admin);

  expect(await text(/^A record can be changed for 7 days/)).toBeOnTheScreen();
});

test("another clinic's administrator sees the dose in the history, and cannot open it", async () => {
  const elsewhere = await createVisit(await createClinic(), {}, { at: Date.now() - 2 * DAY_MS });
  await createRecord(elsewhere);
  const { clinic } = await createVisit(await createClinic(), elsewhere.patient);

  await launchAs(clinic.admin);
  await tap('Open patient');

  expect(await text(/Another clinic$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Another clinic/ })).toBeNull();
});

test('the record of a patient who is no longer seen does not tell their age through a finding', async () => {
  const visit = await createVisit(await createClinic(), {}, { at: Date.now() - 200 * DAY_MS });
  const late = { severity: 'warn', maxAge: { years: 1 }, lastDay: '2020-03-16' } as const;
  await createRecord(visit, {
    findings: [{ ...late, kind: 'too-old', antigens: ['hepatitis-b'] }],
  });
  await launchAs(visit.clinic.nurse);

  await tap('Records', /^Record \w{4}-/);

  expect(await text('Warning: Past the age limit')).toBeOnTheScreen();
  expect(screen.queryByText(/2020/)).toBeNull();
});
