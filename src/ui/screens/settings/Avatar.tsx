import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../primitives/Text';
import { radius } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';

export function Avatar({ name }: { name: string }): ReactNode {
  const { accent } = usePalette();
  const initials = name.split(/\s+/, 2).map(([first]) => first);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: accent.fill, borderColor: accent.ink }]}
    >
      <Text kind="name" tone="accent" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
