import * as Notifications from 'expo-notifications';
import { devicePushChannel } from '../../src/data/device/pushChannel';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: () => Promise.resolve({ type: 'ios', data: 'apns-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const channel = devicePushChannel({ notice: 'Notices', checkin: 'Check-ins' });

test("registering gives the phone's own token", async () => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  expect(await channel.register()).toEqual({ platform: 'ios', token: 'apns-token' });
});

test('a user who has turned notifications off is not registered', async () => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  expect(await channel.register()).toBeNull();
});

test('the push that launched the app is handed over as tapped', () => {
  const data = { kind: 'notice', noticeId: 'n1' };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const handler = jest.fn();

  channel.onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ data, tapped: true });
});
