import { createStore, type StoreApi } from 'zustand/vanilla';
import { periodStart } from '../../domain/consent';
import { MINUTE_MS, type Day, type Instant } from '../../domain/day';
import type { Institution } from '../../domain/institution';
import { dayOf } from '../../domain/timeZone';
import type { Watch } from '../services/watch';
import type { Clock } from './clock';
import type { Mirror } from './mirror';
import type { Scope } from './scope';

/** The rules refuse a query that reaches even a moment further back than the period. */
const MARGIN_MS = 2 * MINUTE_MS;

interface Bounds {
  since: Instant;
  today: Day;
}

/** The display period as it slides along. Its bounds are null until the institution is known. */
export interface Period extends StoreApi<{ bounds: Bounds | null; round: number }> {
  /** A watch on the period's data, which is opened again with fresh bounds at each renewal. */
  bounded: <T>(open: (bounds: Bounds) => Watch<T>) => Watch<T>;
  renew: () => void;
}

export function createPeriod(
  scope: Scope,
  clock: Clock,
  institution: Mirror<Institution | null>,
): Period {
  function boundsNow(): Bounds | null {
    const settings = institution.getState().value;
    if (!settings) return null;
    const since = periodStart(clock.now(), settings.displayPeriodDays) + MARGIN_MS;
    return { since, today: dayOf(clock.now(), settings.timeZone) };
  }

  const store = createStore(() => ({ bounds: boundsNow(), round: 0 }));
  const renew = (): void =>
    store.setState(({ round }) => ({ bounds: boundsNow(), round: round + 1 }));

  // An open listener is not told when it loses access, so whatever may change access renews them.
  institution.subscribe(({ value }, before) => {
    if (value?.displayPeriodDays !== before.value?.displayPeriodDays) renew();
  });
  clock.subscribe(({ offset }, before) => {
    const bounds = boundsNow();
    if (offset !== before.offset || bounds?.today !== store.getState().bounds?.today) renew();
    else store.setState({ bounds });
  });
  scope.onClose(scope.services.phone.onForeground((inForeground) => inForeground && renew()));

  function bounded<T>(open: (bounds: Bounds) => Watch<T>): Watch<T> {
    const fromNow: Watch<T> = (watcher) => {
      const bounds = boundsNow();
      return bounds ? open(bounds)(watcher) : () => undefined;
    };
    return (watcher) => {
      let stop = fromNow(watcher);
      const stopRenewing = store.subscribe(({ round }, before) => {
        if (round === before.round) return;
        stop();
        stop = fromNow(watcher);
      });
      return () => {
        stopRenewing();
        stop();
      };
    };
  }

  return { ...store, bounded, renew };
}
