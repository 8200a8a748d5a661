import { PRODUCTS } from '../../dev/fixtures/products';
import { scan, text } from '../support/app';
import { startVaccination, waitingPatient } from '../support/stories';

test('scanning (01)(17)(10) fills the form with the product, lot and expiry', async () => {
  await startVaccination(await waitingPatient());

  await scan(`01${PRODUCTS.hepatitisB.gtin}1739031510Y402`);

  expect(await text(PRODUCTS.hepatitisB.name)).toBeOnTheScreen();
  expect(await text('Lot Y402 · expires 15 Mar 2039')).toBeOnTheScreen();
});
