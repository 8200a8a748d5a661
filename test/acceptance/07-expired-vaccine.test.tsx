import { PRODUCTS } from '../../dev/fixtures/products';
import { daysAgo } from '../../dev/fixtures/visit';
import { find, scan, text } from '../support/app';
import { packOf, startVaccination, waitingPatient } from '../support/stories';

test('a vaccine that expired yesterday is blocked', async () => {
  await startVaccination(await waitingPatient());

  await scan(packOf(PRODUCTS.hepatitisB, 'Y097K', daysAgo(1)));

  expect(await text('Blocked: The vaccine has expired')).toBeOnTheScreen();
  expect(await find('Save')).toBeDisabled();
});
