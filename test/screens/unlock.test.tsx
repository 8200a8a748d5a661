import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/day';
import { fill, find, launch, launchAs, scan, tap } from '../support/app';
import { packOf, waitingPatient } from '../support/stories';
import { UNRULED_VACCINE } from '../support/testCatalog';
import type { HeadlessPhone } from '../../dev/fixtures/headlessPhone';

async function phoneWithUnlock() {
  const phone = await launchAs((await waitingPatient()).clinic.nurse);
  await find('Open patient');
  await tap('Settings', 'Unlock with a fingerprint');
  await waitFor(async () => expect(await find('Unlock with a fingerprint')).toBeChecked());
  await tap('Today');
  phone.hardware.setState({ finger: 'unknown' });
  return phone;
}

function stayAway({ hardware }: HeadlessPhone, minutes: number) {
  act(() => {
    hardware.setState({ inForeground: false });
    hardware.setState({ inForeground: true, clockAheadMs: minutes * MINUTE_MS });
  });
}

test('a restart is locked, and a fingerprint opens it offline', async () => {
  const phone = await phoneWithUnlock();
  phone.network.setState({ cut: true });

  launch(phone);
  await find('Unlock with a fingerprint');
  expect(screen.queryAllByText('Mori Hana')).toEqual([]);

  phone.hardware.setState({ finger: 'known' });
  await tap('Unlock with a fingerprint');
  expect(await find('Mori Hana')).toBeOnTheScreen();
});

test('five minutes away lock the app without losing an open form', async () => {
  const phone = await phoneWithUnlock();
  await tap('Open patient', 'Start vaccination');
  await scan(packOf(UNRULED_VACCINE));
  await fill('Override reason', 'Ordered by the doctor');

  stayAway(phone, 5);
  await find('Unlock with a fingerprint');
  phone.hardware.setState({ finger: 'known' });
  await tap('Unlock with a fingerprint');

  expect(await screen.findByDisplayValue('Ordered by the doctor')).toBeOnTheScreen();
});

test('four minutes away do not', async () => {
  stayAway(await phoneWithUnlock(), 4);
  expect(screen.queryByText('Vialmark is locked')).toBeNull();
});

test('with biometrics gone from the phone, the only way on is to sign in', async () => {
  const phone = await phoneWithUnlock();
  phone.hardware.setState({ finger: 'no-reader' });

  launch(phone);
  await tap('Sign in instead');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('patient data is covered in the app switcher', async () => {
  const { did } = await launchAs((await waitingPatient()).clinic.nurse);
  await find('Open patient');
  expect(did.covered).toBe(true);
});
