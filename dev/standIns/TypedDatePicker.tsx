import { useState, type ReactNode } from 'react';
import { readTypedDay } from '../../src/domain/typedDay';
import { Button } from '../../src/ui/primitives/Button';
import { Sheet } from '../../src/ui/primitives/Sheet';
import { TextField } from '../../src/ui/primitives/TextField';
import type { DatePickerProps } from '../../src/ui/views/views';

/** Stands in for the phone's calendar. It takes any day, so the app's own checks can be tried. */
export function TypedDatePicker({ title, initial, onPick, onClose }: DatePickerProps): ReactNode {
  const [text, setText] = useState(initial);
  const day = readTypedDay(text);
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label="Year-month-day"
        hint="A phone shows its own calendar here."
        value={text}
        onChangeText={setText}
      />
      <Button label="Use this date" disabled={!day} onPress={() => day && onPick(day)} />
    </Sheet>
  );
}
