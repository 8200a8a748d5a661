import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../domain/day';
import { useApp } from '../hooks/useApp';
import { useToday } from '../hooks/useClinic';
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
  const { DatePicker } = useApp().views;
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...words}
        value={value ? format.day(value) : undefined}
        placeholder={t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          title={words.label}
          initial={value || today}
          earliest={earliest}
          latest={latest}
          onClose={() => setOpen(false)}
          onPick={(day) => {
            setOpen(false);
            onChange(day);
          }}
        />
      )}
    </>
  );
}
