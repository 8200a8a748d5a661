import type { FirebaseOptions } from 'firebase/app';

interface Settings {
  options: FirebaseOptions;
  /** The names of the settings that are not set. */
  missing: string[];
}

export function readFirebaseSettings(): Settings {
  // Expo writes these into the bundle, and finds them only when they are spelled out in full.
  const values = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim(),
  };
  return {
    options: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    missing: Object.entries(values).flatMap(([name, value]) => (value ? [] : [name])),
  };
}
