import type { ComponentType } from 'react';
import type { Day } from '../../domain/day';

export type CameraTrouble = 'denied' | 'broken';

export interface CameraProps {
  torch: boolean;
  /** Called for every code in view, many times a second. */
  onCode: (code: string) => void;
  onTrouble: (trouble: CameraTrouble) => void;
}

export interface DatePickerProps {
  title: string;
  initial: Day;
  earliest?: Day;
  latest?: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

/** The views that only a phone has. An entry point hands them in, like the services. */
export interface Views {
  Camera: ComponentType<CameraProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
