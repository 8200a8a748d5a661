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
  /** Keeps these charts live. */
  hold: Hold;
  /** Fetches these charts once, and keeps them without a listener. */
  keep: Hold;
  /** Takes in a dose that the server has stored, in case the network drops before it says so. */
  addDose: (patientId: string, entry: HistoryEntry) => void;
}

export function createCharts(scope: Scope, consents: Consents): Charts {
  const { cache, database, services } = scope;
  const store = createByPatient<Chart>(cache, 'chart');
  const watches = new Map<string, Stop[]>();
  let held = new Set<string>();
  let kept = new Set(Object.keys(store.getState()));

  function needsListener(patientId: string): boolean {
    const chart = store.getState()[patientId];
    return held.has(patientId) || !chart?.patient || !chart.history;
  }

  function merge(patientId: string, part: Chart): void {
    const chart = { ...store.getState()[patientId], ...part };
    store.setState({ [patientId]: chart });
    if (!needsListener(patientId)) stopWatching(patientId);
  }

  function watch(id: string): void {
    const error = services.report;
    watches.set(id, [
      keepWatching(database.patient(id), { next: (patient) => merge(id, { patient }), error }),
      keepWatching(database.history(id), { next: (history) => merge(id, { history }), error }),
    ]);
  }

  function stopWatching(patientId: string): void {
    watches.get(patientId)?.forEach((stop) => stop());
    watches.delete(patientId);
  }

  function forget(patientId: string): void {
    stopWatching(patientId);
    const { [patientId]: forgotten, ...others } = store.getState();
    store.setState(others, true);
  }

  function watchWanted(): void {
    const wanted = [...new Set([...held, ...kept])].filter((id) => consents.getState()[id]);
    const present = new Set([...watches.keys(), ...Object.keys(store.getState())]);
    [...present].filter((id) => !wanted.includes(id)).forEach(forget);
    for (const id of wanted) {
      if (!needsListener(id)) stopWatching(id);
      else if (!watches.has(id)) watch(id);
    }
  }

  consents.subscribe(watchWanted);
  scope.onClose(() => [...watches.values()].flat().forEach((stop) => stop()));
  return {
    ...store,
    hold: createHolds(scope, (nowHeld) => {
      held = nowHeld;
      watchWanted();
    }),
    keep: createHolds(scope, (nowKept) => {
      kept = nowKept;
      watchWanted();
    }),
    addDose(patientId, entry) {
      const history = store.getState()[patientId]?.history;
      if (history) merge(patientId, { history: withEntries(history, [entry]) });
    },
  };
}
