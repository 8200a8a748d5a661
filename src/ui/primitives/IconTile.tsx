import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../theme/icons';
import type { Tone } from '../theme/palettes';
import { radius, TOUCH } from '../theme/scales';
import { usePalette } from '../theme/usePalette';

const SIZES = {
  list: { side: 42, glyph: 22, borderRadius: radius.control },
  button: { side: TOUCH, glyph: 22, borderRadius: radius.control },
  dialog: { side: 64, glyph: 30, borderRadius: radius.round },
  page: { side: 80, glyph: 38, borderRadius: radius.round },
};

interface Props {
  icon: Icon;
  tone?: Tone;
  size?: keyof typeof SIZES;
  bare?: boolean;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 'list', bare }: Props): ReactNode {
  const { ink, fill } = usePalette()[tone];
  const { side, glyph, borderRadius } = SIZES[size];
  const shape = { width: side, height: side, borderRadius };
  return (
    <View aria-hidden style={[styles.tile, shape, !bare && { backgroundColor: fill }]}>
      <Icon color={ink} size={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});
