import { StatusBar } from 'expo-status-bar';
import type { i18n } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { paperTheme } from './libraryThemes';
import { DARK, LIGHT } from './palettes';

/** What every screen stands on: wording, the phone's light or dark theme, insets and keyboard. */
export function Themed({ wording, children }: { wording: i18n; children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'light' ? LIGHT : DARK;
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={wording}>
            <PaperProvider theme={theme}>{children}</PaperProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
