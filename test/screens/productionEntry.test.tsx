import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-passkeys', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('a build without a Firebase setting names the one that is missing', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = ' ';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
  jest.mocked(registerRootComponent).mockImplementation((Root) => void render(createElement(Root)));

  jest.requireActual('../../index');

  expect(screen.getByText(/^EXPO_PUBLIC/)).toHaveTextContent('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
});
