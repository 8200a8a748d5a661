import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';
import { useLargeText } from '../theme/useLargeText';

interface Props {
  gap?: keyof typeof space;
  children: ReactNode;
}

export function Column({ gap = 'm', children }: Props): ReactNode {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}

export function Row({ gap = 'm', children }: Props): ReactNode {
  return <View style={[styles.row, { gap: space[gap] }]}>{children}</View>;
}

export function Wrap({ gap = 's', children }: Props): ReactNode {
  return <View style={[styles.row, styles.wrap, { gap: space[gap] }]}>{children}</View>;
}

/** Two equal halves, or one over the other where the text is large. */
export function Pair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const stacked = useLargeText();
  return (
    <View style={[styles.pair, !stacked && styles.sideBySide]}>
      <View style={!stacked && styles.fill}>{first}</View>
      <View style={!stacked && styles.fill}>{second}</View>
    </View>
  );
}

/** Takes the room that is left in a row. */
export function Fill({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  pair: { gap: space.m },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
});
