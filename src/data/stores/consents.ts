import { createStore, type StoreApi } from 'zustand/vanilla';
import { clinicSees, type Consent } from '../../domain/consent';
import { MOST_VALUES } from '../../domain/recordSearch';
import type { Stop } from '../services/watch';
import { createHolds, type Hold } from './holds';
import { keepWatching } from './keepWatching';
import type { Period } from './period';
import type { Scope } from './scope';

/** By patient id. Null: the clinic does not see the patient. Missing: not known yet. */
export type ConsentsByPatient = Record<string, Consent | null>;

/** The only source of patients' names. It keeps one only while it watches the consent. */
export interface Consents extends StoreApi<ConsentsByPatient> {
  hold: Hold;
}

interface Group {
  patientIds: string[];
  stop: Stop;
}

export function createConsents(scope: Scope, period: Period): Consents {
  const { cache, database, services } = scope;
  const store = createStore<ConsentsByPatient>(() => cache.get('consents') ?? {});
  const groups = new Set<Group>();

  function watchGroup(patientIds: string[]): void {
    const watch = period.bounded(({ since }) => database.consentsOf(since, patientIds));
    const next = (consents: Consent[]): void => {
      const found = new Map(consents.map((consent) => [consent.patientId, consent]));
      store.setState(Object.fromEntries(patientIds.map((id) => [id, found.get(id) ?? null])));
    };
    groups.add({ patientIds, stop: keepWatching(watch, { next, error: services.report }) });
  }

  function watchOnly(held: Set<string>): void {
    for (const group of groups) {
      if (group.patientIds.some((id) => held.has(id))) continue;
      group.stop();
      groups.delete(group);
    }
    const watched = new Set([...groups].flatMap(({ patientIds }) => patientIds));
    const added = [...held].filter((id) => !watched.has(id));
    while (added.length > 0) watchGroup(added.splice(0, MOST_VALUES));

    const known = Object.entries(store.getState());
    const kept = known.filter(([id]) => held.has(id) || watched.has(id));
    if (kept.length < known.length) store.setState(Object.fromEntries(kept), true);
  }

  // Offline no server says so, and the period ends all the same.
  function dropLapsed(): void {
    const since = period.getState().bounds?.since ?? Infinity;
    for (const [id, consent] of Object.entries(store.getState())) {
      if (consent && !clinicSees(consent, since)) store.setState({ [id]: null });
    }
  }

  store.subscribe((consents) => cache.set('consents', consents));
  period.subscribe(dropLapsed);
  scope.onClose(() => groups.forEach(({ stop }) => stop()));
  dropLapsed();
  return { ...store, hold: createHolds(scope, watchOnly) };
}
