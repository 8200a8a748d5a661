import type { StoreApi } from 'zustand/vanilla';
import type { Institution } from '../../domain/institution';
import type { NoticeDelivery, Recall } from '../../domain/notice';
import type { Product } from '../../domain/product';
import type { RuleSet } from '../../domain/rules/ruleSet';
import type { Member, Staff } from '../../domain/staff';
import type { QueuedRecord } from '../../domain/unsentRecord';
import { openCache } from '../offline/cache';
import { openQueue, type Queue } from '../offline/queue';
import type { SavedData } from '../offline/savedData';
import type { Services } from '../services';
import type { ClinicDatabase } from '../services/database';
import type { Stop } from '../services/watch';
import { createCharts, type Charts } from './charts';
import { createCheckins, type Checkins } from './checkins';
import { createClock, type Clock } from './clock';
import { createConnection, type ConnectionState } from './connection';
import { createConsents, type Consents } from './consents';
import { createMirror, type Mirror } from './mirror';
import { createPagedMirror, type PagedMirror } from './pagedMirror';
import { createPeriod, type Period } from './period';
import { createPush, type Push } from './push';
import { createRecords, type Records } from './records';
import type { Scope } from './scope';
import { createStatusChanges, type QueuedChange, type StatusChanges } from './statusChanges';

interface Stores extends Records {
  clock: Clock;
  connection: StoreApi<ConnectionState>;
  institution: Mirror<Institution | null>;
  staff: Mirror<Staff[]>;
  products: Mirror<Product[]>;
  ruleSets: Mirror<RuleSet[]>;
  recalls: Mirror<Recall[]>;
  period: Period;
  consents: Consents;
  charts: Charts;
  checkins: Checkins;
  statusChanges: StatusChanges;
  deliveries: PagedMirror<NoticeDelivery>;
  unreadDeliveries: Mirror<NoticeDelivery[]>;
  push: Push;
}

/** All that the phone holds for a signed-in member of staff. */
export interface Clinic extends Stores {
  database: ClinicDatabase;
  close: () => void;
}

interface Parts {
  services: Services;
  saved: SavedData;
  network: Scope['network'];
}

export async function openClinic(parts: Parts, member: Member): Promise<Clinic> {
  const { services, saved, network } = parts;
  const { institutionId, id: staffId } = member;
  // Queues belong to the clinic: whichever of its staff signs in next uploads them.
  const [cache, records, changes] = await Promise.all([
    openCache(saved, institutionId, services.report),
    openQueue<QueuedRecord>(saved, `${institutionId}/records`, services.report),
    openQueue<QueuedChange>(saved, `${institutionId}/statuses`, services.report),
  ]);
  const database = services.database.ofClinic(institutionId);
  const stops: Stop[] = [cache.close];
  const scope: Scope = {
    services,
    database,
    cache,
    network,
    institutionId,
    staffId,
    onClose: (stop) => stops.push(stop),
    isOpen: () => stops.length > 0,
  };
  const close = (): void => stops.splice(0).forEach((stop) => stop());
  return { ...createStores(scope, records, changes), database, close };
}

function createStores(
  scope: Scope,
  records: Queue<QueuedRecord>,
  changes: Queue<QueuedChange>,
): Stores {
  const { database } = scope;
  const clock = createClock(scope);
  const connection = createConnection(scope, clock);
  const institution = createMirror(scope, 'institution', database.institution());
  const period = createPeriod(scope, clock, institution);
  const consents = createConsents(scope, period, clock);
  const charts = createCharts(scope, consents);
  const checkins = createCheckins(scope, { period, consents, charts });

  return {
    clock,
    connection,
    institution,
    staff: createMirror(scope, 'staff', database.staff()),
    products: createMirror(scope, 'products', database.products()),
    ruleSets: createMirror(scope, 'rules', database.ruleSets()),
    recalls: createMirror(scope, 'recalls', database.recalls()),
    period,
    consents,
    charts,
    checkins,
    statusChanges: createStatusChanges(scope, { queue: changes, connection, checkins }),
    ...createRecords(scope, { queue: records, connection, consents, charts }),
    deliveries: createPagedMirror(scope, 'notices', database.deliveries),
    unreadDeliveries: createMirror(scope, 'unread-notices', database.unreadDeliveries()),
    push: createPush(scope, connection),
  };
}
