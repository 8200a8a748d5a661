import { isLot } from '../../../../src/domain/lot';
import { toAscii } from '../../../../src/domain/typedText';
import { OpsError } from '../terminal';

/** Every phone holds every recalled lot, and checks each scan against them. */
export const MAX_LOTS = 1000;

const RANGE_MARK = /\s*[~〜∼]\s*/g;
const SEPARATORS = /[\s,;、。・]|及び|および|\bAND\b/;
/** Narrower than GS1's rule, so that a word, a remark or a full stop is not taken for a lot. */
const USUAL_LOT = /^(?=.*\d)[A-Z\d]+([-./][A-Z\d]+)*$/;
const EXACT_LOTS_HINT = 'If it really is one lot, put it under exactLots.';

/** Reads lots as notices write them, such as `Y302〜Y309及びY311、X0667-2`, and expands the ranges. */
export function parseLotList(text: string): string[] {
  const items = toAscii(text).toUpperCase().replace(RANGE_MARK, '~').split(SEPARATORS);
  const lots: string[] = [];
  for (const item of items.filter(Boolean)) {
    refuseShorthand(item, lots.at(-1));
    lots.push(...(item.includes('~') ? expandRange(item) : [checkedLot(item)]));
    if (lots.length > MAX_LOTS) throw new OpsError(`List at most ${MAX_LOTS} lots.`);
  }
  return lots;
}

/** Lots of one series share a form: both Y302 and Y309 give Y999. */
function formOf(lot: string): string {
  return lot.replace(/\d/g, '9');
}

/** In `Y302, 303` the second lot is probably Y303, and taking it as written would miss that. */
function refuseShorthand(item: string, previous = ''): void {
  const [lot = ''] = item.split('~');
  const fitsTheEnd = /^\d+$/.test(lot) || formOf(previous).endsWith(formOf(lot));
  if (!lot || !fitsTheEnd || lot.length >= previous.length) return;
  throw new OpsError(
    `"${item}" after "${previous}" looks like part of a lot. Write it in full. ${EXACT_LOTS_HINT}`,
  );
}

function checkedLot(lot: string): string {
  if (!isLot(lot)) {
    throw new OpsError(`"${lot}" is not a lot. Write lots like Y302, Y305~Y309.`);
  }
  if (!USUAL_LOT.test(lot)) {
    throw new OpsError(
      `"${lot}" does not look like a lot. Write lots like Y302, Y305~Y309. ${EXACT_LOTS_HINT}`,
    );
  }
  if (looksLikeTwoLots(lot)) {
    throw new OpsError(
      `"${lot}" may mean several lots. Use ~ for a range and commas for a list. ${EXACT_LOTS_HINT}`,
    );
  }
  return lot;
}

/** True of `Y302/F112`, and of `Y98-Y102` and `Y302-309`, where the end repeats the start's form. */
function looksLikeTwoLots(lot: string): boolean {
  const form = formOf(lot);
  const repeatsWhole = /^(.{2,})[-.]\1/.test(form);
  const repeatsNumber = /[A-Z](9{2,}[A-Z]*)[-.]\1($|[-.])/.test(form);
  return repeatsWhole || repeatsNumber || lot.includes('/');
}

/** The two ends may differ in one number only. It keeps its leading zeros. */
function expandRange(range: string): string[] {
  const [first, last, ...more] = range.split('~');
  const unclear = new OpsError(
    `"${range}" is not a clear range. Write both ends in full, differing in one number, like Y302~Y309.`,
  );
  if (!first || !last || more.length > 0) throw unclear;

  // Splitting on a captured number leaves the numbers at the odd places.
  const from = checkedLot(first).split(/(\d+)/);
  const to = checkedLot(last).split(/(\d+)/);
  const place = from.findIndex((part, index) => part !== to[index]);
  const [start, end] = [from[place], to[place]];
  if (place % 2 !== 1 || !start || !end) throw unclear;

  const count = Number(BigInt(end) - BigInt(start)) + 1;
  if (count < 1) throw new OpsError(`The range "${range}" runs backwards.`);
  if (count > MAX_LOTS) throw new OpsError(`The range "${range}" holds over ${MAX_LOTS} lots.`);
  const lots = Array.from({ length: count }, (_, step) => {
    const number = String(BigInt(start) + BigInt(step)).padStart(start.length, '0');
    return from.with(place, number).join('');
  });
  if (lots.at(-1) !== last) throw unclear;
  return lots;
}
