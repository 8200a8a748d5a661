import type { en } from '../en';
import { accounts } from './accounts';
import { common } from './common';
import { findings } from './findings';
import { notices } from './notices';
import { problems } from './problems';
import { records } from './records';
import { settings } from './settings';
import { vaccination } from './vaccination';
import { visits } from './visits';

/** Every English key but the singular forms, which Japanese does not have. */
type Translated<T> = {
  [Key in Exclude<keyof T, `${string}_one`>]: T[Key] extends string ? string : Translated<T[Key]>;
};

export const ja: Translated<typeof en> = {
  ...common,
  ...problems,
  ...accounts,
  ...visits,
  ...vaccination,
  ...findings,
  ...records,
  ...notices,
  ...settings,
};
