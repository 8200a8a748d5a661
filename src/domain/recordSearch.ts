import { lotKey } from './lot';
import { searchProducts, type Product } from './product';
import type { EhrState } from './record';
import { readTypedDay } from './typedDay';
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
