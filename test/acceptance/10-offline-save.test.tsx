import { PRODUCTS } from '../../dev/fixtures/products';
import { gone, scan, tap, text } from '../support/app';
import { recordsOf } from '../support/server';
import { packOf, startVaccination, waitingPatient } from '../support/stories';

test('a record saved offline shows "Pending sync", and is uploaded once on reconnect', async () => {
  const visit = await waitingPatient();
  const { network } = await startVaccination(visit);
  network.setState({ cut: true });

  await scan(packOf(PRODUCTS.hepatitisB));
  await tap('Save');
  expect(await text('Pending sync')).toBeOnTheScreen();
  expect(await recordsOf(visit)).toHaveLength(0);

  network.setState({ cut: false });
  await gone('Pending sync');
  expect(await recordsOf(visit)).toHaveLength(1);
});
