import type { Day } from './day';

export type DoseSource = 'clinic' | 'handbook' | 'patient';

/** One dose in a patient's history, from any source. A clinic's entry has its record's id. */
export interface HistoryEntry {
  id: string;
  productId: string;
  date: Day;
  source: DoseSource;
  /** Known for a clinic's record only. */
  doseNumber: number | null;
  lot: string | null;
  /** The clinic that gave the dose or copied it from the handbook. */
  institutionId: string | null;
  /** Who may correct or remove the entry. Null for a record's entry, which the server keeps. */
  authorUid: string | null;
  /** Set by a clinic that found a patient's report wrong. Such a dose does not count. */
  setAside: { reason: string; institutionId: string; staffId: string } | null;
}

export type EarlierDose = Pick<HistoryEntry, 'id' | 'productId' | 'date'>;

export function countedDoses(history: HistoryEntry[]): HistoryEntry[] {
  return history.filter((entry) => entry.setAside === null);
}

/** A dose's source as one clinic sees it, with its own records told from other clinics'. */
export function sourceFor(entry: HistoryEntry, institutionId: string): DoseSource | 'ours' {
  return entry.source === 'clinic' && entry.institutionId === institutionId ? 'ours' : entry.source;
}

/** What the patient and other clinics learn of a record: none of its reasons or errors. */
export function recordEntry(
  record: EarlierDose & { doseNumber: number; lot: string },
  institutionId: string,
): HistoryEntry {
  const { id, productId, date, doseNumber, lot } = record;
  const origin = { source: 'clinic', institutionId, authorUid: null } as const;
  return { id, productId, date, doseNumber, lot, ...origin, setAside: null };
}

export function handbookEntry(
  dose: EarlierDose,
  institutionId: string,
  authorUid: string,
): HistoryEntry {
  const origin = { source: 'handbook', institutionId, authorUid } as const;
  return { ...dose, doseNumber: null, lot: null, ...origin, setAside: null };
}

/** Adds entries to a history, each in place of one with its id. */
export function withEntries(history: HistoryEntry[], added: HistoryEntry[]): HistoryEntry[] {
  return [...history.filter((entry) => !added.some(({ id }) => id === entry.id)), ...added];
}
