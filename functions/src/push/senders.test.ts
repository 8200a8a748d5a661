import type { Provider, ResponseFailure } from '@parse/node-apn';
import { FirebaseMessagingError } from 'firebase-admin/messaging';
import { sendToAndroid } from './android';
import { composePush } from './composePush';
import { devicePushSender } from './devicePushSender';
import { sendToIos } from './ios';

const mockFcm = { send: jest.fn(() => Promise.resolve('message-id')) };
jest.mock('firebase-admin/messaging', () => ({
  ...jest.requireActual<object>('firebase-admin/messaging'),
  getMessaging: () => mockFcm,
}));

const RECALL = { kind: 'recall', noticeId: 'n1' } as const;
const toAndroid = composePush({ platform: 'android', token: 'fcm:1', language: 'en' }, RECALL);
const toIos = composePush({ platform: 'ios', token: 'a1b2', language: 'en' }, RECALL);

function fcmFailingWith(code: string) {
  const error: unknown = Reflect.construct(FirebaseMessagingError, [{ code, message: code }]);
  return { send: jest.fn().mockRejectedValue(error) };
}

function apnsAnswering(...failures: Omit<ResponseFailure, 'device'>[]) {
  const failed = failures.map((failure) => ({ ...failure, device: toIos.token }));
  const send = jest.fn<ReturnType<Provider['send']>, Parameters<Provider['send']>>();
  send.mockResolvedValue({ sent: [], failed });
  return { provider: { send }, bundleId: 'app.example' };
}

test('Android gets a visible message on the channel of its kind, with flat data', async () => {
  await sendToAndroid(mockFcm, toAndroid);
  expect(mockFcm.send.mock.lastCall).toMatchObject([
    {
      token: 'fcm:1',
      notification: { title: 'Vaccine recall' },
      data: { kind: 'notice', noticeId: 'n1' },
      android: { notification: { channelId: 'notice' } },
    },
  ]);
});

test('a token that FCM no longer knows is dead', async () => {
  const fcm = fcmFailingWith('registration-token-not-registered');
  expect(await sendToAndroid(fcm, toAndroid)).toBe('dead');
});

test.each(['invalid-argument', 'server-unavailable'])('FCM’s %s kills no token', async (code) => {
  await expect(sendToAndroid(fcmFailingWith(code), toAndroid)).rejects.toThrow(code);
});

test('iOS gets an alert, with the data under "body" where expo-notifications reads it', async () => {
  const apns = apnsAnswering();
  expect(await sendToIos(apns, toIos)).toBe('sent');
  const notification = apns.provider.send.mock.lastCall?.[0];
  expect(notification).toMatchObject({ topic: 'app.example', pushType: 'alert' });
  expect(JSON.parse(JSON.stringify(notification))).toEqual({
    aps: { alert: { title: toIos.title, body: toIos.body }, sound: 'default' },
    body: { kind: 'notice', noticeId: 'n1' },
  });
});

test('a token that APNs no longer knows is dead', async () => {
  const apns = apnsAnswering({ status: 410, response: { reason: 'Unregistered' } });
  expect(await sendToIos(apns, toIos)).toBe('dead');
});

test('an iOS token that is not hexadecimal never reaches a URL', async () => {
  const apns = apnsAnswering();
  expect(await sendToIos(apns, { ...toIos, token: 'a1?b' })).toBe('dead');
  expect(apns.provider.send).not.toHaveBeenCalled();
});

test('a wrong APNs key kills no token', async () => {
  const apns = apnsAnswering({ status: 403, response: { reason: 'InvalidProviderToken' } });
  await expect(sendToIos(apns, toIos)).rejects.toThrow('InvalidProviderToken');
});

test('with no APNs key, iOS fails with the reason and Android is still served', async () => {
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    APNS_CREDENTIALS: '{}',
  });
  await expect(devicePushSender.send(toIos)).rejects.toThrow('need key, keyId');
  expect(await devicePushSender.send(toAndroid)).toBe('sent');
  environment.restore();
});
