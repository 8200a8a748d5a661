import { startEhr } from '../../dev/ehr/startEhr';
import { createClinic } from '../../dev/fixtures/clinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createVisit } from '../../dev/fixtures/visit';
import { scan, tap, text } from '../support/app';
import { packOf, startVaccination } from '../support/stories';

const started = startEhr();
afterAll(async () => (await started).close());

test('a transfer fails while the EHR is unreachable, and Retry sends it once it is back', async () => {
  const ehr = await started;
  const clinic = await createClinic({ ehrEndpoint: ehr.endpoint });
  await startVaccination(await createVisit(clinic));
  await scan(packOf(PRODUCTS.hepatitisB, 'Y140L'));
  await tap('Save');

  ehr.setDown(true);
  await tap('Send to EHR');
  expect(await text('Failed')).toBeOnTheScreen();
  expect(await text('The EHR could not be reached.')).toBeOnTheScreen();

  ehr.setDown(false);
  await tap('Retry');
  expect(await text('Sent')).toBeOnTheScreen();
  expect(await ehr.immunizations()).toMatchObject([{ lotNumber: 'Y140L' }]);
});
