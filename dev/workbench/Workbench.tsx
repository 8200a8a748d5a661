import type { i18n } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../src/ui/primitives/Screen';
import { Themed } from '../../src/ui/theme/Themed';

interface Props {
  wording: i18n;
  tools: ReactNode;
  children: ReactNode;
}

/** The stand-ins beside the app in a wide window, and behind a handle in a narrow one. */
export function Workbench({ wording, tools, children }: Props): ReactNode {
  const wide = useWindowDimensions().width >= 860;
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.bench, wide && styles.wide]}>
      <View style={wide ? styles.phone : styles.whole}>{children}</View>
      {(wide || open) && (
        <View testID="stand-ins" style={wide ? styles.phone : StyleSheet.absoluteFill}>
          <Themed wording={wording}>
            <Screen headerless>{tools}</Screen>
          </Themed>
        </View>
      )}
      {!wide && (
        <Pressable
          role="button"
          aria-label="Stand-ins"
          hitSlop={8}
          onPress={() => setOpen(!open)}
          style={styles.handle}
        >
          <Text style={styles.arrow}>{open ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bench: { flex: 1, flexDirection: 'row', backgroundColor: '#5B6270' },
  wide: { justifyContent: 'center', gap: 24, padding: 16 },
  whole: { flex: 1, overflow: 'hidden' },
  phone: { width: 390, maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 64,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#5B6270',
  },
  arrow: { color: 'white', fontSize: 18, textAlign: 'center' },
});
