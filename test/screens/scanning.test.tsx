import { act, screen, userEvent } from '@testing-library/react-native';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createRecord, createVisit } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import { camera, fill, find, goBack, pickDate, scan, tap, text } from '../support/app';
import { recordsOf } from '../support/server';
import { packOf, startVaccination, waitingPatient } from '../support/stories';

test("a leaflet's QR code gets a hint, and scanning goes on", async () => {
  await startVaccination(await waitingPatient());

  await scan('https://leaflet.example/vaccine');
  expect(await text('That is not a vaccine barcode')).toBeOnTheScreen();

  await scan(packOf(PRODUCTS.hepatitisB));
  expect(await find('Save')).toBeEnabled();
});

test('a code that the camera repeats is taken once', async () => {
  const { did } = await startVaccination(await waitingPatient());
  const { onCode } = await camera();

  act(() => [1, 2, 3].forEach(() => onCode(packOf(PRODUCTS.hepatitisB))));

  await find('Save');
  expect(did.vibrations).toEqual(['success']);
});

test('the camera is off while the form lies over it', async () => {
  await startVaccination(await waitingPatient());

  await scan(packOf(PRODUCTS.hepatitisB));

  await find('Save');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('the torch can be switched on', async () => {
  await startVaccination(await waitingPatient());
  await tap('Torch');
  expect((await camera()).torch).toBe(true);
});

test("a carton's full code wins over the retail code beside it", async () => {
  await startVaccination(await waitingPatient());
  const { onCode } = await camera();

  act(() =>
    [PRODUCTS.hepatitisB.gtin.slice(1), packOf(PRODUCTS.hepatitisB, 'Y777')].forEach((code) =>
      onCode(code),
    ),
  );

  expect(await text(/^Lot Y777/)).toBeOnTheScreen();
});

test.each([
  ['Enter', { submitEditing: true, skipBlur: true }],
  ['Tab', { submitEditing: false, skipBlur: false }],
])('a scanner that types and ends with %s fills the form', async (_key, ending) => {
  await startVaccination(await waitingPatient());
  const field = await screen.findByLabelText('Or use a Bluetooth scanner');

  await userEvent.type(field, `01${PRODUCTS.hepatitisB.gtin}10Y402|17390315`, ending);

  expect(await text('Lot Y402 · expires 15 Mar 2039')).toBeOnTheScreen();
});

test("a denied camera offers the phone's settings and manual entry", async () => {
  const { did } = await startVaccination(await waitingPatient());
  (await camera()).onTrouble('denied');

  await tap('Open settings');

  expect(did.shared).toEqual(['settings']);
  expect(await find('Enter manually')).toBeOnTheScreen();
});

test('an expired pack after a good one replaces both lot and expiry', async () => {
  await startVaccination(await waitingPatient());
  await scan(packOf(PRODUCTS.hepatitisB, 'GOOD1'));
  await find('Save');

  await goBack();
  await scan(packOf(PRODUCTS.hepatitisB, 'OLD1', '2020-03-31'));

  expect(await text('Lot OLD1 · expires 31 Mar 2020')).toBeOnTheScreen();
  expect(await find('Save')).toBeDisabled();
});

test("another product's bare GTIN after a full code empties lot and expiry, and asks for them", async () => {
  await startVaccination(await waitingPatient());
  await scan(packOf(PRODUCTS.hepatitisB));
  await find('Save');

  await goBack();
  await scan(`01${PRODUCTS.fiveInOne.gtin}`);
  await tap('Save');

  expect(await find(`Product: ${PRODUCTS.fiveInOne.name}`)).toBeOnTheScreen();
  expect(await text(/^Enter the lot as printed/)).toBeOnTheScreen();
  expect(await text('Choose a date')).toBeOnTheScreen();
});

test("a GTIN alone offers the product's recent lots", async () => {
  const visit = await waitingPatient();
  const earlier = await createVisit(
    visit.clinic,
    { familyName: 'Ito' },
    { at: Date.now() - DAY_MS },
  );
  await createRecord(earlier, { lot: 'Y555', expiry: '2039-03-15' });
  await startVaccination(visit);

  await scan(`01${PRODUCTS.hepatitisB.gtin}`);
  await tap('Y555');

  expect(await find('Expiry: 15 Mar 2039')).toBeOnTheScreen();
});

test('an unknown GTIN opens the product search, and keeps the scanned lot and expiry', async () => {
  const visit = await waitingPatient();
  await startVaccination(visit);

  await scan('01095200000000971739031510U5521');
  await fill('Name, disease or maker', 'ｇｏｂｉｋ');
  await tap(PRODUCTS.fiveInOne.name, 'Save');

  await text('Not sent');
  expect(await recordsOf(visit)).toMatchObject([
    { productId: PRODUCTS.fiveInOne.id, lot: 'U5521', expiry: '2039-03-15' },
  ]);
});

test('a lot typed in full-width characters is stored as printed', async () => {
  const visit = await waitingPatient();
  await startVaccination(visit);

  await tap('Enter manually', PRODUCTS.hepatitisB.name);
  await fill('Lot', 'Ｘ０６６７ー２');
  await pickDate('Expiry', '2039-03-15');
  await tap('Save');

  await text('Not sent');
  expect(await recordsOf(visit)).toMatchObject([{ lot: 'X0667-2' }]);
});

test('a lot used today is one tap away, and is checked like any scan', async () => {
  const visit = await waitingPatient();
  await createRecord(visit);
  await startVaccination(visit);
  await text('Used today');

  await tap(PRODUCTS.hepatitisB.name);

  expect(await text('Blocked: Already given that day')).toBeOnTheScreen();
});
