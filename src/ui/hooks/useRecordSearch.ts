import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { EhrState } from '../../domain/record';
import { MOST_VALUES, passes, recordMatches } from '../../domain/recordSearch';
import type { RefusalReason } from '../../domain/refusal';
import { uniqueBy } from '../../domain/uniqueBy';
import type { SavedRecord } from '../../domain/unsentRecord';
import { useCatalog, useClinic, useOnline } from './useClinic';
import { useNameSearch } from './useNameSearch';
import { usePages } from './usePages';
import { useUnsentRecords } from './useRecords';
import { useStable } from './useStable';

interface RecordSearch {
  records: SavedRecord[];
  loading: boolean;
  problem: RefusalReason | null;
  /** The text fits more patients, products or lots than one search can follow. */
  tooBroad: boolean;
  showMore: () => void;
}

/** Online, the server searches all records. Offline, the phone searches the latest. */
export function useRecordSearch(text: string, ehrState: EhrState | undefined): RecordSearch {
  const { database, latestRecords } = useClinic();
  const online = useOnline();
  const { products } = useCatalog();
  const unsent = useUnsentRecords().items;
  const latest = useStore(latestRecords).value ?? [];
  const { patientIds = [], searching, problem: nameProblem } = useNameSearch(text);
  const lots = latest.map(({ lot }) => lot).sort();
  const anyOf = text ? recordMatches(text, { patientIds, products, lots }) : undefined;
  const filter = useStable({ anyOf, ehrState });

  const open = useMemo(() => {
    if (!online || searching) return null;
    return (limit: number) => database.records(filter, limit);
  }, [online, searching, filter, database]);
  const { value, problem, showMore } = usePages(open);

  const candidates = uniqueBy([...[...unsent].reverse(), ...(value ?? latest)], ({ id }) => id);
  return {
    records: candidates.filter((record) => passes(record, filter)),
    loading: online && !value,
    problem: nameProblem ?? problem,
    tooBroad: anyOf?.some(({ values }) => values.length === MOST_VALUES) ?? false,
    showMore,
  };
}
