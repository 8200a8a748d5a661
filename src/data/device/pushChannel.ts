import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { readPushData, type PushData } from '../../domain/push';
import type { PushChannel } from '../services/device';

/** What Android's settings call each kind of push. */
type ChannelNames = Record<PushData['kind'], string>;

function dataOf(notification: Notifications.Notification): PushData | null {
  return readPushData(notification.request.content.data ?? {});
}

async function createChannels(names: ChannelNames): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync('notice', {
    name: names.notice,
    importance: HIGH,
  });
  await Notifications.setNotificationChannelAsync('checkin', {
    name: names.checkin,
    importance: DEFAULT,
  });
}

async function isAllowed(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

export function devicePushChannel(names: ChannelNames): PushChannel {
  Notifications.setNotificationHandler({
    // With the app open, a check-in shows on Today by itself. A notice still deserves a banner.
    handleNotification(notification) {
      const show = dataOf(notification)?.kind === 'notice';
      return Promise.resolve({
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      });
    },
  });

  return {
    async register() {
      // Android asks for permission only once a channel exists.
      if (Platform.OS === 'android') await createChannels(names);
      if (!(await isAllowed())) return null;
      const device = await Notifications.getDevicePushTokenAsync();
      return { platform: device.type === 'ios' ? 'ios' : 'android', token: String(device.data) };
    },

    onMessage(handler) {
      const take = (notification: Notifications.Notification, tapped: boolean): void => {
        const data = dataOf(notification);
        if (tapped) Notifications.clearLastNotificationResponse();
        if (data) handler({ data, tapped });
      };
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) take(launchedBy.notification, true);

      const subscriptions = [
        Notifications.addNotificationReceivedListener((received) => take(received, false)),
        Notifications.addNotificationResponseReceivedListener((tap) =>
          take(tap.notification, true),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    unregister: () => Notifications.unregisterForNotificationsAsync(),
  };
}
