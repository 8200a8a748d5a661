import { headlessPhone } from '../../dev/fixtures/headlessPhone';
import { createEarlierDose, daysAgo } from '../../dev/fixtures/visit';
import { launchAs, scan, tap, text } from '../support/app';
import { packOf, waitingPatient } from '../support/stories';
import { TWENTY_DAY_RULES, TWENTY_DAY_VACCINE } from '../support/testCatalog';
import type { Watcher } from '../../src/data/services/watch';
import type { RuleSet } from '../../src/domain/rules/ruleSet';

// Tests share the published catalog, so the versions are handed to this phone's listener alone.
test('an open form checks again when a new version of the rules arrives', async () => {
  const visit = await waitingPatient();
  await createEarlierDose(visit.patient, { productId: TWENTY_DAY_VACCINE.id, date: daysAgo(10) });
  const old: RuleSet = { version: 'old', effectiveFrom: '2026-01-01', rules: [] };
  const phone = headlessPhone();
  let listener: Watcher<RuleSet[]> | undefined;
  const database = phone.services.database.ofClinic(visit.clinic.id);
  phone.services.database.ofClinic = () => database;
  database.ruleSets = () => (watcher) => {
    listener = watcher;
    watcher.next([old]);
    return () => undefined;
  };
  await launchAs(visit.clinic.nurse, phone);
  await tap('Open patient', 'Start vaccination');
  await scan(packOf(TWENTY_DAY_VACCINE));
  await text('Warning: No rule available');

  listener?.next([old, { version: 'new', effectiveFrom: daysAgo(0), rules: TWENTY_DAY_RULES }]);

  expect(await text('Blocked: Too soon after dose 1')).toBeOnTheScreen();
});
