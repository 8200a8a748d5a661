import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../domain/day';
import { useToday } from '../hooks/useClinic';
import { useDatePicker } from '../hooks/useDatePicker';
import { useFormat } from '../hooks/useFormat';
import type { FieldWords } from '../primitives/Labelled';
import { PickerField } from '../primitives/PickerField';

interface Props extends FieldWords {
  /** Empty until one is chosen. */
  value: Day;
  earliest?: Day;
  latest?: Day;
  onChange: (day: Day) => void;
}

export function DateField({ value, earliest, latest, onChange, ...words }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const picker = useDatePicker({
    title: words.label,
    initial: value || today,
    earliest,
    latest,
    onPick: onChange,
  });
  return (
    <>
      <PickerField
        {...words}
        value={value ? format.day(value) : undefined}
        placeholder={t('common.choose')}
        onPress={picker.open}
      />
      {picker.calendar}
    </>
  );
}
