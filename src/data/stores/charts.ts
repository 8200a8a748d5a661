import type { StoreApi } from 'zustand/vanilla';
import { withEntries, type HistoryEntry } from '../../domain/history';
import type { Patient } from '../../domain/patient';
import type { Stop } from '../services/watch';
import { createByPatient } from './byPatient';
import type { Consents } from './consents';
import { createHolds, type Hold } from './holds';
import { keepWatching } from './keepWatching';
import type { Scope } from './scope';

/** A part is missing until it has reached the phone. */
interface Chart {
  patient?: Patient | null;
  history?: HistoryEntry[];
}

/** Profiles and histories by patient id, for held patients whom the clinic sees. */
export interface Charts extends StoreApi<Record<string, Chart>> {
  hold: Hold;
  /** Takes in a dose that the server has stored, in case the network drops before it says so. */
  addDose: (patientId: string, entry: HistoryEntry) => void;
}

export function createCharts(scope: Scope, consents: Consents): Charts {
  const { cache, database, services } = scope;
  const store = createByPatient<Chart>(cache, 'chart');
  const watches = new Map<string, Stop[]>();
  let held = new Set(Object.keys(store.getState()));

  function merge(patientId: string, part: Chart): void {
    store.setState((charts) => ({ [patientId]: { ...charts[patientId], ...part } }));
  }

  function watch(id: string): void {
    const error = services.report;
    watches.set(id, [
      keepWatching(database.patient(id), { next: (patient) => merge(id, { patient }), error }),
      keepWatching(database.history(id), { next: (history) => merge(id, { history }), error }),
    ]);
  }

  function forget(patientId: string): void {
    watches.get(patientId)?.forEach((stop) => stop());
    watches.delete(patientId);
    const { [patientId]: forgotten, ...others } = store.getState();
    store.setState(others, true);
  }

  function watchWanted(): void {
    const wanted = [...held].filter((id) => consents.getState()[id]);
    const present = new Set([...watches.keys(), ...Object.keys(store.getState())]);
    [...present].filter((id) => !wanted.includes(id)).forEach(forget);
    wanted.filter((id) => !watches.has(id)).forEach(watch);
  }

  consents.subscribe(watchWanted);
  scope.onClose(() => [...watches.values()].flat().forEach((stop) => stop()));
  return {
    ...store,
    hold: createHolds(scope, (nowHeld) => {
      held = nowHeld;
      watchWanted();
    }),
    addDose(patientId, entry) {
      const history = store.getState()[patientId]?.history;
      if (history) merge(patientId, { history: withEntries(history, [entry]) });
    },
  };
}
