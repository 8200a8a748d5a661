import type { Checkin, CheckinStatus } from '../../domain/checkin';
import type { Stop } from '../services/watch';
import type { Charts } from './charts';
import type { Consents } from './consents';
import { createMirror, type Mirror } from './mirror';
import { createPagedMirror, type PagedMirror } from './pagedMirror';
import type { Period } from './period';
import type { Scope } from './scope';

export const LONGEST_QUEUE = 40;
const MOST_KEPT_OF_TODAY = 100;

export interface Checkins {
  /** The display period's check-ins, newest first. */
  recent: PagedMirror<Checkin>;
  /** Today's patients who are still in the clinic, however far down the list they are. */
  queue: Mirror<Checkin[]>;
  noteStatus: (checkinId: string, status: CheckinStatus) => void;
}

export function createCheckins(
  scope: Scope,
  { period, consents, charts }: { period: Period; consents: Consents; charts: Charts },
): Checkins {
  const { database } = scope;
  const recent = createPagedMirror(scope, 'checkins', (limit) =>
    period.bounded(({ since }) => database.checkins(since, { limit })),
  );
  const queue = createMirror(
    scope,
    'waiting-room',
    period.bounded(({ since, today }) => database.queue(since, today, LONGEST_QUEUE)),
  );
  const lists = [recent, queue];
  let releases: Stop[] = [];

  // Today's histories are fetched as patients arrive, so that a dose can be checked offline.
  function holdPatients(): void {
    const all = lists.flatMap((list) => list.getState().value ?? []);
    const todays = all.filter(({ day }) => day === period.getState().bounds?.today);
    releases.forEach((release) => release());
    releases = [
      charts.hold(todays.map(({ patientId }) => patientId)),
      consents.hold(all.map(({ patientId }) => patientId)),
    ];
  }

  function dropLapsed(): void {
    const since = period.getState().bounds?.since ?? Infinity;
    for (const list of lists) {
      const anyLapsed = list.getState().value?.some(({ at }) => at < since);
      if (anyLapsed) list.update((checkins) => checkins.filter(({ at }) => at >= since));
    }
  }

  // In the background, after the first page: the list grows until it reaches back to yesterday.
  function coverToday(): void {
    const listed = recent.getState().value ?? [];
    const endsToday = listed.at(-1)?.day === period.getState().bounds?.today;
    if (endsToday && listed.length < MOST_KEPT_OF_TODAY) recent.showMore();
  }

  period.subscribe(coverToday);
  lists.forEach((list) => list.subscribe(holdPatients));
  period.subscribe(dropLapsed);
  dropLapsed();
  holdPatients();
  return {
    recent,
    queue,
    noteStatus(checkinId, status) {
      for (const list of lists) {
        list.update((all) => all.map((one) => (one.id === checkinId ? { ...one, status } : one)));
      }
    },
  };
}
