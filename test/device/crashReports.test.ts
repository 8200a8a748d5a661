import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../../src/data/device/crashReports';
import { Refusal } from '../../src/domain/refusal';

const mockSent: string[] = [];

// The real SDK, with only its last step, the network, replaced.
jest.mock('@sentry/react-native', () => {
  const real = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const transport = () => ({
    send: (envelope: unknown) =>
      Promise.resolve({ statusCode: 200, length: mockSent.push(JSON.stringify(envelope)) }),
    flush: () => Promise.resolve(true),
  });
  return {
    ...real,
    init: (options: object) => real.init({ ...options, transport, enableNative: false }),
  };
});

beforeEach(() => {
  Object.assign(globalThis, { __DEV__: false });
  mockSent.length = 0;
});
afterEach(() => Sentry.close());

const DSN = 'https://key@sentry.example/1';

test('without a DSN, Sentry is not started', () => {
  startCrashReports(undefined)(new Error('lost'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('patient data in an error, its cause, a breadcrumb or the scope does not leave the phone', async () => {
  const report = startCrashReports(DSN);
  Sentry.addBreadcrumb({ message: 'Tapped Mori Hana', data: { born: '2026-10-02' } });
  Sentry.setExtra('patient', 'Mori Hana');
  Sentry.setUser({ email: 'mori@patients.example' });

  report(new TypeError('No dose for Mori Hana', { cause: new Error('born 2026-10-02') }));
  await Sentry.flush();

  expect(mockSent).toEqual([expect.stringContaining('TypeError')]);
  expect(mockSent.join()).not.toMatch(/mori|2026-10-02/i);
});

test('a refusal is no fault, and is not reported', async () => {
  startCrashReports(DSN)(new Refusal('unreachable'));
  await Sentry.flush();
  expect(mockSent).toEqual([]);
});
