import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import { version } from './package.json';

const settings: Record<string, string | undefined> = process.env;
const appId = settings.APP_ID || 'app.vialmark.clinic';
const passkeyDomain = settings.PASSKEY_DOMAIN;

const config: ExpoConfig = {
  name: 'Vialmark',
  slug: 'vialmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ja: './assets/permissions-ja.json' },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    googleServicesFile: settings.GOOGLE_SERVICES_FILE || undefined,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0A0A0B',
    },
    // Expo's template and libraries ask for these. Vialmark uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Vialmark uses the camera to read the barcode on a vaccine.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Vialmark uses Face ID to unlock patient records.' },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0F766E' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0A0A0B' },
      },
    ],
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      '@sentry/react-native/expo',
      {
        organization: settings.SENTRY_ORG || 'vialmark',
        project: settings.SENTRY_PROJECT || 'vialmark',
      },
    ],
  ],
};

/** On some phones a Bluetooth scanner that connects would restart the app and lose an open form. */
export default withAndroidManifest(config, (manifest) => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
  const handled = activity['android:configChanges']?.split('|') ?? [];
  activity['android:configChanges'] = [...new Set([...handled, 'navigation'])].join('|');
  return manifest;
});
