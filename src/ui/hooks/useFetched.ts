import { useEffect, useState } from 'react';
import type { Loaded } from '../../data/stores/mirror';
import { reasonOf } from '../../domain/refusal';
import { useApp } from './useApp';

/** Asks once, for what cannot be watched. `fetch` has to keep its identity between renders. */
export function useFetched<T>(fetch: () => Promise<T>): Loaded<T> & { refetch: () => void } {
  const { report } = useApp();
  const [loaded, setLoaded] = useState<Loaded<T>>({ value: undefined, problem: null });
  const [round, setRound] = useState(0);

  useEffect(() => {
    fetch().then(
      (value) => setLoaded({ value, problem: null }),
      (error: unknown) => {
        report(error);
        setLoaded({ value: undefined, problem: reasonOf(error) });
      },
    );
  }, [fetch, round, report]);

  return { ...loaded, refetch: () => setRound((before) => before + 1) };
}
