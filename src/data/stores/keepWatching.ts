import type { Stop, Watch, Watcher } from '../services/watch';

const RETRY_MS = 5_000;

/** A watch ends at its first error. This opens it again: at once if it had been working. */
export function keepWatching<T>(watch: Watch<T>, { next, error }: Watcher<T>): Stop {
  let stop: Stop;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function start(): void {
    let worked = false;
    stop = watch({
      next(value) {
        worked = true;
        next(value);
      },
      error(cause) {
        stop();
        retry = setTimeout(start, worked ? 0 : RETRY_MS);
        if (!worked) error(cause);
      },
    });
  }

  start();
  return () => {
    clearTimeout(retry);
    stop();
  };
}
