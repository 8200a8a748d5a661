import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRight } from '../theme/icons';
import { space, TOUCH } from '../theme/scales';
import { useLargeText } from '../theme/useLargeText';
import { usePalette } from '../theme/usePalette';
import { Card } from './Card';
import { Fill, Wrap } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with a rule between them. */
export function RuledCard({ children }: { children: ReactNode }): ReactNode {
  const { rule } = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderTopColor: rule }}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  end?: ReactNode;
  struckOut?: boolean;
  onPress?: () => void;
}

export function RuledRow({ title, detail, end, struckOut, onPress }: RowProps): ReactNode {
  const { faintText } = usePalette();
  const stacked = useLargeText();
  const chevron = onPress && <ChevronRight color={faintText} size={20} />;
  const content = (
    <>
      <Fill>
        <Text kind="strong" style={struckOut && styles.struckOut}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tone="neutral">
            {detail}
          </Text>
        )}
        {stacked && <Wrap>{end}</Wrap>}
      </Fill>
      {stacked ? chevron : (end ?? chevron)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  const stacked = useLargeText();
  return (
    <View accessible style={stacked ? styles.stack : styles.row}>
      <Text tone="neutral" style={!stacked && styles.label}>
        {label}
      </Text>
      <Text kind="strong" style={!stacked && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH,
    paddingVertical: space.m,
  },
  stack: { paddingVertical: space.m },
  struckOut: { textDecorationLine: 'line-through' },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
