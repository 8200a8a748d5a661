import { within } from '@testing-library/react-native';
import { createRecord } from '../../dev/fixtures/visit';
import { find, launchAs, text } from '../support/app';
import { recall } from '../support/notices';
import { eventually, storedWhere } from '../support/server';
import { waitingPatient } from '../support/stories';
import { TWENTY_DAY_VACCINE } from '../support/testCatalog';

test('a recall of lot A1 reaches the clinic that used it, with its record, and no other', async () => {
  const productId = TWENTY_DAY_VACCINE.id;
  const visit = await waitingPatient();
  const elsewhere = await waitingPatient();
  await createRecord(visit, { productId, lot: 'A1' });
  await createRecord(elsewhere, { productId, lot: 'A2' });
  const { push } = await launchAs(visit.clinic.nurse);
  await eventually(async () =>
    expect(await storedWhere('pushTokens', 'uid', visit.clinic.nurse.id)).toHaveLength(1),
  );

  const notice = await recall(TWENTY_DAY_VACCINE, 'A1');

  const noticePushes = () =>
    push.tray.getState().pushes.filter(({ data }) => data.kind === 'notice');
  await eventually(() => expect(noticePushes()).toMatchObject([{ data: { noticeId: notice.id } }]));
  noticePushes().forEach(push.tap);
  expect(await text('Matching records')).toBeOnTheScreen();
  expect(within(await find('Mori Hana')).getByText(/^Lot A1/)).toBeOnTheScreen();
  expect(await storedWhere('noticeDeliveries', 'institutionId', elsewhere.clinic.id)).toEqual([]);
});
