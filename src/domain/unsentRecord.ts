import type { RecordDraft, VaccinationRecord } from './record';
import type { RefusalDetails } from './refusal';

export interface QueuedRecord extends RecordDraft {
  /** Why the user wants it stored although the server objected. */
  keepReason: string | null;
}

/** A saved record that the server does not hold yet. */
export interface UnsentRecord extends QueuedRecord {
  /** Set when the server objected. The record then waits for the user's decision. */
  refusal: RefusalDetails | null;
}

export type SavedRecord = UnsentRecord | VaccinationRecord;

export function isUnsent(record: SavedRecord): record is UnsentRecord {
  return 'refusal' in record;
}
