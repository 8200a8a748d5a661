import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../primitives/Button';
import { Sheet } from '../primitives/Sheet';
import type { DatePickerProps } from './views';

/** Android opens its own dialog. iOS has a wheel, which stands in a sheet. */
export function PhoneDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => parseISO(props.initial));
  const pick = (picked: Date): void => props.onPick(formatISO(picked, { representation: 'date' }));
  const range = {
    minimumDate: props.earliest ? parseISO(props.earliest) : undefined,
    maximumDate: props.latest ? parseISO(props.latest) : undefined,
  };

  // Made once: given new callbacks, the dialog opens again and forgets what the user has chosen.
  const [dialog] = useState(() => (
    <DateTimePicker
      {...range}
      value={date}
      onValueChange={(_, picked) => pick(picked)}
      onDismiss={props.onClose}
    />
  ));
  if (Platform.OS === 'android') return dialog;

  return (
    <Sheet pinned title={props.title} onClose={props.onClose}>
      <DateTimePicker
        {...range}
        value={date}
        display="spinner"
        onValueChange={(_, picked) => setDate(picked)}
        style={styles.wheel}
      />
      <Button label={t('common.done')} onPress={() => pick(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
