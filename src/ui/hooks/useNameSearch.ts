import { useMemo } from 'react';
import { namePrefix } from '../../domain/consent';
import { MOST_VALUES } from '../../domain/recordSearch';
import type { RefusalReason } from '../../domain/refusal';
import { useClinic, useOnline } from './useClinic';
import { useConsents } from './usePatient';
import { useStable } from './useStable';
import { useWatch } from './useWatch';

interface NameSearch {
  /** Undefined while there is no text to search for. */
  patientIds: string[] | undefined;
  searching: boolean;
  problem: RefusalReason | null;
  /** More patients may match than one search can follow. */
  tooMany: boolean;
}

/** The patients whose family or given name begins with the text. */
export function useNameSearch(text: string): NameSearch {
  const { period, database } = useClinic();
  const online = useOnline();
  const prefix = namePrefix(text);
  const watch = useMemo(() => {
    if (!online || !prefix) return null;
    return period.bounded(({ since }) => database.consentsByName(since, prefix));
  }, [online, prefix, period, database]);
  const { value: found, problem } = useWatch(watch);
  const onPhone = Object.values(useConsents([]));

  const matching = (found ?? onPhone).flatMap((consent) =>
    consent?.namePrefixes.includes(prefix) ? [consent.patientId] : [],
  );
  const patientIds = useStable(matching.slice(0, MOST_VALUES).sort());
  return {
    patientIds: prefix ? patientIds : undefined,
    searching: watch !== null && !found,
    problem,
    tooMany: patientIds.length === MOST_VALUES,
  };
}
