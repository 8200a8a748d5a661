import { headlessPhone, type HeadlessPhone } from '../../dev/fixtures/headlessPhone';
import { openedClinic } from '../../dev/fixtures/openedClinic';
import { PASSWORD } from '../../dev/logins';
import type { Clinic } from '../../src/data/stores/clinic';
import { openSession, type Session } from '../../src/data/stores/session';

const running = new Map<HeadlessPhone, Session>();

/** Starts the app's data layer on a phone, ending the one that was running there. */
export function startSession(phone: HeadlessPhone): Session {
  running.get(phone)?.close();
  const session = openSession(phone.services);
  running.set(phone, session);
  return session;
}

/** A nurse's phone that signed in and then lost its network. */
export async function offlinePhone(clinic: {
  nurse: { email: string };
}): Promise<{ phone: HeadlessPhone; stores: Clinic }> {
  const phone = headlessPhone();
  await phone.services.accounts.signIn({ email: clinic.nurse.email, password: PASSWORD });
  const stores = await openedClinic(startSession(phone));
  phone.network.setState({ cut: true });
  return { phone, stores };
}

afterEach(() => {
  const errors = [...running.keys()].flatMap(({ did }) => did.errors);
  running.forEach((session) => session.close());
  running.clear();
  expect(errors).toEqual([]);
});
