import { isDay, type Day } from '../../../../src/domain/day';
import { isGtin } from '../../../../src/domain/gs1/gtin';
import type { Sex } from '../../../../src/domain/patient';
import { readYearFirst } from '../../../../src/domain/typedDay';
import { bareCode, toAscii } from '../../../../src/domain/typedText';

/** What is wrong with one value. Whoever reads the file adds where it stands. */
export class BadValue extends Error {}

/** What a spreadsheet may add to a date. */
const MIDNIGHT = /[ T]0?0:00(:00)?$/;

export function asText(cell: string): string {
  if (!cell) throw new BadValue('is empty');
  return cell.normalize('NFC').replace(/\s+/g, ' ');
}

export function asId(cell: string): string {
  const id = toAscii(asText(cell)).toLowerCase();
  if (/^[a-z0-9][a-z0-9_-]{0,99}$/.test(id)) return id;
  throw new BadValue(`"${cell}" may hold only letters, digits and hyphens`);
}

/** The year must come first: 01/02/2026 means one day in London and another in New York. */
export function asDay(cell: string): Day {
  const day = readYearFirst(toAscii(asText(cell)).replace(MIDNIGHT, ''));
  if (!day) throw new BadValue(`"${cell}" is not a date with the year first, like 2026-06-15`);
  if (isDay(day) && day >= '1900' && day < '2200') return day;
  throw new BadValue(`"${cell}" is not a day of the calendar between 1900 and 2199`);
}

/** Puts back the leading zero that a spreadsheet drops from a number. */
export function asGtin(cell: string): string {
  const digits = bareCode(asText(cell)).replace(/^'|^="|"$|\.0+$/g, '');
  if (/E\+?\d+$/.test(digits)) {
    throw new BadValue(`"${cell}" is a GTIN that a spreadsheet rounded. Format the column as text`);
  }
  if (!/^\d{12,14}$/.test(digits)) throw new BadValue(`"${cell}" is not a GTIN of 14 digits`);
  const gtin = digits.padStart(14, '0');
  if (!isGtin(gtin)) throw new BadValue(`"${cell}" has a wrong check digit`);
  return gtin;
}

/** Reads a word in any case or width, and any of the other `spellings` of it. */
export function asOneOf<const Word extends string>(
  words: readonly Word[],
  spellings: Partial<Record<Word, string[]>> = {},
): (cell: string) => Word {
  return (cell) => {
    const typed = toAscii(cell).toLowerCase();
    const word = words.find((one) => one === typed || spellings[one]?.includes(typed));
    if (word === undefined) throw new BadValue(`"${cell}" is not one of ${words.join(', ')}`);
    return word;
  };
}

export function asYesOrNo(cell: string): boolean {
  const spellings = { yes: ['y', 'true', '1', 'はい'], no: ['n', 'false', '0', 'いいえ'] };
  return asOneOf(['yes', 'no'], spellings)(cell) === 'yes';
}

export function asSex(cell: string): Sex {
  const spellings = { female: ['f', '女', '女性'], male: ['m', '男', '男性'], unknown: ['u', ''] };
  return asOneOf<Sex>(['female', 'male', 'other', 'unknown'], spellings)(cell);
}

export function asListOf<Item>(asItem: (cell: string) => Item): (cell: string) => Item[] {
  return (cell) =>
    toAscii(cell)
      .split(/[\s,;|、]+/)
      .filter((item) => item !== '')
      .map(asItem);
}

export function asWholeNumber(min: number, max: number): (cell: string) => number {
  return (cell) => {
    const digits = toAscii(cell);
    if (/^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max)
      return Number(digits);
    throw new BadValue(`"${cell}" is not a whole number from ${min} to ${max}`);
  };
}
