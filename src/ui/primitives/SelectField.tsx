import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { PickerField } from './PickerField';

export function SelectField<T extends string>(props: Choice<T> & { label: string }): ReactNode {
  const { label, ...choice } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField label={label} value={props.labelOf(props.value)} onPress={() => setOpen(true)} />
      {open && <ChoiceSheet {...choice} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}
