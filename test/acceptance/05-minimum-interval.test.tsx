import { createEarlierDose, daysAgo } from '../../dev/fixtures/visit';
import { find, scan, text } from '../support/app';
import { packOf, startVaccination, waitingPatient } from '../support/stories';
import { TWENTY_DAY_VACCINE } from '../support/testCatalog';

test('ten days after dose 1, a rule of twenty days blocks the dose and turns Save off', async () => {
  const visit = await waitingPatient();
  await createEarlierDose(visit.patient, { productId: TWENTY_DAY_VACCINE.id, date: daysAgo(10) });
  await startVaccination(visit);

  await scan(packOf(TWENTY_DAY_VACCINE));

  expect(await text('Blocked: Too soon after dose 1')).toBeOnTheScreen();
  expect(await text(/was 10 days earlier.*needs 20 days\. It can be given from/)).toBeOnTheScreen();
  expect(await find('Save')).toBeDisabled();
});
