import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Clinic } from '../../data/stores/clinic';
import type { ConnectionState } from '../../data/stores/connection';
import type { Day, Instant } from '../../domain/day';
import type { Institution } from '../../domain/institution';
import type { Recall } from '../../domain/notice';
import type { RefusalReason } from '../../domain/refusal';
import type { Catalog } from '../../domain/rules/ruleSet';
import type { Member, Staff } from '../../domain/staff';
import { required } from './required';

export const ClinicContext = createContext<{ clinic: Clinic; member: Member } | null>(null);

export function useClinic(): Clinic {
  return required(use(ClinicContext)).clinic;
}

export function useMember(): Member {
  return required(use(ClinicContext)).member;
}

/** Whether the phone holds all that a rule check needs. The hooks below rely on it. */
export function useClinicReady(): { ready: boolean; problem: RefusalReason | null } {
  const clinic = useClinic();
  const parts = [
    useStore(clinic.institution),
    useStore(clinic.staff),
    useStore(clinic.products),
    useStore(clinic.ruleSets),
    useStore(clinic.recalls),
  ];
  return {
    ready: parts.every(({ value }) => value),
    problem: parts.find(({ problem }) => problem)?.problem ?? null,
  };
}

export function useInstitution(): Institution {
  return required(useStore(useClinic().institution).value);
}

export function useStaff(): Staff[] {
  return required(useStore(useClinic().staff).value);
}

export function useCatalog(): Catalog {
  const products = required(useStore(useClinic().products).value);
  const ruleSets = required(useStore(useClinic().ruleSets).value);
  return useMemo(() => ({ products, ruleSets }), [products, ruleSets]);
}

export function useRecalls(): Recall[] {
  return required(useStore(useClinic().recalls).value);
}

export function useNow(): Instant {
  return useStore(useClinic().clock).now;
}

export function useToday(): Day {
  return required(useStore(useClinic().period, ({ bounds }) => bounds?.today));
}

export function useOnline(): boolean {
  return useStore(useClinic().connection, ({ online }) => online);
}

export function useConnection(): ConnectionState {
  return useStore(useClinic().connection);
}
