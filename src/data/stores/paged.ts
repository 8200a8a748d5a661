import type { Stop, Watch, Watcher } from '../services/watch';

const FIRST_PAGE = 25;

interface Paged<T> {
  watch: Watch<T[]>;
  hasMore: () => boolean;
  showMore: () => void;
}

/**
 * Lists are live, so a further page means listening again with a higher limit. Doubling it keeps
 * the reads of all pages together under twice the last limit.
 */
export function paged<T>(open: (limit: number) => Watch<T[]>): Paged<T> {
  let limit = FIRST_PAGE;
  let full = false;
  let current: { watcher: Watcher<T[]>; stop: Stop } | undefined;

  function listen(watcher: Watcher<T[]>): void {
    current?.stop();
    full = false;
    const next = (items: T[]): void => {
      full = items.length >= limit;
      watcher.next(items);
    };
    current = { watcher, stop: open(limit)({ next, error: watcher.error }) };
  }

  return {
    watch(watcher) {
      listen(watcher);
      return () => {
        current?.stop();
        current = undefined;
      };
    },
    hasMore: () => full,
    showMore() {
      if (!full || !current) return;
      limit *= 2;
      listen(current.watcher);
    },
  };
}
