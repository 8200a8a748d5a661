import { screen, within } from '@testing-library/react-native';
import { createClinic } from '../../dev/fixtures/clinic';
import { goBack, launchAs, tap } from '../support/app';
import { photographReceptionCode } from '../support/receptionCode';
import { parentWithChild } from '../support/stories';

test('a patient who scans the code on the screen is listed as waiting', async () => {
  const clinic = await createClinic();
  const { app, child } = await parentWithChild();
  await launchAs(clinic.nurse);
  await tap('Reception QR');
  const token = await photographReceptionCode();
  await goBack();

  await app.checkIn(token, child.id);

  const row = await screen.findByRole('button', { name: 'Mori Hana' }, { timeout: 5000 });
  expect(within(row).getByText('Waiting')).toBeOnTheScreen();
});
