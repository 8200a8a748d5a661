import { useEffect, useState } from 'react';
import type { Watch } from '../../data/services/watch';
import { keepWatching } from '../../data/stores/keepWatching';
import type { Loaded } from '../../data/stores/mirror';
import { reasonOf } from '../../domain/refusal';
import { useApp } from './useApp';

const NOT_YET = { value: undefined, problem: null };

/** Live data for as long as a screen shows it. `watch` has to keep its identity between renders. */
export function useWatch<T>(watch: Watch<T> | null): Loaded<T> {
  const { report } = useApp();
  const [answer, setAnswer] = useState<Loaded<T> & { from: Watch<T> }>();

  useEffect(() => {
    if (!watch) return;
    const stop = keepWatching(watch, {
      next: (value) => setAnswer({ from: watch, value, problem: null }),
      error(error) {
        report(error);
        setAnswer({ from: watch, value: undefined, problem: reasonOf(error) });
      },
    });
    // What is no longer watched could not be dropped when its consent ends.
    return () => {
      stop();
      setAnswer(undefined);
    };
  }, [watch, report]);

  return answer?.from === watch ? answer : NOT_YET;
}
