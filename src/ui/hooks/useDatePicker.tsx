import { useState, type ReactNode } from 'react';
import type { Day } from '../../domain/day';
import type { DatePickerProps } from '../views/views';
import { useApp } from './useApp';

interface DatePicking {
  open: () => void;
  /** The calendar, while it is open. The screen renders it. */
  calendar: ReactNode;
}

export function useDatePicker(props: Omit<DatePickerProps, 'onClose'>): DatePicking {
  const { DatePicker } = useApp().views;
  const [isOpen, setIsOpen] = useState(false);

  function pick(day: Day): void {
    setIsOpen(false);
    props.onPick(day);
  }

  return {
    open: () => setIsOpen(true),
    calendar: isOpen && <DatePicker {...props} onPick={pick} onClose={() => setIsOpen(false)} />,
  };
}
