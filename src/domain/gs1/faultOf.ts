import type { Day } from '../day';
import { isLot } from '../lot';
import { readDate, readDateTime } from './dates';
import { AI, type BarcodeCause, type Element } from './element';
import { formatOf } from './formats';
import { isGtin } from './gtin';

const DATES = ['11', '12', '13', '15', '16', AI.expiry];

/** What is wrong with a field. Unused fields count too: a fault in one means a misread code. */
export function faultOf({ ai, value }: Element, today: Day): BarcodeCause | null {
  const format = formatOf(ai);
  if (!format) return value === '' ? 'cut-off' : 'unknown-ai';

  const rightKind = !format.digitsOnly || /^\d*$/.test(value);
  if (rightKind && value.length < format.min) return 'cut-off';

  if (ai === AI.gtin) return isGtin(value) ? null : 'bad-check-digit';
  if (ai === AI.lot) return isLot(value) ? null : 'bad-lot';
  if (ai === AI.expiryTime) return readDateTime(value, today) ? null : 'bad-date';
  if (DATES.includes(ai)) return readDate(value, today) ? null : 'bad-date';

  // Any other field overflows when its separator is lost, and then it has swallowed the lot.
  return rightKind && value.length <= format.max ? null : 'bad-lot';
}
