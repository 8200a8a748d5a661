import { createClinic } from '../../dev/fixtures/clinic';
import { headlessPhone } from '../../dev/fixtures/headlessPhone';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, createRecord, daysAgo } from '../../dev/fixtures/visit';
import { fill, find, gone, launch, launchAs, scan, signIn, tap, text } from '../support/app';
import { aLot, recall } from '../support/notices';
import { eventually, recordsOf, stored } from '../support/server';
import { openPatient, packOf, startVaccination, waitingPatient } from '../support/stories';
import { TWENTY_DAY_VACCINE } from '../support/testCatalog';
import type { Visit } from '../../dev/fixtures/visit';

async function saveOffline(visit: Visit, code: string) {
  const phone = await startVaccination(visit);
  phone.network.setState({ cut: true });
  await scan(code);
  await tap('Save');
  await text('Pending sync');
  return phone;
}

test('an unsent 5-in-1 blocks Hib for the same child', async () => {
  await saveOffline(await waitingPatient(), packOf(PRODUCTS.fiveInOne));

  await tap('Next vaccine');
  await scan(packOf(PRODUCTS.hib));

  expect(await text('Blocked: Already given that day')).toBeOnTheScreen();
});

test('after a restart offline, a patient who was never opened is checked against history and recalls', async () => {
  const lot = aLot();
  const visit = await waitingPatient();
  const dose = await createEarlierDose(visit.patient, {
    productId: TWENTY_DAY_VACCINE.id,
    date: daysAgo(10),
  });
  await recall(TWENTY_DAY_VACCINE, lot);
  const phone = await launchAs(visit.clinic.nurse);
  await find('Open patient');
  await eventually(() => expect([...phone.disk.values()].join()).toContain(dose.id));
  await eventually(() => expect([...phone.disk.values()].join()).toContain('allergies'));

  phone.network.setState({ cut: true });
  launch(phone);
  await tap('Open patient', 'Start vaccination');
  await scan(packOf(TWENTY_DAY_VACCINE, lot));

  expect(await text('Blocked: Too soon after dose 1')).toBeOnTheScreen();
  expect(await text('Blocked: The lot is recalled')).toBeOnTheScreen();
  expect(await text(/^Histories, rules and recalls are from/)).toBeOnTheScreen();
});

test('a history that had not loaded when the network dropped gives a warning', async () => {
  const visit = await waitingPatient();
  const phone = headlessPhone();
  const database = phone.services.database.ofClinic(visit.clinic.id);
  const neverAnswers = () => () => undefined;
  phone.services.database.ofClinic = () => ({ ...database, history: () => neverAnswers });
  await launchAs(visit.clinic.nurse, phone);
  await find('Open patient');

  phone.network.setState({ cut: true });
  await tap('Open patient', 'Start vaccination');
  await scan(packOf(PRODUCTS.hepatitisB));

  expect(await text('Warning: The history is not loaded')).toBeOnTheScreen();
});

test('a change of status waits in the queue through a restart', async () => {
  const visit = await waitingPatient();
  const phone = await openPatient(visit);
  phone.network.setState({ cut: true });
  await tap('Cancel check-in', 'Cancel it');
  await find('Reception QR');

  launch(phone);
  phone.network.setState({ cut: false });

  await eventually(async () =>
    expect(await stored(`checkins/${visit.checkin.id}`)).toMatchObject({ status: 'cancelled' }),
  );
});

test('the same dose from another phone is shown beside the unsent one, which can be discarded', async () => {
  const visit = await waitingPatient();
  const { network } = await saveOffline(visit, packOf(PRODUCTS.hepatitisB, 'MINE1'));
  await createRecord(visit, { lot: 'THEIRS1' });

  network.setState({ cut: false });
  await tap('Resolve');
  expect(await text('MINE1')).toBeOnTheScreen();
  expect(await text('THEIRS1')).toBeOnTheScreen();

  await tap('Discard this record', 'Discard');
  await find('Reception QR');
  await gone(/needs your decision/);
  expect(await recordsOf(visit)).toMatchObject([{ lot: 'THEIRS1' }]);
});

test('a dose whose lot was recalled before it synced can be kept, and brings the notice', async () => {
  const lot = aLot();
  const visit = await waitingPatient();
  const { network } = await saveOffline(visit, packOf(PRODUCTS.hepatitisB, lot));
  await tap('Back to Today');
  await recall(PRODUCTS.hepatitisB, lot);

  network.setState({ cut: false });
  await tap('1 record needs your decision');
  await text('Blocked: The lot is recalled');
  await tap('Keep: the dose was given');
  await fill('Reason', 'Given before the recall');
  await tap('Keep record');

  expect(await text('Recall: 1 of your records matches')).toBeOnTheScreen();
  expect(await recordsOf(visit)).toMatchObject([
    { kept: { reason: 'Given before the recall' }, findings: [{ kind: 'recalled' }] },
  ]);
});

describe('a nurse signs out of a shared phone with an unsent record', () => {
  async function leavePhone(visit: Visit) {
    const phone = await saveOffline(visit, packOf(PRODUCTS.hepatitisB));
    await tap('Back to Today', 'Settings', 'Sign out');
    await text(/^1 unsent record stays on this phone/);
    await tap('Yes, sign out');
    await find('Sign in');
    phone.network.setState({ cut: false });
    return phone;
  }

  test("another clinic's nurse sees nothing of it", async () => {
    const { disk } = await leavePhone(await waitingPatient());

    await signIn((await createClinic()).nurse);
    await text('No patients have checked in yet.');
    await tap('Records');

    expect(await text('No records yet')).toBeOnTheScreen();
    expect([...disk.values()].join()).not.toContain('Hana');
  });

  test('a colleague who signs in uploads it', async () => {
    const visit = await waitingPatient();
    const { nurse, admin } = visit.clinic;
    await leavePhone(visit);

    await signIn(admin);

    await eventually(async () =>
      expect(await recordsOf(visit)).toMatchObject([{ createdBy: nurse.id, uploadedBy: admin.id }]),
    );
  });
});
