import { useMemo } from 'react';
import { useStore } from 'zustand';
import { LONGEST_QUEUE } from '../../data/stores/checkins';
import { canMove, type Checkin, type CheckinStatus } from '../../domain/checkin';
import type { Instant } from '../../domain/day';
import type { RefusalReason } from '../../domain/refusal';
import { todayRows, withChanges, type TodayRow } from '../../domain/todayList';
import { uniqueBy } from '../../domain/uniqueBy';
import { useClinic, useOnline, useToday } from './useClinic';
import { useNameSearch } from './useNameSearch';
import { usePages } from './usePages';
import { useConsents } from './usePatient';
import { useWatch } from './useWatch';

function useRows(checkins: Checkin[] = []): TodayRow[] {
  const changes = useStore(useClinic().statusChanges.queue).items;
  const consents = useConsents(checkins.map(({ patientId }) => patientId));
  return todayRows(checkins, consents, changes);
}

/** Every check-in that the phone holds, newest first. */
function useHeldCheckins(): Checkin[] {
  const { recent, queue } = useClinic().checkins;
  const all = [...(useStore(recent).value ?? []), ...(useStore(queue).value ?? [])];
  return uniqueBy(all, ({ id }) => id).sort((a, b) => b.at - a.at);
}

interface CheckinList {
  rows: TodayRow[];
  loading: boolean;
  problem: RefusalReason | null;
  tooManyNames: boolean;
  showMore: () => void;
}

/** Online, the server filters the whole period. Offline, the phone filters what it holds. */
export function useCheckinList(status: CheckinStatus | undefined, name: string): CheckinList {
  const { checkins, period, database } = useClinic();
  const online = useOnline();
  const recent = useStore(checkins.recent);
  const held = useHeldCheckins();
  const periodStart = useStore(period, ({ bounds }) => bounds?.since ?? 0);
  const names = useNameSearch(name);
  const { patientIds } = names;

  const open = useMemo(() => {
    if (!online || patientIds?.length === 0 || (!status && !patientIds)) return null;
    return (limit: number) =>
      period.bounded(({ since }) => database.checkins(since, { status, patientIds, limit }));
  }, [online, status, patientIds, period, database]);
  const filtered = usePages(open);

  const source = open ? filtered : { ...recent, showMore: checkins.recent.showMore };
  const listed = ((online && source.value) || held).filter(
    ({ at, patientId }) => at >= periodStart && (patientIds?.includes(patientId) ?? true),
  );
  const named = useRows(listed);
  return {
    rows: named.filter((row) => !status || row.status === status),
    loading: online && (names.searching || !source.value || named.length < listed.length),
    problem: names.problem ?? source.problem,
    tooManyNames: names.tooMany,
    showMore: source.showMore,
  };
}

/** Today's waiting patients, longest wait first. */
export function useWaiting(): { waiting: TodayRow[]; mayBeMore: boolean } {
  const queue = useStore(useClinic().checkins.queue).value;
  const today = useToday();
  const waiting = useRows(queue).filter(
    (row) => row.status === 'waiting' && row.day === today && row.identity,
  );
  return { waiting, mayBeMore: queue?.length === LONGEST_QUEUE };
}

interface LiveCheckin {
  checkin: Checkin;
  /** Does nothing where the check-in cannot make that move. */
  moveTo: (status: CheckinStatus) => Promise<void>;
}

/** Follows a check-in that a screen was opened with. */
export function useCheckin(opened: Checkin): LiveCheckin {
  const { database, statusChanges } = useClinic();
  const changes = useStore(statusChanges.queue).items;
  const held = useHeldCheckins().find(({ id }) => id === opened.id);
  const isHeld = held !== undefined;
  const watched = useWatch(
    useMemo(() => (isHeld ? null : database.checkin(opened.id)), [isHeld, database, opened.id]),
  );
  const checkin = withChanges(held ?? watched.value ?? opened, changes);
  return {
    checkin,
    async moveTo(to) {
      const from = checkin.status;
      if (canMove(from, to)) await statusChanges.make({ checkinId: checkin.id, from, to });
    },
  };
}

/** Why a patient is no longer seen. Within the period, only they can have ended it. */
export function useUnseenCause(lastSeenAt: Instant): 'removed' | 'lapsed' {
  return useStore(useClinic().period, ({ bounds }) =>
    bounds && lastSeenAt < bounds.since ? 'lapsed' : 'removed',
  );
}
