import { NavigationContainer, type InitialState } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { navigationTheme } from '../theme/libraryThemes';
import { usePalette } from '../theme/usePalette';

export function Navigation(props: { initialState?: InitialState; children: ReactNode }): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  return <NavigationContainer {...props} theme={theme} />;
}

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    animation: useReducedMotion() ? 'fade' : 'slide_from_right',
    headerBackButtonDisplayMode: 'minimal',
    // iOS's long-press menu would skip the question before an edited form is left.
    headerBackButtonMenuEnabled: false,
    headerTintColor: usePalette().text,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: 17, fontWeight: '600' },
  };
}
