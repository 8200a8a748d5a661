import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Invalid } from '../../domain/validation';
import { IconButton } from '../primitives/IconButton';
import { TextField, type TextFieldProps } from '../primitives/TextField';
import { Eye, EyeOff, Lock, Mail } from '../theme/icons';

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: Path<Values>;
};

/** A text field of a form whose rules are one of the domain's schemas. */
export function FormField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, ...input } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message as Invalid | undefined;
  return (
    <TextField
      {...input}
      ref={ref}
      value={String(value)}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message && t(`invalid.${message}`)}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: Omit<Props<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      {...props}
      label={t('account.email')}
      icon={Mail}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function SecretField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggleLabel = t(shown ? 'common.hide' : 'common.show');
  return (
    <FormField
      {...props}
      icon={Lock}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      end={
        <IconButton
          bare
          icon={shown ? EyeOff : Eye}
          label={toggleLabel}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

export function DisplayPeriodField<Values extends FieldValues>(
  props: Omit<Props<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      {...props}
      label={t('period.days')}
      hint={t('period.hint')}
      keyboardType="number-pad"
      selectTextOnFocus
    />
  );
}
