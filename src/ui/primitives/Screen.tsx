import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';

interface Props {
  /** For a screen with no header, which has to clear the status bar itself. */
  headerless?: boolean;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ headerless, footer, children }: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const ground = { backgroundColor: palette.page };
  return (
    <View style={[styles.screen, ground, headerless && { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + space.xxl },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              ground,
              { borderTopColor: palette.rule, paddingBottom: insets.bottom + space.m },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.l, padding: space.gutter, paddingTop: space.l },
  footer: { gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.m, borderTopWidth: 1 },
});
