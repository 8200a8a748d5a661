import { screen } from '@testing-library/react-native';
import { createClinic } from '../../dev/fixtures/clinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createEarlierDose, daysAgo } from '../../dev/fixtures/visit';
import { consentId } from '../../src/domain/consent';
import { launchAs, tap } from '../support/app';
import { parentWithChild } from '../support/stories';

test('a patient who has revoked consent opens as "Access removed by patient", with no history', async () => {
  const clinic = await createClinic();
  const { app, child } = await parentWithChild();
  await createEarlierDose(child, { productId: PRODUCTS.hepatitisB.id, date: daysAgo(30) });
  await app.checkIn(clinic.token.token, child.id);
  await app.revoke(consentId(clinic.id, child.id));
  await launchAs(clinic.nurse);

  await tap('Access removed by patient');

  expect(
    await screen.findByRole('heading', { name: 'Access removed by patient' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Mori|Bimmugen|History|Start vaccination/)).toBeNull();
});
