import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Loaded } from '../../data/stores/mirror';
import type { Revision, VaccinationRecord } from '../../domain/record';
import type { SavedRecord, UnsentRecord } from '../../domain/unsentRecord';
import { useClinic } from './useClinic';
import { useWatch } from './useWatch';

export function useUnsentRecords(): { items: UnsentRecord[]; unreadable: number } {
  return useStore(useClinic().unsentRecords);
}

/** The clinic's latest doses, newest first, sent or not. They are at hand offline too. */
export function useLatestDoses(): SavedRecord[] {
  const unsent = useUnsentRecords().items;
  const stored = useStore(useClinic().latestRecords).value ?? [];
  return [...[...unsent].reverse(), ...stored.filter(({ status }) => status === 'active')];
}

/** Follows a record from the phone's queue to the server. */
export function useRecord(id: string): Loaded<SavedRecord> {
  const { database, latestRecords } = useClinic();
  const unsent = useUnsentRecords().items.find((record) => record.id === id);
  const latest = useStore(latestRecords).value?.find((record) => record.id === id);
  const isUnsent = unsent !== undefined;
  const { value, problem } = useWatch(
    useMemo(() => (isUnsent ? null : database.record(id)), [isUnsent, database, id]),
  );
  return { value: unsent ?? value ?? latest, problem };
}

export function useRevisions({ id, revision }: VaccinationRecord): Revision[] {
  const { database } = useClinic();
  const revised = revision > 0;
  const watch = useMemo(() => (revised ? database.revisions(id) : null), [revised, database, id]);
  return useWatch(watch).value ?? [];
}
