import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Touchable } from './Touchable';

interface Props {
  /** Tints the card, for something that wants attention. */
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, onPress, style, children }: Props): ReactNode {
  const palette = usePalette();
  const colors = tone
    ? { backgroundColor: palette[tone].fill, borderColor: palette[tone].outline }
    : { backgroundColor: palette.card, borderColor: palette.rule };
  if (!onPress) return <View style={[styles.card, colors, style]}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, colors, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.l, gap: space.l },
});
