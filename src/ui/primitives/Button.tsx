import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { Icon } from '../theme/icons';
import type { Tone } from '../theme/palettes';
import { LABEL_GROWTH, radius, TOUCH, typeScale } from '../theme/scales';
import { useLargeText } from '../theme/useLargeText';
import { usePalette } from '../theme/usePalette';

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'contained' | 'outlined' | 'text';
  tone?: Tone;
  icon?: Icon;
  pill?: boolean;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button(props: Props): ReactNode {
  const { label, kind = 'contained', tone, busy = false } = props;
  // A label cannot wrap, so with large text it gets the icon's room too.
  const Icon = useLargeText() ? undefined : props.icon;
  const palette = usePalette();
  const { ink } = palette[tone ?? 'accent'];
  const textColors = { contained: palette.onSolid, outlined: tone ? ink : palette.text, text: ink };
  return (
    <PaperButton
      mode={kind}
      onPress={() => props.onPress()}
      loading={busy}
      disabled={busy || props.disabled}
      compact={props.compact}
      icon={Icon && (({ color }) => <Icon color={color} size={20} />)}
      buttonColor={kind === 'contained' ? ink : undefined}
      textColor={textColors[kind]}
      accessibilityLabel={label}
      maxFontSizeMultiplier={LABEL_GROWTH}
      style={[
        { borderRadius: props.pill ? radius.round : radius.control },
        kind === 'contained' && styles.asHighAsOutlined,
      ]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  asHighAsOutlined: { borderWidth: 1 },
  content: { minHeight: TOUCH, minWidth: TOUCH },
  label: { ...typeScale.strong, letterSpacing: 0, fontFamily: 'System' },
});
