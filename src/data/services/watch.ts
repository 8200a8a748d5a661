export type Stop = () => void;

export interface Watcher<T> {
  next: (value: T) => void;
  /** The watch has ended. */
  error: (error: unknown) => void;
}

/** Live data. It reports only what the server has confirmed, so offline it stays silent. */
export type Watch<T> = (watcher: Watcher<T>) => Stop;
