import { isDay, type Day } from './day';
import { lotKey } from './lot';
import type { Product } from './product';
import type { EhrState } from './record';
import { searchKey, toAscii } from './typedText';
import type { SavedRecord } from './unsentRecord';

/** Firestore allows a query 100 terms, and counts its up to four filters once for each value. */
export const MOST_VALUES = 24;

export interface RecordMatch {
  field: 'patientId' | 'productId' | 'lotKey' | 'date';
  values: string[];
}

export interface RecordFilter {
  /** A record has to meet one of these. Left out, every record does. */
  anyOf?: RecordMatch[];
  ehrState?: EhrState;
}

interface Known {
  /** The patients whose names begin with the text. */
  patientIds: string[];
  products: Product[];
  /** Lots used lately, which can be found by their beginning. Others need the whole lot. */
  lots: string[];
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST = /^(\d{4})\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,2})\s*日?$/;
const DIGITS_ONLY = /^(\d{4})(\d{2})(\d{2})$/;
const MONTH_NAMED = /^(\d{1,2})\s*([a-z]{3})[a-z]*\s*(\d{4})$/;

/** Reads 2027-01-07, 2027/1/7, 20270107, 2027年1月7日 and 7 Jan 2027. */
export function readTypedDay(typed: string): Day | null {
  const text = toAscii(typed)
    .trim()
    .toLowerCase()
    .replace(MONTH_NAMED, (_, day: string, month: string, year: string) =>
      [year, MONTHS.indexOf(month) + 1, day].join('-'),
    );
  const parts = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text) ?? [];
  const day = parts
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return isDay(day) ? day : null;
}

/** 01/02/2027 is January to some and February to others. */
export function isAmbiguousDay(typed: string): boolean {
  return /^\d{1,2}[-/.]\d{1,2}[-/.]\d{2,4}$/.test(toAscii(typed).trim());
}

export function searchProducts(products: Product[], text: string): Product[] {
  const words = text.split(/\s+/).map(searchKey);
  return products.filter(({ name, nameJa, maker, antigen }) => {
    const known = searchKey([name, nameJa, maker, ...antigen].join('|'));
    return words.every((word) => known.includes(word));
  });
}

/** Every way in which a search text can be meant: a patient, a product, a lot or a date. */
export function recordMatches(text: string, known: Known): RecordMatch[] {
  const day = readTypedDay(text);
  const typedLot = lotKey(text);
  const lots = known.lots.map(lotKey).filter((lot) => typedLot && lot.startsWith(typedLot));
  const matches: RecordMatch[] = [
    { field: 'patientId', values: known.patientIds },
    { field: 'productId', values: searchProducts(known.products, text).map(({ id }) => id) },
    { field: 'lotKey', values: [...new Set([typedLot, ...lots])] },
    { field: 'date', values: day ? [day] : [] },
  ];
  return matches
    .filter(({ values }) => values.length > 0)
    .map(({ field, values }) => ({ field, values: values.slice(0, MOST_VALUES) }));
}

export function passes(record: SavedRecord, { anyOf, ehrState }: RecordFilter): boolean {
  const fields = { ehrState: 'not_sent', lotKey: lotKey(record.lot), ...record };
  if (ehrState && fields.ehrState !== ehrState) return false;
  return anyOf?.some(({ field, values }) => values.includes(fields[field])) ?? true;
}
