import type { HeadlessPhone } from '../../dev/fixtures/headlessPhone';
import { openSession, type Session } from '../../src/data/stores/session';

const running = new Map<HeadlessPhone, Session>();

/** Starts the app's data layer on a phone, ending the one that was running there. */
export function startSession(phone: HeadlessPhone): Session {
  running.get(phone)?.close();
  const session = openSession(phone.services);
  running.set(phone, session);
  return session;
}

afterEach(() => {
  const errors = [...running.keys()].flatMap(({ did }) => did.errors);
  running.forEach((session) => session.close());
  running.clear();
  expect(errors).toEqual([]);
});
