import { screen, within } from '@testing-library/react-native';
import { startEhr } from '../../dev/ehr/startEhr';
import { signInAs } from '../../dev/fixtures/client';
import { createClinic } from '../../dev/fixtures/clinic';
import { headlessPhone } from '../../dev/fixtures/headlessPhone';
import { RULE_VERSION } from '../../dev/fixtures/products';
import { fill, find, launch, launchAs, tap, text } from '../support/app';
import { stored } from '../support/server';
import { waitingPatient } from '../support/stories';

test('staff who are not administrators get the short Settings, with the rule version', async () => {
  await launchAs((await createClinic()).nurse);

  await tap('Settings');

  expect(await text(new RegExp(`^${RULE_VERSION}, in force since`))).toBeOnTheScreen();
  expect(screen.queryByText(/Display period|EHR link|^Staff$/)).toBeNull();
});

test('a colleague joins with the code that the administrator mails', async () => {
  const clinic = await createClinic();
  const { did } = await launchAs(clinic.admin);
  await tap('Settings', 'Staff', 'Invite a colleague');
  await fill('E-mail', `new.${clinic.nurse.email}`);
  await tap('Create invitation', 'Send by e-mail');
  const code = /^\w{4}-\w{4}-\w{4}$/m.exec(did.shared.join())?.[0] ?? '';

  launch();
  await tap('I have an invitation code');
  await fill('Invitation code', code.toLowerCase());
  await fill('Your name', 'Kudo Mio');
  await fill('New password', 'a long new password');
  await tap('Join', 'Settings');

  expect(await text('Kudo Mio')).toBeOnTheScreen();
  expect(await text('Doctor or nurse Sakura Family Clinic')).toBeOnTheScreen();
});

test('an administrator disables a colleague', async () => {
  const clinic = await createClinic();
  await launchAs(clinic.admin);

  await tap('Settings', 'Staff', 'Abe Yui', 'Disable account', 'Save');

  expect(within(await find('Disabled')).getByText('Abe Yui')).toBeOnTheScreen();
});

test('the last administrator cannot disable themselves', async () => {
  await launchAs((await createClinic()).admin);

  await tap('Settings', 'Staff', 'Sato Kenji', 'Disable account', 'Save');

  expect(await text(/^A clinic needs one active administrator/)).toBeOnTheScreen();
});

test('a promoted nurse can use the new role without signing in again', async () => {
  const clinic = await createClinic();
  await launchAs(clinic.nurse);
  await tap('Settings');

  await (
    await signInAs(clinic.admin)
  ).call('updateStaff', { staffId: clinic.nurse.id, role: 'admin', active: true });
  await tap('Display period');
  await fill('Display period in days', '１４');
  await tap('Save');

  expect(await text('14 days')).toBeOnTheScreen();
});

test("the EHR's key goes to the server, and only its reference comes back", async () => {
  const clinic = await createClinic();
  await launchAs(clinic.admin);
  const ehr = await startEhr();

  await tap('Settings', 'EHR link');
  await fill('EHR endpoint URL', ehr.endpoint);
  await fill('Key reference', 'main');
  await fill('Key', 'very-secret');
  await tap('Save');

  await text(ehr.endpoint).finally(() => ehr.close());
  const institution = await stored(`institutions/${clinic.id}`);
  expect(institution).toMatchObject({ ehrKeyRef: 'main' });
  expect(JSON.stringify(institution)).not.toContain('very-secret');
});

test('a phone set to Japanese gets Japanese words and dates', async () => {
  const visit = await waitingPatient({
    familyName: '森',
    givenName: '花',
    birthDate: '2020-10-02',
  });

  await launchAs(visit.clinic.nurse, headlessPhone('ja'));
  await tap('患者を開く');

  expect(await text('森 花')).toBeOnTheScreen();
  expect(await text(/^2020年10月2日生 · \d+歳 · 女性$/)).toBeOnTheScreen();
});
