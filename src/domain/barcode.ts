import type { Day } from './day';
import { readDate, readDateTime } from './gs1/dates';
import { AI, valueOf, type BarcodeCause, type Element } from './gs1/element';
import { faultOf } from './gs1/faultOf';
import { splitScan } from './gs1/splitScan';

export type { BarcodeCause };

export type BarcodeReading =
  | { ok: true; gtin: string; expiry: Day | null; lot: string | null }
  | { ok: false; cause: BarcodeCause };

/** Several times the longest code on a pack. */
const MAX_SCAN_LENGTH = 1000;

/** Reads what a camera saw, a scanner typed or a person copied. `today` settles the century. */
export function readBarcode(scan: string, today: Day): BarcodeReading {
  if (scan.length > MAX_SCAN_LENGTH) return refused('not-gs1');

  const { elements, saysGs1 } = splitScan(scan);
  if (elements.length === 0) return refused('not-gs1');

  const gtin = valueOf(elements, AI.gtin);
  const fault = elements.map((element) => faultOf(element, today)).find(Boolean);
  if (fault) return refused(saysGs1 || gtin !== null ? fault : 'not-gs1');
  if (elements.some(({ ai, value }) => value !== valueOf(elements, ai))) return refused('conflict');
  if (gtin === null) return refused('no-gtin');

  return { ok: true, gtin, expiry: expiryOf(elements, today), lot: valueOf(elements, AI.lot) };
}

function expiryOf(elements: Element[], today: Day): Day | null {
  const date = valueOf(elements, AI.expiry);
  if (date !== null) return readDate(date, today);
  const dateTime = valueOf(elements, AI.expiryTime);
  return dateTime === null ? null : readDateTime(dateTime, today);
}

function refused(cause: BarcodeCause): BarcodeReading {
  return { ok: false, cause };
}
