import { screen } from '@testing-library/react-native';
import { createClinic } from '../../dev/fixtures/clinic';
import { headlessPhone } from '../../dev/fixtures/headlessPhone';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createRecord, createVisit } from '../../dev/fixtures/visit';
import { withdrawNotice } from '../../functions/src/notices/withdrawNotice';
import { DAY_MS } from '../../src/domain/day';
import { goBack, launchAs, scan, tap, text } from '../support/app';
import { aLot, createClinicWithDose, recall } from '../support/notices';
import { storedWhere } from '../support/server';
import { packOf, parentWithChild, startVaccination, waitingPatient } from '../support/stories';

/** A clinic that gave a dose 200 days ago, whose lot is now recalled. */
async function openRecall() {
  const lot = aLot();
  const { child } = await parentWithChild();
  const visit = await createVisit(await createClinic(), child, { at: Date.now() - 200 * DAY_MS });
  const record = await createRecord(visit, { lot });
  const notice = await recall(PRODUCTS.hepatitisB, lot);
  await launchAs(visit.clinic.nurse);
  await tap('Recall: 1 of your records matches');
  return { notice, record, child };
}

test('a record of a patient who is no longer seen is listed by its reference', async () => {
  const { record } = await openRecall();

  expect(await text(new RegExp(`^Record ${record.id.slice(0, 4)}-`, 'i'))).toBeOnTheScreen();
  expect(await text(/Name no longer shown/)).toBeOnTheScreen();
});

test('following a record up moves the progress', async () => {
  await openRecall();
  await text('0 of 1 followed up');

  await tap('To contact', 'Contacted');

  expect(await text('1 of 1 followed up')).toBeOnTheScreen();
});

test('"Tell patients" opens the notice to the patient’s account', async () => {
  const { notice, child } = await openRecall();

  await tap('Tell patients', 'Tell them');

  await text(/Told in the app/);
  expect(await storedWhere('recallFollowUps', 'toldUid', child.ownerUid)).toMatchObject([
    { noticeId: notice.id },
  ]);
});

test('marking a recall read takes the banner off Today and the badge off the tab', async () => {
  await openRecall();

  await tap('Mark as read');
  await text(/^Marked read/);
  await goBack();

  expect(await screen.findByLabelText('Notices')).toBeOnTheScreen();
  expect(screen.queryByText(/^Recall:/)).toBeNull();
});

test('a withdrawn notice says so', async () => {
  const { notice } = await openRecall();

  await withdrawNotice(notice.id);

  expect(await text(/^This notice was withdrawn/)).toBeOnTheScreen();
});

test('a notice loads without push', async () => {
  const { clinic, record } = await createClinicWithDose();
  await recall(PRODUCTS.hepatitisB, record.lot, 'safety');
  const phone = headlessPhone();
  phone.services.push.register = () => Promise.resolve(null);
  await launchAs(clinic.nurse, phone);

  await tap('Notices, 1 unread');

  expect(await text('Made-up recall')).toBeOnTheScreen();
});

test('a safety notice blocks nothing', async () => {
  const lot = aLot();
  const visit = await waitingPatient();
  await createRecord(await createVisit(visit.clinic, { familyName: 'Ito' }), { lot });
  await recall(PRODUCTS.hepatitisB, lot, 'safety');
  await startVaccination(visit);

  await scan(packOf(PRODUCTS.hepatitisB, lot));

  expect(await text('The rule check found nothing')).toBeOnTheScreen();
});

test('the banner of a recall with over a page of records does not understate them', async () => {
  const lot = aLot();
  const visit = await waitingPatient();
  for (let count = 0; count < 26; count += 1) await createRecord(visit, { lot });
  await recall(PRODUCTS.hepatitisB, lot);

  await launchAs(visit.clinic.nurse);

  expect(await text('Recall: 25 or more of your records match')).toBeOnTheScreen();
});
