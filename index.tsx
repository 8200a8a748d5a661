import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import type { ReactNode } from 'react';
import { App } from './src/App';
import { startCrashReports } from './src/data/device/crashReports';
import { deviceServices } from './src/data/device/deviceServices';
import { thisPhone } from './src/data/device/phone';
import { devicePushChannel } from './src/data/device/pushChannel';
import { firebaseServices } from './src/data/firebase/firebaseServices';
import { openFirebase } from './src/data/firebase/openFirebase';
import { readFirebaseSettings } from './src/data/firebase/settings';
import type { Services } from './src/data/services';
import { openSession } from './src/data/stores/session';
import { MissingSettingsScreen } from './src/ui/screens/MissingSettingsScreen';
import { createWording } from './src/ui/text/wording';
import { Themed } from './src/ui/theme/Themed';
import { PhoneCamera } from './src/ui/views/PhoneCamera';
import { PhoneDatePicker } from './src/ui/views/PhoneDatePicker';

function start(): ReactNode {
  const report = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  const phone = thisPhone();
  const wording = createWording(phone.language);
  const { options, missing } = readFirebaseSettings();
  if (missing.length > 0) {
    return (
      <Themed wording={wording}>
        <MissingSettingsScreen missing={missing} />
      </Themed>
    );
  }

  const device = deviceServices(wording.t('common.cancel'));
  const firebase = openFirebase(initializeApp(options), getReactNativePersistence(device.secrets));
  const push = devicePushChannel({
    notice: wording.t('notices.title'),
    checkin: wording.t('today.checkins'),
  });
  const services: Services = { ...firebaseServices(firebase), ...device, phone, push, report };
  const views = { Camera: PhoneCamera, DatePicker: PhoneDatePicker };
  return (
    <App services={services} session={openSession(services)} views={views} wording={wording} />
  );
}

const root = start();
registerRootComponent(() => root);
