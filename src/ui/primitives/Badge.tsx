import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { LABEL_GROWTH, radius, space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { fill } = usePalette()[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text kind="badge" tone={tone} maxFontSizeMultiplier={LABEL_GROWTH}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.badge,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
});
