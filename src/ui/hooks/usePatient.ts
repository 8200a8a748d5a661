import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { ConsentsByPatient } from '../../data/stores/consents';
import type { Consent } from '../../domain/consent';
import { recordEntry, withEntries, type HistoryEntry } from '../../domain/history';
import { lookAlikeIds } from '../../domain/lookAlikes';
import type { Patient } from '../../domain/patient';
import { useClinic, useMember } from './useClinic';
import { useUnsentRecords } from './useRecords';
import { useStable } from './useStable';

/** Watches these patients' consents while the screen is open, and gives all that are known. */
export function useConsents(patientIds: string[]): ConsentsByPatient {
  const { consents } = useClinic();
  const held = useStable(patientIds);
  useEffect(() => consents.hold(held), [consents, held]);
  return useStore(consents);
}

/** Null when the clinic does not see the patient, undefined until that is known. */
export function useConsent(patientId: string): Consent | null | undefined {
  return useConsents([patientId])[patientId];
}

export function useLookAlikeIds(): Set<string> {
  const consents = useStore(useClinic().consents);
  return useMemo(() => lookAlikeIds(consents), [consents]);
}

export interface Chart {
  patient: Patient;
  /** With the records that still wait on this phone. */
  history: HistoryEntry[];
}

/** Null until both the profile and the history have reached the phone. */
export function useChart(patientId: string): Chart | null {
  const { charts } = useClinic();
  const { institutionId } = useMember();
  const chart = useStore(charts, (all) => all[patientId]);
  const unsent = useUnsentRecords().items;
  useEffect(() => charts.hold([patientId]), [charts, patientId]);

  return useMemo(() => {
    if (!chart?.patient || !chart.history) return null;
    const waiting = unsent
      .filter((record) => record.patientId === patientId)
      .map((record) => recordEntry(record, institutionId));
    return { patient: chart.patient, history: withEntries(chart.history, waiting) };
  }, [chart, unsent, patientId, institutionId]);
}
