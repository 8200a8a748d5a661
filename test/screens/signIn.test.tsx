import { createAccount, createClinic, createStaff } from '../../dev/fixtures/clinic';
import { db } from '../../functions/src/firebase';
import { fill, find, goBack, launch, launchAs, signIn, tap, text } from '../support/app';
import { eventually, storedWhere } from '../support/server';
import { openPatient, waitingPatient } from '../support/stories';

const EMPTY_TODAY = 'No patients have checked in yet.';

test('an address typed with capitals and spaces signs in', async () => {
  const { nurse } = await createClinic();
  launch();
  await signIn({ email: ` ${nurse.email.toUpperCase()} ` });
  expect(await text(EMPTY_TODAY)).toBeOnTheScreen();
});

test('a wrong password gives the reason', async () => {
  const account = await createAccount();
  launch();
  await signIn(account, 'not-the-password');
  expect(await text('The e-mail address or password is wrong.')).toBeOnTheScreen();
});

test('a server out of reach gives a retry message', async () => {
  launch().network.setState({ cut: true });
  await tap('Use a passkey');
  expect(await text(/Check the connection and try again/)).toBeOnTheScreen();
});

test('a password reset does not tell whether the address has an account', async () => {
  launch();
  await fill('E-mail', 'nobody@clinic.example');
  await tap('Forgot your password?', 'Send the link');
  expect(await text(/^If nobody@clinic.example has an account/)).toBeOnTheScreen();
});

test("a patient's account is turned away", async () => {
  await launchAs(await createAccount());
  expect(await text('Not a clinic account')).toBeOnTheScreen();
});

test('a disabled account sees "Account suspended" when it signs in', async () => {
  const former = await createStaff((await createClinic()).id, { active: false });
  launch();
  await signIn(former);
  expect(await text('Account suspended')).toBeOnTheScreen();
});

test('a suspension shuts an open app at once, and holds through a restart offline', async () => {
  const visit = await waitingPatient();
  const phone = await openPatient(visit);

  await db.doc(`staff/${visit.clinic.nurse.id}`).update({ active: false });
  await text('Account suspended');
  phone.network.setState({ cut: true });
  launch(phone);

  expect(await text('Account suspended')).toBeOnTheScreen();
  expect([...phone.disk.values()].join()).not.toContain('Hana');
});

test('signing out takes the phone off the push list', async () => {
  const { nurse } = await createClinic();
  await launchAs(nurse);
  await eventually(async () =>
    expect(await storedWhere('pushTokens', 'uid', nurse.id)).toHaveLength(1),
  );

  await tap('Settings', 'Sign out', 'Yes, sign out');

  await find('Sign in');
  expect(await storedWhere('pushTokens', 'uid', nurse.id)).toEqual([]);
});

describe('a passkey', () => {
  beforeEach(async () => {
    await launchAs((await createClinic()).nurse);
    await tap('Settings', 'Passkeys', 'Add a passkey');
    await text('Test phone');
  });

  async function signOutAndUseIt() {
    await goBack();
    await tap('Sign out', 'Yes, sign out', 'Use a passkey');
  }

  test('signs its owner in', async () => {
    await signOutAndUseIt();
    expect(await text(EMPTY_TODAY)).toBeOnTheScreen();
  });

  test('is refused once it has been removed', async () => {
    await tap('Remove Test phone', 'Remove');
    await text('No passkeys yet');
    await signOutAndUseIt();
    expect(await text(/^No valid passkey was found/)).toBeOnTheScreen();
  });
});
