import { accounts } from './accounts';
import { common } from './common';
import { findings } from './findings';
import { notices } from './notices';
import { problems } from './problems';
import { records } from './records';
import { settings } from './settings';
import { vaccination } from './vaccination';
import { visits } from './visits';

export const en = {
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
