import { createStore, type StoreApi } from 'zustand/vanilla';
import { reasonOf, type RefusalReason } from '../../domain/refusal';
import { claimsMatch, isMember, type Member, type Staff } from '../../domain/staff';
import { clearCaches, openCache, type Cache } from '../offline/cache';
import { takeTurns } from '../offline/inTurn';
import { openSavedData } from '../offline/savedData';
import type { Services } from '../services';
import type { Stop } from '../services/watch';
import { openClinic, type Clinic } from './clinic';
import { keepWatching } from './keepWatching';
import { createLock, type Lock } from './lock';
import { watchNetwork } from './network';

/** How far through the gates before the app the user has come. */
export type Gate =
  | { at: 'loading'; problem: RefusalReason | null }
  | { at: 'signed-out' }
  | { at: 'not-staff' }
  | { at: 'suspended' }
  | { at: 'setup' }
  | { at: 'clinic'; member: Member; clinic: Clinic; justSetUp: boolean };

export interface Session extends StoreApi<Gate> {
  lock: Lock;
  retry: () => void;
  signOut: () => Promise<void>;
  close: () => void;
}

interface User {
  uid: string | null;
  session: 'stored' | 'new';
}

export function openSession(services: Services): Session {
  const { accounts, database, server, report } = services;
  const store = createStore<Gate>(() => ({ at: 'loading', problem: null }));
  const saved = openSavedData(services.storage, report);
  const network = watchNetwork(services);
  const lock = createLock(services);
  const inTurn = takeTurns();
  const sessionCache = (): Promise<Cache> => openCache(saved, 'session', report);
  let user: User | undefined;
  let stopWatchingStaff: Stop | undefined;

  function moveTo(gate: Gate): void {
    const before = store.getState();
    if (before.at === 'clinic' && gate.at !== 'clinic') before.clinic.close();
    store.setState(gate, true);
  }

  function fail(error: unknown): void {
    report(error);
    if (store.getState().at === 'loading') moveTo({ at: 'loading', problem: reasonOf(error) });
  }

  /** Steps run one at a time, so that a slow one cannot undo a later sign-out. */
  function step(work: () => Promise<void>): void {
    inTurn(work).catch(fail);
  }

  async function admit(staff: Staff): Promise<void> {
    const before = store.getState();
    if (!staff.active) return moveTo({ at: 'suspended' });
    if (!isMember(staff)) return moveTo({ at: 'setup' });
    if (before.at === 'clinic') return moveTo({ ...before, member: staff });
    const clinic = await openClinic({ services, saved, network }, staff);
    moveTo({ at: 'clinic', member: staff, clinic, justSetUp: before.at === 'setup' });
  }

  /** The cache goes. Unsent records stay for the clinic's next user. */
  async function shutOut(gate: Gate): Promise<void> {
    moveTo(gate);
    services.push.unregister().catch(report);
    await clearCaches(saved);
  }

  async function refreshClaims(staff: Staff): Promise<void> {
    if (claimsMatch(await accounts.claims({ refresh: false }), staff)) return;
    await server.call('syncClaims', null);
    await accounts.claims({ refresh: true });
  }

  async function takeStaffDocument(staff: Staff | null): Promise<void> {
    if (!staff) return shutOut({ at: 'not-staff' });
    if (staff.active) await refreshClaims(staff);
    else await shutOut({ at: 'suspended' });
    (await sessionCache()).set('staff', staff);
    await admit(staff);
  }

  async function takeUser({ uid, session }: User): Promise<void> {
    stopWatchingStaff?.();
    await lock.begin(uid, session);
    if (uid === null) return shutOut({ at: 'signed-out' });
    moveTo({ at: 'loading', problem: null });
    const cached = (await sessionCache()).get<Staff>('staff');
    if (cached?.id === uid) await admit(cached);
    stopWatchingStaff = keepWatching(database.staffMember(uid), {
      next: (staff) => user?.uid === uid && step(() => takeStaffDocument(staff)),
      error: fail,
    });
  }

  function follow(uid: string | null): void {
    if (user?.uid === uid) return;
    const next: User = { uid, session: user ? 'new' : 'stored' };
    user = next;
    step(() => takeUser(next));
  }

  const stopWatchingUser = accounts.onUser(follow);
  // Firebase names a stored user only after asking its server, which on a bad network takes a minute.
  step(async () => {
    const cached = (await sessionCache()).get<Staff>('staff');
    if (cached && !user) follow(cached.id);
  });

  // A phone that was signed out offline could not give its push token up then.
  network.subscribe(({ connected }) => {
    if (connected && user?.uid === null) services.push.unregister().catch(report);
  });

  return {
    ...store,
    lock,
    retry() {
      const waiting = store.getState().at === 'loading' && user;
      if (waiting) step(() => takeUser(waiting));
      network.reconnect();
    },
    async signOut() {
      const gate = store.getState();
      if (gate.at === 'clinic') await gate.clinic.push.withdraw().catch(report);
      await accounts.signOut();
    },
    close() {
      user = { uid: null, session: 'new' };
      [stopWatchingUser, network.stop, lock.stop].forEach((stop) => stop());
      step(() => {
        stopWatchingStaff?.();
        return Promise.resolve(moveTo({ at: 'loading', problem: null }));
      });
    },
  };
}
