import { isDay, type Day } from './day';
import { toAscii } from './typedText';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST = /^(\d{4})\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,2})\s*日?$/;
const EIGHT_DIGITS = /^(\d{4})(\d{2})(\d{2})$/;
const MONTH_NAMED = /^(\d{1,2})\s*([a-z]{3})[a-z]*\s*(\d{4})$/;

/** Writes 2027/1/7, 20270107 or 2027年1月7日 as 2027-01-07, whether or not the calendar has that day. */
export function readYearFirst(text: string): string | null {
  const [, year, month = '', day = ''] = YEAR_FIRST.exec(text) ?? EIGHT_DIGITS.exec(text) ?? [];
  return year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : null;
}

/** Reads a day with the year first, or with the month's name as in 7 Jan 2027. */
export function readTypedDay(typed: string): Day | null {
  const text = toAscii(typed)
    .trim()
    .toLowerCase()
    .replace(MONTH_NAMED, (_, day: string, month: string, year: string) =>
      [year, MONTHS.indexOf(month) + 1, day].join('-'),
    );
  const day = readYearFirst(text);
  return day && isDay(day) ? day : null;
}

/** 01/02/2027 is January to some and February to others. */
export function isAmbiguousDay(typed: string): boolean {
  return /^\d{1,2}[-/.]\d{1,2}[-/.]\d{2,4}$/.test(toAscii(typed).trim());
}
