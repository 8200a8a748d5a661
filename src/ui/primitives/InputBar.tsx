import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { Icon } from '../theme/icons';
import { LABEL_GROWTH, radius, space, TOUCH, typeScale } from '../theme/scales';
import { usePalette } from '../theme/usePalette';

interface Props extends TextInputProps {
  icon: Icon;
  label: string;
  ref?: Ref<TextInput>;
}

/** A filled bar that takes text, with its label as the placeholder. */
export function InputBar({ icon: Icon, label, children, ...input }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.raised, borderColor: palette.rule }]}>
      <Icon color={palette.faintText} size={18} />
      <TextInput
        {...input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.faintText}
        selectionColor={palette.accent.ink}
        maxFontSizeMultiplier={LABEL_GROWTH}
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, { color: palette.text }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
