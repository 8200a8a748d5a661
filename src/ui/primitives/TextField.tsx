import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import type { Icon } from '../theme/icons';
import { radius, space, TOUCH, typeScale } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Labelled, type FieldWords } from './Labelled';

/** Letters and digits with no kana conversion, for codes. */
export const LATIN_KEYBOARD = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';

export type TextFieldProps = FieldWords &
  Omit<TextInputProps, 'label' | 'error' | 'ref' | 'theme'> & {
    icon?: Icon;
    /** A button inside the field, at its right. */
    end?: ReactNode;
    ref?: Ref<NativeInput>;
  };

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, icon: Icon, end, ...input } = props;
  const palette = usePalette();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View>
        <TextInput
          {...input}
          dense
          mode="outlined"
          aria-label={label}
          error={error !== undefined}
          style={[styles.input, { backgroundColor: palette.field }]}
          outlineStyle={styles.outline}
          contentStyle={[
            styles.content,
            input.multiline && styles.multiline,
            Icon && styles.besideIcon,
            end !== undefined && styles.besideEnd,
          ]}
        />
        {Icon && (
          <View style={[styles.adornment, styles.icon]}>
            <Icon color={palette.faintText} size={18} />
          </View>
        )}
        {end && <View style={[styles.adornment, styles.end]}>{end}</View>}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typeScale.body.fontSize },
  outline: { borderRadius: radius.control },
  content: { minHeight: TOUCH, minWidth: 0, letterSpacing: 0, fontFamily: 'System' },
  multiline: { minHeight: 80, paddingTop: space.m, paddingBottom: space.m },
  besideIcon: { marginLeft: space.xl + space.xs },
  besideEnd: { marginRight: space.xxl },
  adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: space.l, pointerEvents: 'none' },
  end: { right: 0 },
});
