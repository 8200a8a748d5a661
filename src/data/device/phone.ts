import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Linking, Platform } from 'react-native';
import type { Phone } from '../services/device';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** Android blanks the app switcher for a window that forbids capture. iOS blurs it on request. */
function setCovered(covered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return covered
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return covered
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export function thisPhone(): Phone {
  // NetInfo would poll a Google address. Firestore's own connection tells more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    name: Constants.deviceName ?? Platform.OS,
    language: getLocales()[0].languageCode === 'ja' ? 'ja' : 'en',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    now: () => Date.now(),
    newId: randomUUID,
    onConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground(listener) {
      // "inactive" is a system prompt or the app switcher over the app, which is not time away.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    vibrate: (feel) => notificationAsync(FEEDBACK[feel]),
    openSettings: () => Linking.openSettings(),
    setCovered,
  };
}
