import type { StoreApi } from 'zustand/vanilla';
import { recordEntry } from '../../domain/history';
import type { VaccinationRecord } from '../../domain/record';
import type { QueuedRecord } from '../../domain/unsentRecord';
import type { Queue } from '../offline/queue';
import type { Stop } from '../services/watch';
import type { Charts } from './charts';
import type { ConnectionState } from './connection';
import type { Consents } from './consents';
import { createMirror, type Mirror } from './mirror';
import type { Scope } from './scope';
import { createUnsentRecords, type UnsentRecords } from './unsentRecords';

/** Enough to hold the lots of a day's work, and to fill Records offline. */
const LATEST_RECORDS = 50;

/** The records that are at hand offline. */
export interface Records {
  latestRecords: Mirror<VaccinationRecord[]>;
  unsentRecords: UnsentRecords;
}

interface Parts {
  queue: Queue<QueuedRecord>;
  connection: StoreApi<ConnectionState>;
  consents: Consents;
  charts: Charts;
}

export function createRecords(scope: Scope, parts: Parts): Records {
  const latestRecords = createMirror(scope, 'records', scope.database.records({}, LATEST_RECORDS));

  // A record leaves the queue before the listeners report it, and must count all the while.
  function onStored(record: VaccinationRecord): void {
    if (record.status === 'active') {
      parts.charts.addDose(record.patientId, recordEntry(record, scope.institutionId));
    }
    latestRecords.update((all) =>
      all.some(({ id }) => id === record.id) ? all : [record, ...all],
    );
  }

  const unsentRecords = createUnsentRecords(scope, { ...parts, onStored });
  let release: Stop | undefined;

  function holdNames(): void {
    const records = [...unsentRecords.getState().items, ...(latestRecords.getState().value ?? [])];
    release?.();
    release = parts.consents.hold(records.map(({ patientId }) => patientId));
  }

  latestRecords.subscribe(holdNames);
  unsentRecords.subscribe(holdNames);
  holdNames();
  return { latestRecords, unsentRecords };
}
