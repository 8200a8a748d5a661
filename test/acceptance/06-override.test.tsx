import { RULE_VERSION } from '../../dev/fixtures/products';
import { fill, scan, tap, text } from '../support/app';
import { recordsOf } from '../support/server';
import { packOf, startVaccination, waitingPatient } from '../support/stories';
import { UNRULED_VACCINE } from '../support/testCatalog';

test('a warning asks for a reason, and the record stores it', async () => {
  const visit = await waitingPatient();
  await startVaccination(visit);
  await scan(packOf(UNRULED_VACCINE));
  await text('Warning: No rule available');

  await tap('Save');
  expect(await text('Enter a reason to save despite the warning')).toBeOnTheScreen();
  expect(await recordsOf(visit)).toEqual([]);

  await fill('Override reason', 'Ordered by the doctor');
  await tap('Save');
  await text('Not sent');
  expect(await recordsOf(visit)).toMatchObject([
    {
      overrideReason: 'Ordered by the doctor',
      findings: [{ kind: 'no-rule' }],
      ruleVersion: RULE_VERSION,
    },
  ]);
});
