import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';

interface Props {
  gap?: keyof typeof space;
  children: ReactNode;
}

export function Column({ gap = 'm', children }: Props): ReactNode {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}

export function Row({ gap = 'm', top, children }: Props & { top?: boolean }): ReactNode {
  return <View style={[styles.row, top && styles.top, { gap: space[gap] }]}>{children}</View>;
}

export function Wrap({ gap = 's', children }: Props): ReactNode {
  return <View style={[styles.row, styles.wrap, { gap: space[gap] }]}>{children}</View>;
}

/** Takes the room that is left in a row. */
export function Fill({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
