import type { StoreApi } from 'zustand/vanilla';
import { clinicSees, type Consent } from '../../domain/consent';
import { MOST_VALUES } from '../../domain/recordSearch';
import type { Stop } from '../services/watch';
import { createByPatient } from './byPatient';
import type { Clock } from './clock';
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

export function createConsents(scope: Scope, period: Period, clock: Clock): Consents {
  const { cache, database } = scope;
  const error = scope.services.report;
  const store = createByPatient<Consent | null>(cache, 'consent');
  const groups = new Set<Group>();
  const arrived = new Set<string>();
  let held = new Set(Object.keys(store.getState()));

  /** A consent that was asked for and is not in the answer no longer stands. */
  function take(patientIds: string[], consents: Consent[]): void {
    const found = new Map(consents.map((consent) => [consent.patientId, consent]));
    store.setState(Object.fromEntries(patientIds.map((id) => [id, found.get(id) ?? null])));
  }

  function watchGroup(patientIds: string[]): void {
    const watch = period.bounded(({ since }) => database.consentsOf(since, patientIds));
    const next = (consents: Consent[]): void => take(patientIds, consents);
    groups.add({ patientIds, stop: keepWatching(watch, { next, error }) });
  }

  /** One listener for all who come from now on, so that a name arrives with its check-in. */
  function watchArrivals(): Stop {
    const watch = period.bounded(() => {
      arrived.clear();
      return database.consentsActiveSince(clock.now());
    });
    const next = (consents: Consent[]): void => {
      consents.forEach(({ patientId }) => arrived.add(patientId));
      take([...arrived], consents);
      watchHeld();
    };
    return keepWatching(watch, { next, error });
  }

  function watchHeld(): void {
    for (const group of groups) {
      if (group.patientIds.some((id) => held.has(id))) continue;
      group.stop();
      groups.delete(group);
    }
    const watched = new Set([...arrived, ...[...groups].flatMap(({ patientIds }) => patientIds)]);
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

  period.subscribe(dropLapsed);
  scope.onClose(watchArrivals());
  scope.onClose(() => groups.forEach(({ stop }) => stop()));
  dropLapsed();
  return {
    ...store,
    hold: createHolds(scope, (nowHeld) => {
      held = nowHeld;
      watchHeld();
    }),
  };
}
