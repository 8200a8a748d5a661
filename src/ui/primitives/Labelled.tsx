import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function Labelled(props: FieldWords & { children: ReactNode }): ReactNode {
  const { label, hint, error, children } = props;
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text kind="label" tone="neutral">
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text kind="small" tone={error ? 'error' : 'neutral'} aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
