import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ChevronDown } from '../theme/icons';
import { radius, space, TOUCH } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Labelled, type FieldWords } from './Labelled';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldWords {
  value: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ value, placeholder, onPress, ...words }: Props): ReactNode {
  const palette = usePalette();
  const borderColor = words.error ? palette.error.ink : palette.fieldOutline;
  return (
    <Labelled {...words}>
      <Touchable
        aria-label={`${words.label}: ${value ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, { borderColor, backgroundColor: palette.field }]}
      >
        <Fill>
          <Text tone={value ? undefined : 'neutral'}>{value ?? placeholder}</Text>
        </Fill>
        <ChevronDown color={palette.faintText} size={16} />
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    padding: space.s,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
