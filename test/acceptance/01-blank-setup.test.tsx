import { createStaff } from '../../dev/fixtures/clinic';
import { fill, launch, signIn, tap, text } from '../support/app';
import { photographReceptionCode } from '../support/receptionCode';

test('a new administrator completes setup, gets a reception code and finds Today empty', async () => {
  const admin = await createStaff(null, { role: 'admin' });
  launch();
  await signIn(admin);

  await fill('Institution name', 'Aoba Clinic');
  await fill('Medical institution code', '1310000033');
  await tap('Create institution');

  expect(await photographReceptionCode()).toMatch(/^[0-9a-f]{32}$/);
  await tap('Go to Today');
  expect(await text('No patients have checked in yet.')).toBeOnTheScreen();
});
