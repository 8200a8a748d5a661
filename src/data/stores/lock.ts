import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS, type Instant } from '../../domain/day';
import type { Services } from '../services';
import type { Stop } from '../services/watch';

const LONGEST_ABSENCE_MS = 5 * MINUTE_MS;

export interface LockState {
  enabled: boolean;
  locked: boolean;
}

/** Biometric unlock. It guards the session on this phone, and needs no network. */
export interface Lock extends StoreApi<LockState> {
  /** A stored session starts locked. One that the user has just signed in to does not. */
  begin: (uid: string | null, session: 'stored' | 'new') => Promise<void>;
  unlock: (prompt: string) => Promise<void>;
  setEnabled: (uid: string, enabled: boolean, prompt: string) => Promise<void>;
  stop: Stop;
}

/** Kept beside the session, so that reinstalling the app cannot remove one and leave the other. */
function settingKey(uid: string): string {
  return `unlock.${uid}`;
}

export function createLock({ phone, secrets, biometrics }: Services): Lock {
  const store = createStore<LockState>(() => ({ enabled: false, locked: false }));
  let leftAt: Instant | null = null;

  const stop = phone.onForeground((inForeground) => {
    const away = leftAt === null ? 0 : phone.now() - leftAt;
    leftAt = inForeground ? null : (leftAt ?? phone.now());
    const clockWasSetBack = away < 0;
    if (store.getState().enabled && (away >= LONGEST_ABSENCE_MS || clockWasSetBack)) {
      store.setState({ locked: true });
    }
  });

  return {
    ...store,
    stop,
    async begin(uid, session) {
      const enabled = uid !== null && (await secrets.getItem(settingKey(uid))) === 'on';
      store.setState({ enabled, locked: enabled && session === 'stored' });
    },
    async unlock(prompt) {
      if (await biometrics.confirm(prompt)) store.setState({ locked: false });
    },
    async setEnabled(uid, enabled, prompt) {
      if (!(await biometrics.confirm(prompt))) return;
      await secrets.setItem(settingKey(uid), enabled ? 'on' : 'off');
      store.setState({ enabled });
    },
  };
}
